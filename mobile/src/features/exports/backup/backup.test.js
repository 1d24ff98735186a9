import {screen} from '@testing-library/react-native';

import {setLicenseStatus} from '../../../../../test/helpers/accountActions.js';
import {
  pressButtons,
  pressControls,
} from '../../../../../test/helpers/controls.js';
import {renderProject} from '../../../../../test/helpers/exportScreens.js';
import {listFileUris} from '../../../../../test/helpers/photoFiles.js';
import {renderApp} from '../../../../../test/helpers/renderApp.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  editManifest,
  editZipFiles,
  ONE_PHOTO_PER_PART,
} from '../../../../../test/helpers/transferPackages.js';

let project;
let projectId;
let app;

beforeAll(async () => {
  project = await buildPhotographedProject();
  projectId = project.projectData.project.id;
});

describe('Back up project', () => {
  const getLastBackedUpAt = () =>
    app.store.getState().projects[projectId].lastBackedUpAt;

  test('works signed out and with an expired license', async () => {
    app = await renderProject(project, {
      route: ['Project', {projectId, screen: 'Export'}],
      actions: [setLicenseStatus('expired')],
    });

    await pressControls('tab', 'Send to PC');
    await pressButtons('Back up project');
    await pressButtons('Create backup');
    await pressButtons('Share');

    expect(app.services.sharing.sharedFiles[0].name).toMatch(
      /^Road Repair backup .*\.zip$/,
    );
  });

  async function shareBackup() {
    app = await renderProject(project, {route: ['Backup', {projectId}]});
    await pressButtons('Create backup', 'Share');
  }

  test('does not set the backup date on sharing', async () => {
    await shareBackup();

    expect(getLastBackedUpAt()).toBeNull();
  });

  test('sets the backup date when the user confirms', async () => {
    await shareBackup();

    await pressButtons('I saved the backup');

    expect(getLastBackedUpAt()).not.toBeNull();
  });

  test('abbreviates the middle of a long file name', async () => {
    const longProject = await buildPhotographedProject({
      project: {id: 'long', name: '道路'.repeat(20)},
    });
    app = await renderProject(longProject, {
      route: ['Backup', {projectId: 'long'}],
    });

    await pressButtons('Create backup');

    expect(
      screen.getByText(/^(道路)+….* backup [\d-]+\.zip$/),
    ).toBeOnTheScreen();
  });

  test('keeps the zip after sharing it', async () => {
    await shareBackup();

    expect(listFileUris(app.services.fileSystem, /\.zip$/)).toHaveLength(1);
  });

  test('deletes the shared zip at the next launch', async () => {
    await shareBackup();

    screen.unmount();
    await renderApp({services: app.services});

    expect(listFileUris(app.services.fileSystem, /\.zip$/)).toEqual([]);
  });

  test('says how much space to free on a full phone', async () => {
    app = await renderProject(project, {route: ['Backup', {projectId}]});
    app.services.fileSystem.freeByteCount = 5_000_000;

    await pressButtons('Create backup');

    expect(screen.getByText(/Free 16 MB and try again/)).toBeOnTheScreen();
  });
});

describe('Restore project', () => {
  async function restoreFiles(contents) {
    app.services.documentPicker.nextFiles = contents.map((content, index) => ({
      name: `${index + 1}.zip`,
      content,
    }));
    await pressButtons('Choose backup files');
  }

  test('opens the restored project', async () => {
    const parts = await buildTransferParts(project);
    app = await renderApp({route: ['Restore']});

    await restoreFiles(parts);
    await pressButtons('Open project');

    expect(
      screen.getByRole('heading', {name: 'Road Repair'}),
    ).toBeOnTheScreen();
  });

  test('says why a file was not restored', async () => {
    app = await renderApp({route: ['Restore']});

    await restoreFiles(['not a zip']);

    expect(
      screen.getByRole('alert', {name: /This is not a Sokuten file/}),
    ).toBeOnTheScreen();
  });

  test('restores the other parts when one is damaged, and names the missing one', async () => {
    const parts = await buildTransferParts({
      ...project,
      maxPartByteCount: ONE_PHOTO_PER_PART,
    });
    app = await renderApp({route: ['Restore']});

    await restoreFiles([parts[0], parts[1].slice(0, 100), parts[2]]);

    expect(
      screen.getByText('Part 2 of 3 is still to be restored'),
    ).toBeOnTheScreen();
  });

  test('warns about a photo that was edited inside the backup', async () => {
    const [backup] = await buildTransferParts(project);
    app = await renderApp({route: ['Restore']});

    await restoreFiles([
      editZipFiles(backup, files => Object.values(files).at(-1).reverse()),
    ]);

    expect(screen.getByText('1 photo is altered')).toBeOnTheScreen();
  });

  test("lists the backup's value where the phone's differs", async () => {
    const [backup] = await buildTransferParts(project);
    app = await renderProject(project, {route: ['Restore']});

    await restoreFiles([
      editManifest(backup, ({projectData}) => {
        projectData.items[0].points[0].actualValue = '490';
      }),
    ]);

    expect(screen.getByText('Backup 490 mm')).toBeOnTheScreen();
  });
});
