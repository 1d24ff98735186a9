import {act, screen} from '@testing-library/react-native';

import {setLicenseStatus} from '../../../../test/helpers/accountActions.js';
import {getButton} from '../../../../test/helpers/controls.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
  deletePhotoFile,
  readPhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';
import {deletePhotos} from '../../store/projects/deletionThunks.js';

const projectId = 'road';
const LICENSED = {actions: [setLicenseStatus('active')]};

// Points No.0, No.1 and No.2, of which the last fails.
const buildProject = () => buildProjectWithFiles({project: {id: projectId}});

function renderFirstPhoto(project, options) {
  return renderApp({
    ...project,
    ...options,
    route: ['PhotoDetail', {projectId, photoId: project.photos[0].id}],
  });
}

test("shows the blackboard's values", async () => {
  await renderFirstPhoto(await buildProject());

  expect(screen.getByLabelText('Actual (mm) 496')).toBeOnTheScreen();
});

test('shows the time on site, whatever zone the phone is in now', async () => {
  const project = await buildProject();
  project.photos[0].takenAt = '2027-01-08T23:30:00+07:00';

  await renderFirstPhoto(project);

  expect(screen.getByText('8 Jan 2027, 23:30')).toBeOnTheScreen();
});

test('names the source of the location', async () => {
  const project = await buildProject();
  Object.assign(project.photos[0], {
    latitude: 35.68,
    longitude: 139.76,
    locationAccuracy: 65,
    locationSource: 'network',
  });

  await renderFirstPhoto(project);

  expect(screen.getByText('Network ±65 m')).toBeOnTheScreen();
});

test('verifies the photo when it opens', async () => {
  const project = await buildProject();
  await alterPhotoFile(project.services, project.photos[0]);

  await renderFirstPhoto(project);

  expect(
    await screen.findByText('This photo has been altered'),
  ).toBeOnTheScreen();
});

test('shows the tamper state as unknown when the check fails', async () => {
  const project = await buildProject();
  jest
    .spyOn(project.services.crypto, 'computeSha256')
    .mockRejectedValueOnce(new Error('Digest failed'));

  await renderFirstPhoto(project);

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});

test('repairs a missing file from an untouched copy', async () => {
  const project = await buildProject();
  const {services, photos} = project;
  services.documentPicker.nextFiles = [
    {name: 'copy.jpg', content: await readPhotoFile(services, photos[0])},
  ];
  await deletePhotoFile(services, photos[0]);
  const {user} = await renderFirstPhoto(project);

  await user.press(await screen.findByRole('button', {name: 'Re-import'}));
  await user.press(await screen.findByRole('button', {name: 'Done'}));

  expect(screen.getByText('Unaltered')).toBeOnTheScreen();
});

test('offers a retake of the point whose value changed', async () => {
  const project = await buildProject();
  const [point] = project.projectData.items[0].points;
  point.actualValue = '499';
  const {navigationRef, user} = await renderFirstPhoto(project);

  await user.press(getButton('Retake'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Camera',
    params: {pointId: point.id},
  });
});

test('shows the current value under an outdated one', async () => {
  const project = await buildProject();
  project.projectData.items[0].points[0].actualValue = '499';

  await renderFirstPhoto(project);

  expect(screen.getByText('Now 499')).toBeOnTheScreen();
});

test('turns to the next photo', async () => {
  const {user} = await renderFirstPhoto(await buildProject());

  await user.press(getButton('Next photo'));

  expect(await screen.findByRole('heading', {name: 'No.1'})).toBeOnTheScreen();
});

test('shares the stored bytes under a name that says what they show', async () => {
  const project = await buildProject();
  const {services, user} = await renderFirstPhoto(project);

  await user.press(getButton('Share'));

  expect(services.sharing.sharedFiles).toMatchObject([
    {
      name: 'No.0 Subbase course Width w 2027-01-08.jpg',
      bytes: await readPhotoFile(services, project.photos[0]),
    },
  ]);
});

test("warns before deleting a point's only photo", async () => {
  const {user} = await renderFirstPhoto(await buildProject());

  await user.press(getButton('Delete photo'));

  expect(
    screen.getByText(/^1 point will have no photo left/),
  ).toBeOnTheScreen();
});

test('shows the next photo after a deletion', async () => {
  const {user} = await renderFirstPhoto(await buildProject());

  await user.press(getButton('Delete photo'));
  await user.press(getButton('Delete'));

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('closes when its photo was deleted on another screen', async () => {
  const project = await buildProject();
  const {navigationRef, store} = await renderFirstPhoto(project);
  act(() => navigationRef.navigate('About'));
  await act(() => store.dispatch(deletePhotos([project.photos[0]])));

  await act(async () => navigationRef.goBack());

  expect(navigationRef.getCurrentRoute().name).toBe('ProjectList');
});

test('marks a photo representative', async () => {
  const {user} = await renderFirstPhoto(await buildProject(), LICENSED);

  await user.press(screen.getByRole('switch', {name: 'Representative photo'}));

  expect(screen.getByRole('switch')).toBeChecked();
});
