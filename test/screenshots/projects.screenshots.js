import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {buildProject} from '../helpers/builders.js';

function getMenuButton(page, t, name) {
  return page.getByRole('button', {name: t('projects:actionsFor', {name})});
}

function getRecordName(page, tableName, id) {
  return page.evaluate(
    ([table, recordId]) =>
      window.preview.store.getState()[table][recordId].name,
    [tableName, id],
  );
}

defineScreenshots('first project', async context => {
  const {page, t, openApp, saveScreenshot} = context;
  await openApp({skipWelcome: ''});
  await saveScreenshot('projects-empty');

  await tapButton(page, t('projects:projectForm.newTitle'));
  await tapButton(page, t('projects:projectForm.create'));
  await saveScreenshot('projects-form-error');
  await page.getByLabel(t('projects:projectForm.name')).fill('Route 18');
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
  await page.getByLabel(t('projects:workTypeForm.name')).fill('Subbase');
  await tapButton(page, t('projects:saveAndContinue'));
  await saveScreenshot('projects-item-form');
  await tapButton(page, t('save'));
  await page.getByRole('radio', {name: 'm', exact: true}).tap();
  await page
    .getByRole('radio', {name: t('projects:standard.kinds.range')})
    .tap();
  await saveScreenshot('projects-item-form-errors');
});

for (const sample of ['usual', 'long']) {
  defineScreenshots(`${sample} projects`, async context => {
    const {page, t, openApp, saveScreenshot} = context;
    await openApp({sample, photos: ''});
    await saveScreenshot(`projects-${sample}-list`);
    const projectName = await getRecordName(page, 'projects', 'road');
    await getMenuButton(page, t, projectName).tap();
    await saveScreenshot(`projects-${sample}-menu`);
    await tapButton(page, t('projects:menu.deleteProject'));
    await saveScreenshot(`projects-${sample}-deletion`);
    await tapButton(page, t('cancel'));

    await tapButton(page, projectName);
    await saveScreenshot(`projects-${sample}-detail`);
    const workTypeName = await getRecordName(page, 'workTypes', 'subbase');
    await getMenuButton(page, t, workTypeName).tap();
    await saveScreenshot(`projects-${sample}-work-type-menu`);
    await tapButton(page, t('projects:order.items'));
    await saveScreenshot(`projects-${sample}-item-order`);
    await tapButton(page, t('back'));
    await page
      .getByRole('button', {name: t('projects:backup.title')})
      .scrollIntoViewIfNeeded();
    await saveScreenshot(`projects-${sample}-detail-end`);

    await navigateTo(page, 'ItemForm', {
      workTypeId: 'subbase',
      itemId: 'elevation',
    });
    await saveScreenshot(`projects-${sample}-item-edit`);
    await tapButton(page, t('projects:standard.tolerance'));
    await saveScreenshot(`projects-${sample}-item-keypad`);
  });
}

defineScreenshots('many projects', async context => {
  const {page, t, openApp, saveScreenshot} = context;
  await openApp({sample: ''});
  for (const name of ['A', 'B', 'C']) {
    await dispatchAction(page, {
      type: 'projects/projectAdded',
      payload: buildProject({name: `Lot ${name}`}),
    });
  }
  await saveScreenshot('projects-many');
  await page.getByLabel(t('projects:list.search')).fill('tunnel');
  await saveScreenshot('projects-no-match');
});

defineScreenshots('recovery', async context => {
  const {page, t, openApp, saveScreenshot} = context;
  await openApp({
    sample: '',
    photos: '',
    route: ['Project', {projectId: 'road'}],
  });
  await tapButton(page, t('back'));
  await page.evaluate(() => {
    window.preview.services.keyValueStorage.isFull = true;
  });
  await dispatchAction(page, {
    type: 'projects/projectAdded',
    payload: buildProject(),
  });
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
  await page.getByText(t('projects:list.continue')).waitFor();
  await navigateTo(page, 'UnrecordedPhotos', {projectId: 'road'});
  await saveScreenshot('recovery-unrecorded-photos');

  await openApp({storage: 'unreadable'});
  await saveScreenshot('recovery-screen');
});
