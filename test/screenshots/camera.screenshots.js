import {
  itemUpdated,
  pointsDeleted,
} from '../../mobile/src/store/projects/itemsSlice.js';
import {itemDeleted} from '../../mobile/src/store/projects/projectActions.js';
import {
  dispatchAction,
  getStoreState,
  navigateTo,
  tapButton,
} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';
import {suspendNextCall, takePhoto, waitForText} from './screenActions.js';

const POINT_ROUTE = ['Camera', {itemId: 'width', pointId: 'width-3'}];
const STATION_ROUTE = ['Camera', {workTypeId: 'subbase', stationLabel: 'No.2'}];

const ORIENTATIONS = ['portrait', 'landscape'];

async function setOrientation(page, orientation) {
  if (orientation === 'landscape') {
    const {width, height} = page.viewportSize();
    await page.setViewportSize({width: height, height: width});
  }
}

async function enableLocation(page, t) {
  await tapButton(page, t('camera:location.states.off'));
  await page.getByRole('switch').tap();
}

function openResolutionSheet(page) {
  return page.getByRole('button', {name: /CALS/}).tap();
}

for (const orientation of ORIENTATIONS) {
  defineScreenshots(
    `camera in ${orientation}`,
    async ({page, t, openApp, saveScreenshot}) => {
      await setOrientation(page, orientation);
      await openApp({sample: '', photos: '', route: POINT_ROUTE});
      await enableLocation(page, t);
      await saveScreenshot(`camera-${orientation}-location`);
      await tapButton(page, t('close'));
      await page.getByRole('button', {name: 'GPS ±4 m'}).waitFor();
      await saveScreenshot(`camera-${orientation}-live`);

      await tapButton(page, t('camera:board.tools'));
      await saveScreenshot(`camera-${orientation}-tools`);
      await tapButton(page, t('camera:board.values'));
      await saveScreenshot(`camera-${orientation}-value`);
      await tapButton(page, t('close'));

      await openResolutionSheet(page);
      await saveScreenshot(`camera-${orientation}-sizes`);
      await tapButton(page, t('close'));

      await takePhoto(page, t);
      await saveScreenshot(`camera-${orientation}-review`);
      await setFreeByteCount(page, 0);
      await tapButton(page, t('save'));
      await waitForText(page, t('camera:review.notSaved'));
      await saveScreenshot(`camera-${orientation}-save-failed`);
    },
  );

  defineScreenshots(
    `camera with long names in ${orientation}`,
    async ({page, t, openApp, saveScreenshot}) => {
      await setOrientation(page, orientation);
      await openApp({sample: 'long', location: 'none', route: STATION_ROUTE});
      await enableLocation(page, t);
      await tapButton(page, t('close'));
      await saveScreenshot(`camera-${orientation}-station`);
      await tapButton(page, t('camera:board.label'));
      await saveScreenshot(`camera-${orientation}-station-values`);
      await tapButton(page, t('close'));

      await openResolutionSheet(page);
      await page.getByRole('radio').last().tap();
      await saveScreenshot(`camera-${orientation}-standard`);
      await page
        .getByText(t('camera:resolution.unsuitable'))
        .waitFor({state: 'hidden'});
      await takePhoto(page, t);
      await tapButton(page, t('save'));
      await saveScreenshot(`camera-${orientation}-waiting-for-location`);

      await openApp();
      await page.getByRole('alertdialog').waitFor();
      await saveScreenshot(`camera-${orientation}-unsaved-at-launch`);
      await tapButton(page, t('camera:unsaved.open'));
      await waitForText(page, t('camera:review.recovered'));
      await saveScreenshot(`camera-${orientation}-recovered`);
      await tapButton(page, t('camera:review.discard'));
      await saveScreenshot(`camera-${orientation}-discard`);
    },
  );
}

defineScreenshots(
  'camera options',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', location: 'disabled'});
    await dispatchAction(
      page,
      itemUpdated({id: 'width', changes: {blackboardTemplateId: 'notes'}}),
    );
    await navigateTo(page, 'Camera', {itemId: 'width', pointId: null});
    await tapButton(page, t('camera:flash.off'));
    await tapButton(page, t('camera:zoom', {zoom: '1×'}));
    await tapButton(page, t('camera:board.label'));
    await page.getByRole('textbox').first().fill('⌀300');
    await saveScreenshot('camera-text');
    await tapButton(page, t('done'));

    await tapButton(page, t('camera:timer.off'));
    await tapButton(page, t('camera:timer.on', {seconds: 3}));
    await tapButton(page, t('camera:takePhoto'));
    await saveScreenshot('camera-overview-timer');

    await tapButton(page, t('camera:board.tools'));
    await tapButton(page, t('camera:board.hide'));
    await saveScreenshot('camera-hidden-board');
    await enableLocation(page, t);
    await saveScreenshot('camera-location-disabled');
  },
);

defineScreenshots('camera problems', async ({openApp, saveScreenshot}) => {
  for (const camera of ['denied', 'broken']) {
    await openApp({sample: '', camera, route: POINT_ROUTE});
    await saveScreenshot(`camera-${camera}`);
  }
});

defineScreenshots(
  'failed capture',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', route: POINT_ROUTE});
    const captureWrite = await suspendNextCall(page, 'fileSystem', 'writeFile');
    await tapButton(page, t('camera:takePhoto'));
    await saveScreenshot('camera-capturing');
    await captureWrite.evaluate(({reject}) =>
      reject(new Error('Capture failed')),
    );
    await saveScreenshot('camera-capture-failed');
  },
);

defineScreenshots(
  'camera without location permission',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', location: 'denied', route: POINT_ROUTE});
    await enableLocation(page, t);
    await saveScreenshot('camera-location-denied');
  },
);

defineScreenshots(
  'unsaved photo of a deleted point',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', route: POINT_ROUTE});
    await takePhoto(page, t);
    await openApp();
    await dispatchAction(
      page,
      pointsDeleted({itemId: 'width', pointIds: ['width-3']}),
    );
    await tapButton(page, t('camera:unsaved.open'));
    await waitForText(page, t('camera:review.pointDeleted'));
    await saveScreenshot('camera-point-deleted');

    await openApp();
    const {items} = await getStoreState(page);
    await dispatchAction(
      page,
      itemDeleted({projectId: 'road', item: items.width}),
    );
    await waitForText(page, t('camera:unsaved.itemDeleted'));
    await saveScreenshot('camera-item-deleted');
  },
);
