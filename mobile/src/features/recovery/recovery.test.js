import {act, screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {advanceTime, renderApp} from '../../../../test/helpers/renderApp.js';
import {readRecoveryFile} from '../../store/recovery/recoveryFiles.js';
import {
  recoverProject,
  updateRecoveryFiles,
} from '../../store/recovery/recoveryThunks.js';

const projectData = buildProjectData({items: [{points: [{}]}]});
const projectId = projectData.project.id;
const [item] = projectData.items;

async function createRecoverableServices() {
  const {services} = await createTestStore({
    projectData,
    actions: [updateRecoveryFiles([projectId])],
  });
  return services;
}

async function renderAfterFailedRead() {
  const services = await createRecoverableServices();
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Failed to read storage file'));
  return renderApp({services});
}

test('asks for a restart when the first read fails', async () => {
  await renderAfterFailedRead();

  expect(screen.getByText('First, restart Sokuten')).toBeVisible();
});

test('restores the projects from the recovery screen', async () => {
  const {user} = await renderAfterFailedRead();

  await user.press(
    screen.getByRole('button', {name: 'Restore from recovery copies'}),
  );
  await user.press(screen.getByRole('button', {name: 'Restore'}));

  expect(
    await screen.findByRole('button', {name: 'Road Repair'}),
  ).toBeVisible();
});

test('offers a project that has a recovery file but no record', async () => {
  const services = await createRecoverableServices();
  services.keyValueStorage.values.clear();
  const {user} = await renderApp({services});

  await user.press(screen.getByRole('button', {name: 'Restore'}));

  expect(
    await screen.findByRole('button', {name: 'Road Repair'}),
  ).toBeVisible();
});

test('shares a photo that was saved after the recovery file', async () => {
  const services = await createRecoverableServices();
  const {fileSystem, keyValueStorage, sharing} = services;
  const uri = fileSystem.getDocumentUri(`projects/${projectId}/late.jpg`);
  await fileSystem.writeFile(uri, new Uint8Array(1));
  keyValueStorage.values.clear();
  const shareFile = jest.spyOn(sharing, 'shareFile');
  const {user} = await renderApp({
    services,
    actions: [recoverProject(projectId)],
    route: ['Project', {projectId}],
  });

  await user.press(screen.getByRole('button', {name: 'Show'}));
  await user.press(screen.getByRole('button', {name: 'Share'}));

  expect(shareFile).toHaveBeenCalledWith({uri, mimeType: 'image/jpeg'});
});

test('writes the recovery file when the app goes to the background', async () => {
  const {services} = await renderApp({projectData});

  act(() => services.device.setAppState('background'));
  await advanceTime();

  expect(await readRecoveryFile(services, projectId)).toMatchObject({
    projectData,
  });
});

test('writes the recovery file when the user leaves the project', async () => {
  const {services, user} = await renderApp({
    projectData,
    route: ['Project', {projectId}],
  });

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await readRecoveryFile(services, projectId)).toMatchObject({
    projectData,
  });
});

test('stores the value on Retry after a failed write', async () => {
  const {services, store, user} = await renderApp({projectData});
  services.keyValueStorage.isFull = true;
  act(() => store.dispatch(enterActualValue(item.points[0], '496')));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  services.keyValueStorage.isFull = false;

  await user.press(retryButton);

  const {items} = (await loadStore(services)).getState();
  expect(items[item.id].points[0].actualValue).toBe('496');
});
