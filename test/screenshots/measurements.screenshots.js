import {
  itemAdded,
  itemUpdated,
  photoAdded,
  pointsUpserted,
} from '../../mobile/src/store/projects/itemsSlice.js';
import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {buildItem, buildPhoto, buildProjectData} from '../helpers/builders.js';
import {
  dispatchAction,
  getStoreState,
  navigateTo,
  tapButton,
} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';

/** Adds `tap(key, placeholders)` and `typeDigits(text)` to the screenshot tools. */
function defineMeasurementScreenshots(title, takeScreenshots) {
  defineScreenshots(`measurements ${title}`, tools => {
    const {page, t} = tools;
    const tap = (key, placeholders) =>
      tapButton(page, t(`measurements:${key}`, placeholders));
    async function typeDigits(text) {
      for (const key of text) {
        await (key === '.' ? tap('keypad.decimalPoint') : tapButton(page, key));
      }
    }
    const saveScreenshot = name => tools.saveScreenshot(`measurements-${name}`);
    return takeScreenshots({...tools, tap, typeDigits, saveScreenshot});
  });
}

defineMeasurementScreenshots(
  'sheet',
  async ({page, openApp, tap, typeDigits, saveScreenshot}) => {
    await openApp({sample: '', route: ['Sheet', {itemId: 'width'}]});
    const item = (await getStoreState(page)).items.width;
    for (const point of [
      ...item.points.slice(0, 2),
      {...item.points[3], actualValue: '7021'},
    ]) {
      await dispatchAction(
        page,
        photoAdded(buildPhoto({entries: [{item, point}]})),
      );
    }
    await typeDigits('7012');
    await saveScreenshot('sheet');
    await typeDigits('0');
    await tap('keypad.next');
    await saveScreenshot('outlier');
    await tap('outlier.retype');
    await typeDigits('6949.6');
    await saveScreenshot('rounded-pass');
    await typeDigits('2345');
    await saveScreenshot('key-error');
    await tap('moreActions');
    await saveScreenshot('sheet-menu');
    await tap('close');
    await tap('keypad.hide');
    await saveScreenshot('sheet-without-keypad');
    await tap('point.actions', {name: 'No.1'});
    await tap('point.delete');
    await saveScreenshot('point-deletion');
    await tap('cancel');
    await tap('point.actions', {name: 'No.1'});
    await saveScreenshot('point-menu');
    await tap('point.rename');
    await page.getByRole('textbox').fill('No.2');
    await tap('save');
    await saveScreenshot('rename-error');
    await tap('close');
    await tap('sheet.points');
    await saveScreenshot('points-menu');
    await tap('add.one');
    await saveScreenshot('add-point');
    await tap('point.designValue');
    await saveScreenshot('keypad-sheet');
    await tap('done');
    await page
      .getByRole('button', {name: '7', exact: true})
      .waitFor({state: 'detached'});
    await tap('close');
    await navigateTo(page, 'PointOrder', {itemId: 'width'});
    await tap('order.sort');
    await saveScreenshot('order');
  },
);

defineMeasurementScreenshots(
  'station',
  async ({page, t, openApp, tap, typeDigits, saveScreenshot}) => {
    await openApp({
      sample: '',
      photos: '',
      route: ['Station', {workTypeId: 'subbase'}],
    });
    await typeDigits('7012');
    await saveScreenshot('station');
    await tap('keypad.hide');
    await saveScreenshot('station-without-keypad');
    await tap('station.choose');
    await saveScreenshot('station-picker');
    await tap('close');
    await navigateTo(page, 'Todo', {projectId: 'road', filter: 'unmeasured'});
    await saveScreenshot('todo');
    for (const filter of ['failed', 'outdated']) {
      await page
        .getByRole('radio', {name: t(`measurements:todo.filters.${filter}`)})
        .tap();
      await saveScreenshot(`todo-${filter}`);
    }
  },
);

