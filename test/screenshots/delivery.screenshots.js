import {photosDeleted} from '../../mobile/src/store/projects/itemsSlice.js';
import {workTypeUpdated} from '../../mobile/src/store/projects/workTypesSlice.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {editSamplePhoto, replaceSamplePhoto} from '../helpers/previewPhotos.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';
import {
  fillField,
  scrollToText,
  suspendNextCall,
  waitForText,
} from './screenActions.js';

const DELIVERY_ROUTE = ['Delivery', {projectId: 'road'}];

defineScreenshots('delivery', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    photos: '',
    license: 'active',
    route: ['Delivery', {projectId: 'drainage'}],
  });
  await saveScreenshot('delivery-empty');
  await tapButton(page, t('back'));

  const editor = await editSamplePhoto(page, 'width-1');
  await replaceSamplePhoto(page, 'width-1', await editor.toBuffer());
  await dispatchAction(
    page,
    workTypeUpdated({id: 'ditch', changes: {smallClassification: '髙台側溝'}}),
  );
  await navigateTo(page, ...DELIVERY_ROUTE);
  await page.getByText(t('delivery:summary.included'), {exact: true}).waitFor();
  await saveScreenshot('delivery-check');

  await tapButton(page, t('delivery:replacement.title', {character: '髙'}));
  await fillField(page, t('delivery:replacement.label'), '﨑');
  await tapButton(page, t('save'));
  await saveScreenshot('delivery-replacement');
  await fillField(page, t('delivery:replacement.label'), '高');
  await tapButton(page, t('save'));
  await page.getByRole('switch').tap();
  await scrollToText(page, t('delivery:standard.message'));
  await saveScreenshot('delivery-options');

  await setFreeByteCount(page, 1e6);
  await tapButton(page, t('delivery:export', {count: 13}));
  await page.getByRole('alert').filter({hasText: 'MB'}).waitFor();
  await saveScreenshot('delivery-failed');
  await setFreeByteCount(page, 1e9);
  const pendingCheck = await suspendNextCall(
    page,
    'fileSystem',
    'getFreeByteCount',
  );
  await tapButton(page, t('delivery:export', {count: 13}));
  await saveScreenshot('delivery-progress');
  await pendingCheck.evaluate(({resolve}) => resolve(1e9));
  await waitForText(page, t('delivery:ready.title'));
  await saveScreenshot('delivery-ready');
});

defineScreenshots(
  'delivery verification',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', photos: '', license: 'active'});
    await dispatchAction(
      page,
      photosDeleted([{itemId: 'elevation', id: 'photo-elevation-5'}]),
    );
    const pendingHash = await suspendNextCall(page, 'crypto', 'computeSha256');

    await navigateTo(page, ...DELIVERY_ROUTE);
    await saveScreenshot('delivery-verifying');
    await pendingHash.evaluate(({reject}) =>
      reject(new Error('SHA-256 failed')),
    );
    await saveScreenshot('delivery-verification-failed');
    await tapButton(page, t('retry'));
    await waitForText(page, t('delivery:passed.title'));
    await saveScreenshot('delivery-passed');
  },
);

defineScreenshots(
  'delivery without a license',
  async ({openApp, saveScreenshot}) => {
    await openApp({sample: '', route: DELIVERY_ROUTE});
    await saveScreenshot('delivery-locked');
  },
);
