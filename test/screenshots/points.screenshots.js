import {itemAdded} from '../../mobile/src/store/projects/itemsSlice.js';
import {buildItem} from '../helpers/builders.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {fillField, scrollToText} from './screenActions.js';

async function pasteTable(page, t, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(
    copiedText => navigator.clipboard.writeText(copiedText),
    text,
  );
  await tapButton(page, t('measurements:import.paste'));
}

defineScreenshots(
  'adding points',
  async ({page, t, language, openApp, saveScreenshot}) => {
    await openApp({sample: ''});
    const name = language === 'ja' ? '延長 L' : 'Length L';
    await dispatchAction(
      page,
      itemAdded(
        buildItem({id: 'length', workTypeId: 'subbase', name, sortOrder: 3}),
      ),
    );
    await navigateTo(page, 'Sheet', {itemId: 'length'});
    await saveScreenshot('measurements-sheet-empty');
    await tapButton(page, t('measurements:add.generate'));
    await saveScreenshot('measurements-generate');
    await fillField(page, t('measurements:generate.step'), '0');
    await tapButton(page, t('measurements:generate.submit', {count: 0}));
    await saveScreenshot('measurements-generate-error');
    await tapButton(page, t('back'));
    await tapButton(page, t('measurements:add.import'));
    await saveScreenshot('measurements-import');
    await pasteTable(page, t, '12.345\t7000');
    await saveScreenshot('measurements-import-error');
    const header =
      language === 'ja'
        ? '測点,基準高(m),幅(m),厚さ(mm),備考'
        : 'Point,Elevation (m),Width (m),Thickness (mm),Notes';
    await pasteTable(
      page,
      t,
      `${header}\nNo.20,13.030,7.000,200,\nNo.21,13.O65,7.000,200,BC\nNo.22,13.105,6.500,200,`,
    );
    await saveScreenshot('measurements-import-preview');
    await scrollToText(page, 'No.22');
    await saveScreenshot('measurements-import-preview-rows');
    await tapButton(page, /^(Notes|備考)/);
    await saveScreenshot('measurements-import-column');
  },
);
