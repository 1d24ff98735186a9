import {photosDeleted} from '../../mobile/src/store/projects/itemsSlice.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {editSamplePhoto, replaceSamplePhoto} from '../helpers/previewPhotos.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';

const DELIVERY_ROUTE = ['Delivery', {projectId: 'road'}];

/** Makes the next `readBytes` call wait. Resolves to a handle of its `{resolve, reject}`. */
function suspendNextRead(page) {
  return page.evaluateHandle(() => {
    const {fileSystem} = window.preview.services;
    const {readBytes} = fileSystem;
    const pendingRead = Promise.withResolvers();
    fileSystem.readBytes = () => {
      fileSystem.readBytes = readBytes;
      return pendingRead.promise;
    };
    return pendingRead;
  });
}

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
  await dispatchAction(page, {
    type: 'workTypes/workTypeUpdated',
    payload: {id: 'ditch', changes: {smallClassification: '髙台側溝'}},
  });
  await navigateTo(page, ...DELIVERY_ROUTE);
  await page.getByText(t('delivery:summary.included'), {exact: true}).waitFor();
  await saveScreenshot('delivery-check');

  await tapButton(page, t('delivery:replacement.title', {character: '髙'}));
  const field = page.getByLabel(t('delivery:replacement.label'));
  await field.fill('﨑');
  await tapButton(page, t('save'));
  await saveScreenshot('delivery-replacement');
  await field.fill('高');
  await tapButton(page, t('save'));
  await page.getByRole('switch').tap();
  await page.getByText(t('delivery:standard.message')).scrollIntoViewIfNeeded();
  await saveScreenshot('delivery-options');

  const exportTitle = t('delivery:export', {count: 13});
  await setFreeByteCount(page, 1e6);
  await tapButton(page, exportTitle);
  await page.getByRole('alert').filter({hasText: 'MB'}).waitFor();
  await saveScreenshot('delivery-failed');
  await setFreeByteCount(page, 1e9);
  await tapButton(page, exportTitle);
  await page.getByText(t('delivery:ready.title')).waitFor();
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
    const pendingRead = await suspendNextRead(page);

    await navigateTo(page, ...DELIVERY_ROUTE);
    await saveScreenshot('delivery-verifying');
    await pendingRead.evaluate(({reject}) => reject(new Error('EIO')));
    await saveScreenshot('delivery-verification-failed');
    await tapButton(page, t('retry'));
    await page.getByText(t('delivery:passed.title')).waitFor();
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
