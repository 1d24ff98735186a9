import {screen} from '@testing-library/react-native';
import {unzipSync} from 'fflate';

import {setLicenseStatus} from '../../../../test/helpers/accountActions.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
} from '../../../../test/helpers/photoFiles.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';

const findButton = name => screen.findByRole('button', {name});

function renderDelivery(project, licenseStatus = 'active') {
  return renderApp({
    ...project,
    actions: [setLicenseStatus(licenseStatus)],
    route: ['Delivery', {projectId: project.projectData.project.id}],
  });
}

async function openReplacementSheet() {
  const project = await buildProjectWithFiles();
  project.photos[0].blackboardSnapshot.workTypeName = '髙欄工';
  const {user} = await renderDelivery(project);
  await user.press(await findButton('Replace 髙'));
  return {user};
}

test('is locked after the license expires', async () => {
  await renderDelivery(await buildProjectWithFiles(), 'expired');

  expect(await findButton('Enter key')).toBeOnTheScreen();
});

test('leads to the Measure tab when there is nothing to deliver', async () => {
  const {navigationRef, user} = await renderDelivery(
    await buildProjectWithFiles({items: []}),
  );

  await user.press(await findButton('Start measuring'));

  expect(navigationRef.getCurrentRoute().name).toBe('Measure');
});
test('passes a project of unaltered CALS photos', async () => {
  await renderDelivery(await buildProjectWithFiles());

  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
});

test('leaves a photo that it finds altered out of the shared package', async () => {
  const project = await buildProjectWithFiles();
  await alterPhotoFile(project.services, project.photos[0]);
  const {services, user} = await renderDelivery(project);

  await user.press(await findButton('Export 2 photos'));
  await user.press(await findButton(/^Share Road Repair PHOTO/));

  const names = Object.keys(unzipSync(services.sharing.sharedFiles[0].bytes));
  expect(names.filter(name => name.startsWith('PHOTO/PIC/'))).toHaveLength(2);
});

test('delivers a Standard-size photo once the user accepts it', async () => {
  const project = await buildProjectWithFiles();
  project.photos[0].mode = 'standard';
  const {user} = await renderDelivery(project);
  await findButton('Export 2 photos');

  await user.press(
    screen.getByRole('switch', {name: 'Standard size: Deliver anyway'}),
  );

  expect(await findButton('Export 3 photos')).toBeEnabled();
});

test('counts an accepted photo as left out while it has another problem', async () => {
  const project = await buildProjectWithFiles();
  project.photos[0].mode = 'standard';
  await alterPhotoFile(project.services, project.photos[0]);
  const {user} = await renderDelivery(project);

  await user.press(await screen.findByRole('switch'));

  expect(screen.getAllByText('1 left out')).toHaveLength(2);
});

test('lists the rest of a long problem on request', async () => {
  const project = await buildProjectWithFiles({
    items: [{points: Array(4).fill({})}],
  });
  project.photos.forEach(photo => Object.assign(photo, {mode: 'standard'}));
  const {user} = await renderDelivery(project);

  await user.press(await findButton('Show all 4'));

  expect(await findButton('Retake: No.3 · Width w')).toBeOnTheScreen();
});

test('delivers a photo once its forbidden character is replaced', async () => {
  const {user} = await openReplacementSheet();

  await user.press(await findButton('Save'));

  expect(await findButton('Export 3 photos')).toBeEnabled();
});

test('lists a replacement that is in use', async () => {
  const {user} = await openReplacementSheet();

  await user.press(await findButton('Save'));

  expect(await findButton('髙 is written as 高')).toBeOnTheScreen();
});

test('refuses a replacement that is forbidden too', async () => {
  const {user} = await openReplacementSheet();

  await user.paste(screen.getByLabelText('Write it as'), '﨑');
  await user.press(await findButton('Save'));

  expect(
    await screen.findByText(/^This is not allowed either/),
  ).toBeOnTheScreen();
});
