import {itemUpdated} from '../../mobile/src/store/projects/itemsSlice.js';
import {
  dispatchAction,
  navigateTo,
  readDocumentFile,
  tapButton,
} from '../helpers/preview.js';
import {
  editSamplePhoto,
  getSamplePhotoPath,
  replaceSamplePhoto,
} from '../helpers/previewPhotos.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';
import {chooseFiles, tapFilter, waitForText} from './screenActions.js';

const projectId = 'road';
const LEDGER_ROUTE = ['Project', {projectId, screen: 'Ledger'}];

function openPhoto(page, pointId) {
  return navigateTo(page, 'PhotoDetail', {
    projectId,
    photoId: `photo-${pointId}`,
  });
}

defineScreenshots('ledger', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    photos: '',
    license: 'active',
    route: LEDGER_ROUTE,
  });
  await saveScreenshot('ledger');

  await tapButton(page, t('ledger:selection.start'));
  await page.getByRole('checkbox').nth(1).tap();
  await saveScreenshot('ledger-selection');
  await tapButton(page, t('delete'));
  await saveScreenshot('ledger-delete');
  await tapButton(page, t('cancel'));
  await tapButton(page, t('back'));

  const editor = await editSamplePhoto(page, 'elevation-1');
  const bytesByName = {
    'IMG_0412.jpg': await editor.clone().toBuffer(),
    'No.1 edited.jpg': await editor.keepMetadata().toBuffer(),
    'No.2.jpg': await readDocumentFile(page, getSamplePhotoPath('elevation-2')),
  };
  await replaceSamplePhoto(page, 'elevation-2', null);
  await tapButton(page, t('ledger:menu.label'));
  await saveScreenshot('ledger-menu');
  await chooseFiles(page, t('ledger:reimport.title'), bytesByName);
  await waitForText(page, t('ledger:reimport.resultTitle'));
  await saveScreenshot('ledger-reimport');
  await tapButton(page, t('done'));

  await replaceSamplePhoto(page, 'elevation-3', null);
  await tapButton(page, t('ledger:menu.label'));
  await tapButton(page, t('ledger:menu.checkAll'));
  const toast = page.getByText(t('ledger:check.failed', {count: 2}));
  await toast.waitFor();
  await saveScreenshot('ledger-attention');
  await toast.waitFor({state: 'hidden'});

  await openPhoto(page, 'elevation-3');
  await saveScreenshot('photo-missing');
  await openPhoto(page, 'elevation-1');
  await tapButton(page, t('ledger:viewer.next'));
  await saveScreenshot('photo-altered');
  await openPhoto(page, 'elevation-5');
  await saveScreenshot('photo-outdated');
  await openPhoto(page, 'elevation-0');
  await saveScreenshot('photo-station');
  await openPhoto(page, 'width-1');
  await saveScreenshot('photo-detail');
  await page.getByRole('switch').tap();
  await saveScreenshot('photo-options');
  await tapButton(page, t('ledger:viewer.expand'));
  await tapButton(page, t('ledger:viewer.zoomIn'));
  await saveScreenshot('photo-zoomed');
});

defineScreenshots(
  'photo with a changed standard',
  async ({page, openApp, saveScreenshot}) => {
    await openApp({sample: '', photos: '', license: 'active'});
    await dispatchAction(
      page,
      itemUpdated({id: 'width', changes: {standardMin: '-3'}}),
    );
    await openPhoto(page, 'width-1');
    await saveScreenshot('photo-standard-changed');
  },
);

defineScreenshots(
  'ledger with long names',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: 'long',
      photos: '',
      license: 'active',
      route: LEDGER_ROUTE,
    });
    await saveScreenshot('ledger-long-names');
    await tapButton(page, t('ledger:menu.label'));
    await tapButton(page, t('ledger:menu.goToWorkType'));
    await saveScreenshot('ledger-work-types');
    await tapButton(page, t('close'));
    await openPhoto(page, 'elevation-7');
    await saveScreenshot('photo-long-names');
    await navigateTo(page, 'Album', {projectId});
    await saveScreenshot('album-long-names');
    await navigateTo(page, 'Delivery', {projectId});
    await waitForText(page, t('delivery:accept'));
    await saveScreenshot('delivery-long-names');
  },
);

defineScreenshots(
  'ledger album',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      photos: '',
      license: 'active',
      route: LEDGER_ROUTE,
    });
    await navigateTo(page, 'Album', {projectId: 'drainage'});
    await saveScreenshot('album-empty');
    await tapButton(page, t('back'));

    await navigateTo(page, 'Album', {projectId});
    await saveScreenshot('album');
    await setFreeByteCount(page, 1e6);
    await tapButton(page, t('ledger:album.create'));
    await page.getByRole('button', {name: t('retry')}).waitFor();
    await saveScreenshot('album-failed');
    await setFreeByteCount(page, 1e9);
    await tapButton(page, t('retry'));
    await saveScreenshot('album-progress');
    await waitForText(page, t('ledger:album.readyTitle'));
    await saveScreenshot('album-ready');
    await tapButton(page, t('back'));

    await tapFilter(page, t('ledger:filters.attention_narrow'));
    await page.getByRole('button', {name: t('ledger:warnings.outdated')}).tap();
    await tapButton(page, t('ledger:deletion.action'));
    await tapButton(page, t('delete'));
    await saveScreenshot('ledger-filter-empty');
  },
);

defineScreenshots(
  'ledger without photos',
  async ({page, openApp, saveScreenshot}) => {
    await openApp({sample: '', route: LEDGER_ROUTE});
    await saveScreenshot('ledger-empty');
    await navigateTo(page, 'Album', {projectId});
    await saveScreenshot('album-locked');
  },
);
