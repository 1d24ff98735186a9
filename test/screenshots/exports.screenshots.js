import {enterActualValue} from '../helpers/pointActions.js';
import {
  captureSharedFile,
  dispatchAction,
  navigateTo,
  tapButton,
} from '../helpers/preview.js';
import {replaceSamplePhoto} from '../helpers/previewPhotos.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  ONE_PHOTO_PER_PART,
} from '../helpers/transferPackages.js';
import {
  chooseFiles,
  storeProject,
  suspendNextCall,
  tapRadio,
  tapTab,
  waitForText,
} from './screenActions.js';

const EXPORT_ROUTE = ['Project', {projectId: 'road', screen: 'Export'}];

/** Reports each photo as 90 MB, so that the sample needs three parts. */
function inflatePhotoSizes(page) {
  return page.evaluate(() => {
    const {fileSystem} = window.preview.services;
    const {getSize} = fileSystem;
    fileSystem.getSize = async uri =>
      uri.endsWith('.jpg') ? 90e6 : getSize(uri);
  });
}

/** Holds the next upload part of the way through, until it is canceled. */
function stallNextUpload(page) {
  return page.evaluate(() => {
    const {exports} = window.preview.services.api;
    const {upload} = exports;
    exports.upload = ({onProgress, signal}) => {
      exports.upload = upload;
      setTimeout(
        () => onProgress({sentByteCount: 1_400_000, totalByteCount: 3_900_000}),
        200,
      );
      return new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    };
  });
}

defineScreenshots('export tab', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    photos: '',
    account: 'engineer',
    route: EXPORT_ROUTE,
  });
  await saveScreenshot('export-csv');
  await tapTab(page, t('exports:tabs.history'));
  await saveScreenshot('export-history-empty');
  await tapTab(page, t('exports:tabs.csv'));
  await captureSharedFile(page, () => tapButton(page, t('exports:csv.export')));

  await tapTab(page, t('exports:tabs.transfer'));
  await saveScreenshot('export-transfer');
  await tapButton(page, t('exports:transfer.upload'));
  await saveScreenshot('export-upload-notice');
  await replaceSamplePhoto(page, 'width-1', Buffer.from('edited'));
  await tapButton(page, t('exports:uploadNotice.confirm'));
  await waitForText(page, t('exports:transfer.sentTitle'));
  await saveScreenshot('export-upload-done');
  await tapButton(page, t('done'));

  await stallNextUpload(page);
  await tapButton(page, t('exports:transfer.upload'));
  await waitForText(page, t('exports:progress.uploading'));
  await saveScreenshot('export-upload-progress');
  await tapButton(page, t('cancel'));

  await tapRadio(page, t('exports:transfer.share'));
  await tapButton(page, t('exports:transfer.createZip'));
  await waitForText(page, t('exports:transfer.readyTitle'));
  await saveScreenshot('export-share-parts');
  await captureSharedFile(page, () =>
    tapButton(page, t('exports:archives.share')),
  );
  await tapButton(page, t('done'));
  await tapTab(page, t('exports:tabs.history'));
  await saveScreenshot('export-history');
});

defineScreenshots(
  'export failures',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      account: 'engineer',
      route: ['Transfer', {projectId: 'road'}],
    });
    await page.route('**/exports', route => route.abort());
    await tapButton(page, t('exports:transfer.upload'));
    await tapButton(page, t('exports:uploadNotice.confirm'));
    await waitForText(page, t('exports:transfer.failedTitle'));
    await saveScreenshot('export-transfer-offline');
  },
);

defineScreenshots(
  'export without an account',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      license: 'active',
      route: ['Transfer', {projectId: 'road'}],
    });
    await tapRadio(page, t('exports:transfer.office'));
    await saveScreenshot('export-transfer-signed-out');
  },
);

