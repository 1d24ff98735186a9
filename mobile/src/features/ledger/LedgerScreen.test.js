import {screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../test/helpers/builders.js';
import {buildLargeProjectData} from '../../../../test/helpers/buildLargeProjectData.js';
import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {getButton} from '../../../../test/helpers/controls.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
  deletePhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';

const projectId = 'road';

// Points No.0, No.1 and No.2, of which the last fails.
const buildProject = () => buildProjectWithFiles({project: {id: projectId}});

function renderLedger(project) {
  return renderApp({
    ...project,
    route: ['Project', {projectId, screen: 'Ledger'}],
  });
}

function getTileLabels() {
  return screen
    .getAllByRole('button', {name: /, No\.\d/})
    .map(tile => tile.props.accessibilityLabel);
}

test('leads to the Measure tab when there are no photos', async () => {
  const {navigationRef, user} = await renderLedger({
    projectData: buildProjectData({project: {id: projectId}}),
  });

  await user.press(getButton('Start measuring'));

  expect(navigationRef.getCurrentRoute().name).toBe('Measure');
});

test('lists the photos in point order with their results', async () => {
  const project = await buildProject();
  project.projectData.items[0].photos.reverse();

  await renderLedger(project);

  expect(getTileLabels()).toEqual([
    'Width w, No.0, −4, Pass',
    'Width w, No.1, +6, Pass',
    'Width w, No.2, −20, Fail',
  ]);
});

test('mounts only the first tiles of a large project', async () => {
  await renderLedger({
    projectData: buildLargeProjectData({
      pointCount: 2000,
      project: {id: projectId},
    }),
  });

  expect(getTileLabels().length).toBeLessThan(50);
});

test('filters the failed photos', async () => {
  const {user} = await renderLedger(await buildProject());

  await user.press(screen.getByRole('radio', {name: 'Failed 1'}));

  expect(getTileLabels()).toEqual(['Width w, No.2, −20, Fail']);
});

test('shows the altered and missing photos after "Check all"', async () => {
  const project = await buildProject();
  await alterPhotoFile(project.services, project.photos[0]);
  await deletePhotoFile(project.services, project.photos[1]);
  const {user} = await renderLedger(project);

  await user.press(getButton('Ledger actions'));
  await user.press(getButton('Check all'));
  await screen.findByText('2 photos are altered or missing');

  expect(getTileLabels()).toEqual([
    'Width w, No.0, −4, Pass, Altered',
    'Width w, No.1, +6, Pass, File missing',
  ]);
});

test("reports another app's JPEG as unknown", async () => {
  const {services, user} = await renderLedger(await buildProject());
  services.documentPicker.nextFiles = [
    {name: 'IMG_1.jpg', content: buildJpeg()},
  ];

  await user.press(getButton('Ledger actions'));
  await user.press(getButton('Re-import photo'));

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});

test('exports the selected photos', async () => {
  const project = await buildProject();
  const {navigationRef, user} = await renderLedger(project);

  await user.longPress(getButton(/No\.1/));
  await user.press(getButton('Export'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Transfer',
    params: {photoIds: [project.photos[1].id]},
  });
});

test('deletes only the selected photos that the filter shows', async () => {
  const {user} = await renderLedger(await buildProject());
  await user.press(getButton('Select photos'));
  await user.press(getButton('Select all of Width w'));
  await user.press(screen.getByRole('radio', {name: 'Failed 1'}));

  await user.press(getButton('Delete'));
  await screen.findByText('Delete 1 photo?');
  await user.press(getButton('Delete'));

  expect(await screen.findByRole('radio', {name: 'All 2'})).toBeOnTheScreen();
});
