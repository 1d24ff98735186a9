import {itemUpdated} from '../../mobile/src/store/projects/itemsSlice.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {setFreeByteCount} from '../helpers/setFreeByteCount.js';

const POINT_ROUTE = ['Camera', {itemId: 'width', pointId: 'width-3'}];
const STATION_ROUTE = ['Camera', {workTypeId: 'subbase', stationLabel: 'No.2'}];

const ORIENTATIONS = ['portrait', 'landscape'];

/** Rotates the viewport if needed. Resolves to a `saveScreenshot` whose file names include `orientation`. */
async function prepareOrientation({page, saveScreenshot}, orientation) {
  if (orientation === 'landscape') {
    const {width, height} = page.viewportSize();
    await page.setViewportSize({width: height, height: width});
  }
  return name => saveScreenshot(`camera-${orientation}-${name}`);
}

async function takePhoto({page, t}) {
  await tapButton(page, t('camera:takePhoto'));
  await page.getByRole('img', {name: t('camera:review.photo')}).waitFor();
}

async function enableLocation({page, t}) {
  await tapButton(page, t('camera:location.states.off'));
  await page.getByRole('switch').tap();
}

function openResolutionSheet({page}) {
  return page.getByRole('button', {name: /CALS/}).tap();
}

for (const orientation of ORIENTATIONS) {
  defineScreenshots(`camera in ${orientation}`, async context => {
    const {page, t, openApp} = context;
    const saveScreenshot = await prepareOrientation(context, orientation);
    await openApp({sample: '', photos: '', route: POINT_ROUTE});
    await enableLocation(context);
    await saveScreenshot('location');
    await tapButton(page, t('close'));
    await page.getByRole('button', {name: 'GPS ±4 m'}).waitFor();
    await saveScreenshot('live');

    await tapButton(page, t('camera:board.tools'));
    await saveScreenshot('tools');
    await tapButton(page, t('camera:board.values'));
    await saveScreenshot('value');
    await tapButton(page, t('close'));

    await openResolutionSheet(context);
    await saveScreenshot('sizes');
    await tapButton(page, t('close'));

    await takePhoto(context);
    await saveScreenshot('review');
    await setFreeByteCount(page, 0);
    await tapButton(page, t('save'));
    await page.getByText(t('camera:review.notSaved')).waitFor();
    await saveScreenshot('save-failed');
  });

  defineScreenshots(
    `camera with long names in ${orientation}`,
    async context => {
      const {page, t, openApp} = context;
      const saveScreenshot = await prepareOrientation(context, orientation);
      await openApp({sample: 'long', location: 'none', route: STATION_ROUTE});
      await enableLocation(context);
      await tapButton(page, t('close'));
      await saveScreenshot('station');
      await tapButton(page, t('camera:board.label'));
      await saveScreenshot('station-values');
      await tapButton(page, t('close'));

      await openResolutionSheet(context);
      await page.getByRole('radio').last().tap();
      await saveScreenshot('standard');
      await page
        .getByText(t('camera:resolution.unsuitable'))
        .waitFor({state: 'hidden'});
      await takePhoto(context);
      await tapButton(page, t('save'));
      await saveScreenshot('waiting-for-location');

      await openApp();
      await page.getByRole('alertdialog').waitFor();
      await saveScreenshot('unsaved-at-launch');
      await tapButton(page, t('camera:unsaved.open'));
      await page.getByText(t('camera:review.recovered')).waitFor();
      await saveScreenshot('recovered');
      await tapButton(page, t('camera:review.discard'));
      await saveScreenshot('discard');
    },
  );
}

defineScreenshots('camera options', async context => {
  const {page, t, openApp, saveScreenshot} = context;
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
  await enableLocation(context);
  await saveScreenshot('camera-location-disabled');
});

defineScreenshots('camera problems', async ({openApp, saveScreenshot}) => {
  for (const camera of ['denied', 'broken']) {
    await openApp({sample: '', camera, route: POINT_ROUTE});
    await saveScreenshot(`camera-${camera}`);
  }
});