defineMeasurementScreenshots(
  'new work type',
  async ({page, t, openApp, tap, typeDigits, saveScreenshot}) => {
    const workTypeId = 'wall';
    await openApp({skipWelcome: ''});
    await dispatchAction(
      page,
      projectDataStored(buildProjectData({workTypes: [{id: workTypeId}]})),
    );
    await navigateTo(page, 'Station', {workTypeId});
    await saveScreenshot('station-without-items');
    const names = ['w1', 'w2', 'w3', 'h1', 'h2', 'h3', 't1', 't2', 't3'];
    for (const [sortOrder, name] of names.entries()) {
      await dispatchAction(
        page,
        itemAdded(buildItem({workTypeId, name, sortOrder})),
      );
    }
    await saveScreenshot('station-without-points');
    await tap('add.generate');
    await page.getByRole('textbox').nth(1).fill('600');
    await saveScreenshot('generate-too-many');
    await page.getByRole('textbox').nth(1).fill('1');
    await tap('generate.submit', {count: 2 * names.length});
    await typeDigits('450');
    await saveScreenshot('fill-down');
    await tap('keypad.fillDown');
    await saveScreenshot('undo');
    await tap('keypad.hide');
    await page
      .getByRole('button', {name: t('measurements:sheet.blackboard')})
      .scrollIntoViewIfNeeded();
    await saveScreenshot('station-many-items');
  },
);

defineMeasurementScreenshots(
  'long texts',
  async ({page, openApp, typeDigits, saveScreenshot}) => {
    await openApp({
      sample: 'long',
      route: ['Station', {workTypeId: 'subbase'}],
    });
    await saveScreenshot('station-long');
    await dispatchAction(
      page,
      itemUpdated({
        id: 'elevation',
        changes: {differenceUnit: 'm', standardMin: '-0.025'},
      }),
    );
    await dispatchAction(
      page,
      pointsUpserted([
        {
          id: 'elevation-11',
          itemId: 'elevation',
          label: 'No.11+15.500 右側取付道路',
          designValue: '1012.665',
          actualValue: '1012.663',
        },
        {
          id: 'elevation-12',
          itemId: 'elevation',
          label: 'No.12+10',
          designValue: '1012.705',
        },
        {
          id: 'elevation-13',
          itemId: 'elevation',
          designValue: null,
          actualValue: '12.741',
        },
      ]),
    );
    await navigateTo(page, 'Sheet', {itemId: 'elevation'});
    await typeDigits('1012.659');
    await saveScreenshot('sheet-long');
  },
);

defineMeasurementScreenshots(
  'setting up',
  async ({page, language, openApp, tap, saveScreenshot}) => {
    async function pasteText(text) {
      await page.evaluate(
        copiedText => navigator.clipboard.writeText(copiedText),
        text,
      );
      await tap('import.paste');
    }

    await page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await openApp({sample: ''});
    const name = language === 'ja' ? '延長 L' : 'Length L';
    await dispatchAction(
      page,
      itemAdded(
        buildItem({id: 'length', workTypeId: 'subbase', name, sortOrder: 3}),
      ),
    );
    await navigateTo(page, 'Sheet', {itemId: 'length'});
    await saveScreenshot('sheet-empty');
    await tap('add.generate');
    await saveScreenshot('generate');
    await page.getByRole('textbox').nth(2).fill('0');
    await tap('generate.submit', {count: 0});
    await saveScreenshot('generate-error');
    await tap('back');
    await tap('add.import');
    await saveScreenshot('import');
    await pasteText('12.345\t7000');
    await saveScreenshot('import-error');
    const header =
      language === 'ja'
        ? '測点,基準高(m),幅(m),備考'
        : 'Point,Elevation (m),Width (m),Notes';
    await pasteText(
      `${header}\nNo.20,13.030,7000,\nNo.21,13.O65,7000,BC\nNo.22,13.105,6500,`,
    );
    await saveScreenshot('import-preview');
    await page.getByText('No.22', {exact: true}).scrollIntoViewIfNeeded();
    await saveScreenshot('import-preview-rows');
  },
);
