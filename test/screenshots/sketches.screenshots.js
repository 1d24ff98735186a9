import {navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {buildSketchImage} from '../helpers/sketchImages.js';
import {
  chooseFiles,
  scrollToText,
  takePhoto,
  tapRadio,
  tapTab,
} from './screenActions.js';

const BOX_CULVERT_PATTERN = /box culvert|ボックス/i;
const PICKER_ROUTE = ['SketchPicker', {itemId: 'revetment-item'}];

defineScreenshots('sketch pack', async ({page, t, openApp, saveScreenshot}) => {
  const pendingRoutes = [];
  await page
    .context()
    .route('**/sketches/pack', route => pendingRoutes.push(route));
  await openApp({sample: '', account: 'unlicensed', route: PICKER_ROUTE});
  await saveScreenshot('sketches-downloading');

  await Promise.all(pendingRoutes.map(route => route.abort()));
  await saveScreenshot('sketches-download-failed');

  await page.context().unroute('**/sketches/pack');
  await tapButton(page, t('retry'));
  const searchField = page.getByRole('textbox');
  await searchField.waitFor();
  await saveScreenshot('sketches');

  await tapButton(page, t('sketches:showCategories'));
  await saveScreenshot('sketches-categories');
  await page.getByRole('button', {name: /Retaining walls|^擁壁工$/}).tap();
  await saveScreenshot('sketches-category');

  await searchField.fill('zzz');
  await saveScreenshot('sketches-no-match');
  await tapRadio(page, t('sketches:userSketches'));
  await saveScreenshot('sketches-user-empty');

  await tapRadio(page, t('sketches:all'));
  await searchField.fill('ぼっくす');
  await page.getByRole('button', {name: BOX_CULVERT_PATTERN}).first().tap();
  await saveScreenshot('sketches-enlarged');
});

defineScreenshots(
  'own sketches',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', route: PICKER_ROUTE});
    await saveScreenshot('sketches-locked');
    await scrollToText(page, t('sketches:sketchCount', {count: 11}));
    await saveScreenshot('sketches-locked-categories');

    await tapButton(page, t('sketches:sketchCamera'));
    await saveScreenshot('sketches-camera');
    await tapButton(page, t('back'));

    const buffer = await buildSketchImage().png().toBuffer();
    await chooseFiles(page, t('sketches:fromLibrary'), {
      'wall.png': buffer,
    });
    for (const edge of ['left', 'left', 'right', 'right', 'top']) {
      await tapButton(
        page,
        t('sketches:crop.trim', {edge: t(`sketches:crop.edges.${edge}`)}),
      );
    }
    await tapButton(page, t('sketches:crop.rotate'));
    await saveScreenshot('sketches-crop');

    await tapButton(page, t('sketches:use'));
    await page.getByText(t('sketches:crop.title')).waitFor({state: 'detached'});
    await navigateTo(page, ...PICKER_ROUTE);
    await tapRadio(page, t('sketches:userSketches'));
    await saveScreenshot('sketches-user');
    await page.getByRole('button', {name: /\d\d:\d\d$/}).tap();
    await saveScreenshot('sketches-user-enlarged');
    await tapButton(page, t('sketches:rename'));
    await saveScreenshot('sketches-rename');
  },
);

defineScreenshots(
  'sketches with long names',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: 'long',
      account: 'unlicensed',
      camera: 'denied',
      route: ['SketchPicker', {itemId: 'width'}],
    });
    await page.getByRole('textbox').waitFor();
    await saveScreenshot('sketches-attached');

    await tapButton(page, t('sketches:sketchCamera'));
    await saveScreenshot('sketches-camera-denied');
  },
);

defineScreenshots(
  'an own sketch in use',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      route: ['Sheet', {itemId: 'width', pointId: 'width-3'}],
    });
    // A short screen shows the sketch button only while the keypad is hidden.
    await tapButton(page, t('measurements:keypad.hide'));
    await tapButton(page, t('measurements:sheet.sketch'));
    await chooseFiles(page, t('sketches:fromLibrary'), {
      'wall.png': await buildSketchImage().png().toBuffer(),
    });
    await tapButton(page, t('sketches:use'));
    await saveScreenshot('sketches-on-sheet');

    await tapButton(page, t('measurements:keypad.show'));
    await tapButton(page, t('measurements:keypad.photograph'));
    await saveScreenshot('sketches-on-blackboard');
    await takePhoto(page, t);
    await saveScreenshot('sketches-on-photo');
    await tapButton(page, t('save'));
    await page
      .getByRole('button', {name: t('measurements:keypad.hide')})
      .waitFor();

    await navigateTo(page, 'Project', {projectId: 'road'});
    await saveScreenshot('sketches-on-project');
    await tapTab(page, t('projectTabs.Ledger'));
    await saveScreenshot('ledger-one-photo');
  },
);

defineScreenshots(
  'work type from a sketch',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      account: 'unlicensed',
      route: ['WorkTypeForm', {projectId: 'road'}],
    });
    await tapButton(page, t('projects:workTypeForm.sketch'));
    await page
      .getByRole('radio', {name: t('sketches:all'), exact: true})
      .waitFor();
    await page.getByRole('button', {name: BOX_CULVERT_PATTERN}).first().tap();
    await tapButton(page, t('sketches:use'));
    await saveScreenshot('sketches-on-work-type-form');
    await tapButton(page, t('projects:saveAndContinue'));
    await saveScreenshot('sketches-on-item-form');
  },
);