defineScreenshots(
  'export without a license',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: 'long', route: EXPORT_ROUTE});
    await page
      .getByRole('checkbox', {name: t('exports:csv.wholeProject')})
      .tap();
    await saveScreenshot('export-csv-long-none');
    await tapButton(page, t('exports:csv.changeProject'));
    await saveScreenshot('export-csv-projects');
    await tapButton(page, t('close'));
    await tapTab(page, t('exports:tabs.transfer'));
    await saveScreenshot('export-transfer-locked');

    await tapButton(page, t('back'));
    const projectId = await storeProject(page);
    await navigateTo(page, 'Project', {projectId, screen: 'Export'});
    await saveScreenshot('export-csv-empty');
  },
);

defineScreenshots(
  'backup and restore',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      photos: '',
      route: ['Backup', {projectId: 'road'}],
    });
    await saveScreenshot('backup');
    await tapButton(page, t('exports:backup.create'));
    await waitForText(page, '.zip');
    await saveScreenshot('backup-ready');
    const backup = await captureSharedFile(page, () =>
      tapButton(page, t('exports:archives.share')),
    );
    await saveScreenshot('backup-shared');

    await dispatchAction(
      page,
      enterActualValue({itemId: 'width', id: 'width-1'}, '7001'),
    );
    await dispatchAction(
      page,
      enterActualValue({itemId: 'width', id: 'width-2'}, null),
    );
    await navigateTo(page, 'Restore');
    await saveScreenshot('restore');
    await chooseFiles(page, t('exports:restore.choose'), {
      [backup.name]: backup.bytes.subarray(0, 5000),
    });
    await waitForText(page, t('exports:errors.packageDamaged'));
    await saveScreenshot('restore-damaged');
    await chooseFiles(page, t('exports:restore.choose'), {
      [backup.name]: backup.bytes,
    });
    await waitForText(page, t('exports:restore.unchanged'));
    await saveScreenshot('restore-differences');

    await tapButton(page, t('back'));
    await navigateTo(page, 'Restore');
    const parts = await buildTransferParts({
      ...(await buildPhotographedProject()),
      maxPartByteCount: ONE_PHOTO_PER_PART,
    });
    await chooseFiles(page, t('exports:restore.choose'), {'2.zip': parts[1]});
    await waitForText(page, t('exports:restore.partlyRestored'));
    await saveScreenshot('restore-partial');
    await chooseFiles(page, t('exports:restore.chooseMore'), {
      '3.zip': parts[2],
      '1.zip': parts[0],
    });
    await page
      .getByText(t('exports:restore.restored'), {exact: true})
      .waitFor();
    await saveScreenshot('restore-done');
  },
);

defineScreenshots(
  'restore progress',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({skipWelcome: '', route: ['Restore']});
    const parts = await buildTransferParts({
      ...(await buildPhotographedProject()),
      maxPartByteCount: ONE_PHOTO_PER_PART,
    });
    await suspendNextCall(page, 'fileSystem', 'moveFile');
    await chooseFiles(page, t('exports:restore.choose'), {
      '1.zip': parts[0],
      '2.zip': parts[1],
    });
    await waitForText(page, t('exports:progress.restoring'));
    await saveScreenshot('restore-progress');
  },
);

defineScreenshots(
  'backup in parts',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: 'long',
      photos: '',
      route: ['Backup', {projectId: 'road'}],
    });
    await replaceSamplePhoto(page, 'width-1', null);
    await inflatePhotoSizes(page);
    await setFreeByteCount(page, 800e6);
    await tapButton(page, t('exports:backup.create'));
    await page.getByRole('button', {name: t('retry')}).waitFor();
    await saveScreenshot('backup-no-space');

    await setFreeByteCount(page, 64e9);
    await tapButton(page, t('retry'));
    const sharePart = partNumber =>
      captureSharedFile(page, () =>
        tapButton(
          page,
          t('exports:archives.sharePart', {partNumber, partCount: 3}),
        ),
      );
    await sharePart(1);
    await saveScreenshot('backup-parts');
    await sharePart(2);
    await sharePart(3);
    await tapButton(page, t('exports:backup.confirm'));
    await navigateTo(page, 'Backup', {projectId: 'road'});
    await saveScreenshot('backup-current');

    await suspendNextCall(page, 'fileSystem', 'readBytes');
    await tapButton(page, t('exports:backup.create'));
    await saveScreenshot('backup-progress');
  },
);
