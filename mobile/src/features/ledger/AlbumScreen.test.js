import {screen} from '@testing-library/react-native';

import {setLicenseStatus} from '../../../../test/helpers/accountActions.js';
import {getButton} from '../../../../test/helpers/controls.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
} from '../../../../test/helpers/photoFiles.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';

const projectId = 'road';
const LICENSED = {actions: [setLicenseStatus('active')]};

// Points No.0, No.1 and No.2, of which the last fails.
const buildProject = () => buildProjectWithFiles({project: {id: projectId}});

const route = ['Album', {projectId}];

test('is locked without a license', async () => {
  await renderApp({...(await buildProject()), route});

  expect(getButton('Enter key')).toBeOnTheScreen();
});

test("shares the work type's PDF", async () => {
  const {services, user} = await renderApp({
    ...(await buildProject()),
    ...LICENSED,
    route,
  });

  await user.press(getButton('Create PDF'));
  await user.press(
    await screen.findByRole('button', {name: /^Share Subbase course/}),
  );

  expect(services.sharing.sharedFiles).toMatchObject([
    {mimeType: 'application/pdf'},
  ]);
});

test('warns of an altered photo in the finished album', async () => {
  const project = await buildProject();
  await alterPhotoFile(project.services, project.photos[0]);
  const {user} = await renderApp({...project, ...LICENSED, route});

  await user.press(getButton('Create PDF'));

  expect(
    await screen.findByText('1 photo is printed with a warning'),
  ).toBeOnTheScreen();
});

test('offers Retry when the phone is full', async () => {
  const {services, user} = await renderApp({
    ...(await buildProject()),
    ...LICENSED,
    route,
  });
  services.fileSystem.freeByteCount = 0;

  await user.press(getButton('Create PDF'));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
