import {
  ROOT_KEY,
  STORE_VERSION,
} from '../../mobile/src/store/persistence/storedValues.js';
import {projectAdded} from '../../mobile/src/store/projects/projectsSlice.js';
import {buildProject} from '../helpers/builders.js';
import {
  dispatchAction,
  getStoreState,
  navigateTo,
  tapButton,
} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {
  fillField,
  scrollToButton,
  storeProject,
  tapRadio,
  waitForText,
} from './screenActions.js';

function openMenu(page, t, {name}) {
  return tapButton(page, t('projects:actionsFor', {name}));
}

defineScreenshots(
  'first project',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({skipWelcome: ''});
    await saveScreenshot('projects-empty');

    await tapButton(page, t('projects:projectForm.newTitle'));
    await tapButton(page, t('projects:projectForm.create'));
    await saveScreenshot('projects-form-error');
    await fillField(page, t('projects:projectForm.name'), 'Route 18');
    await tapButton(page, t('projects:projectForm.startDate'));
    await saveScreenshot('projects-form-calendar');
    await page.getByText('15', {exact: true}).tap();
    await tapButton(page, t('back'));
    await saveScreenshot('projects-form-discard');
    await tapButton(page, t('discard.cancel'));
    await tapButton(page, t('projects:projectForm.create'));
    await saveScreenshot('projects-detail-empty');

    await tapButton(page, t('projects:workTypeForm.newTitle'));
    await saveScreenshot('projects-work-type-form');
    await fillField(page, t('projects:workTypeForm.name'), 'Subbase');
    await tapButton(page, t('projects:saveAndContinue'));
    await saveScreenshot('projects-item-form');
    await tapButton(page, t('save'));
    await tapRadio(page, 'm');
    await tapRadio(page, t('projects:standard.kinds.range'));
    await saveScreenshot('projects-item-form-errors');
  },
);

for (const sample of ['usual', 'long']) {
  defineScreenshots(
    `${sample} projects`,
    async ({page, t, openApp, saveScreenshot}) => {
      await openApp({sample, photos: ''});
      const {projects, workTypes, items} = await getStoreState(page);
      await saveScreenshot(`projects-${sample}-list`);
      await openMenu(page, t, projects.road);
      await saveScreenshot(`projects-${sample}-menu`);
      await tapButton(page, t('projects:menu.deleteProject'));
      await saveScreenshot(`projects-${sample}-deletion`);
      await tapButton(page, t('cancel'));

      await tapButton(page, projects.road.name);
      await saveScreenshot(`projects-${sample}-detail`);
      await openMenu(page, t, workTypes.subbase);
      await saveScreenshot(`projects-${sample}-work-type-menu`);
      await tapButton(page, t('projects:order.items'));
      await saveScreenshot(`projects-${sample}-item-order`);
      await tapButton(page, t('back'));
      await openMenu(page, t, workTypes.subbase);
      await tapButton(page, t('projects:order.workTypes'));
      await saveScreenshot(`projects-${sample}-work-type-order`);
      await tapButton(page, t('back'));
      await openMenu(page, t, items.width);
      await saveScreenshot(`projects-${sample}-item-menu`);
      await tapButton(page, t('projects:itemForm.copyTitle'));
      await saveScreenshot(`projects-${sample}-item-copy`);
      await tapButton(page, t('back'));

      await tapButton(page, t('projects:projectForm.editTitle'));
      await saveScreenshot(`projects-${sample}-edit`);
      await tapButton(page, t('back'));
      await scrollToButton(page, t('exports:backup.title'));
      await saveScreenshot(`projects-${sample}-detail-end`);

      await navigateTo(page, 'ItemForm', {
        workTypeId: 'subbase',
        itemId: 'elevation',
      });
      await saveScreenshot(`projects-${sample}-item-edit`);
      await tapButton(page, t('projects:standard.tolerance'));
      await saveScreenshot(`projects-${sample}-item-keypad`);
    },
  );
}

defineScreenshots('one project', async ({page, openApp, saveScreenshot}) => {
  await openApp({skipWelcome: ''});
  await storeProject(page);
  await saveScreenshot('projects-one');
});

defineScreenshots(
  'many projects',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: ''});
    for (const name of ['A', 'B', 'C']) {
      await dispatchAction(
        page,
        projectAdded(buildProject({name: `Lot ${name}`})),
      );
    }
    await saveScreenshot('projects-many');
    await fillField(page, t('projects:list.search'), 'tunnel');
    await saveScreenshot('projects-no-match');
  },
);

defineScreenshots('recovery', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    photos: '',
    route: ['Project', {projectId: 'road'}],
  });
  await tapButton(page, t('back'));
  await page.evaluate(() => {
    window.preview.services.keyValueStorage.isFull = true;
  });
  await dispatchAction(page, projectAdded(buildProject()));
  await saveScreenshot('recovery-write-failure');

  await page.evaluate(async () => {
    const {services, store} = window.preview;
    const {fileSystem, keyValueStorage} = services;
    const [photo] = store.getState().items.elevation.photos;
    await fileSystem.copyFile(
      fileSystem.getDocumentUri(photo.fileUri),
      fileSystem.getDocumentUri('projects/road/unrecorded.jpg'),
    );
    await keyValueStorage.removeItems(await keyValueStorage.getAllKeys());
  });
  await openApp({skipWelcome: ''});
  await saveScreenshot('recovery-offer');
  await tapButton(page, t('recovery:confirm'));
  await waitForText(page, t('projects:list.continue'));
  await navigateTo(page, 'UnrecordedPhotos', {projectId: 'road'});
  await saveScreenshot('recovery-unrecorded-photos');

  await openApp({storage: 'unreadable'});
  await saveScreenshot('recovery-screen');
});

defineScreenshots(
  'unsupported store version',
  async ({page, t, openApp, saveScreenshot}) => {
    // After a failed read the app writes nothing, so it cannot overwrite ROOT_KEY.
    await openApp({storage: 'unreadable'});
    await page.evaluate(
      ({key, value}) =>
        window.preview.services.keyValueStorage.setItem(key, value),
      {key: ROOT_KEY, value: JSON.stringify({version: STORE_VERSION + 1})},
    );
    await openApp();
    await waitForText(page, t('recovery:updateTitle'));
    await saveScreenshot('recovery-update-required');
  },
);
