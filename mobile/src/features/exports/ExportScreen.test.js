import {decodeUtf8, listPhotos} from '@sokuten/core';
import {screen} from '@testing-library/react-native';

import {
  setLicenseStatus,
  signInAs,
} from '../../../../test/helpers/accountActions.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {renderProject} from '../../../../test/helpers/exportScreens.js';
import {simulateLargePhotos} from '../../../../test/helpers/photoFiles.js';
import {advanceTime} from '../../../../test/helpers/renderApp.js';
import {buildPhotographedProject} from '../../../../test/helpers/transferPackages.js';
import {exportJobStarted} from '../../store/exportJobs/exportJobsSlice.js';
import {projectDataStored} from '../../store/projects/projectActions.js';

const POINT = {designValue: '500', actualValue: '496'};

let project;
let projectId;
let app;

beforeAll(async () => {
  project = await buildPhotographedProject({
    items: [
      {name: 'Width w', points: [POINT, POINT]},
      {name: 'Thickness t', points: [POINT]},
    ],
  });
  projectId = project.projectData.project.id;
});

async function renderExportTab(tabName, actions) {
  const route = ['Project', {projectId, screen: 'Export'}];
  app = await renderProject(project, {route, actions});
  await pressControls('tab', tabName);
}

async function startFirstUpload() {
  await pressButtons('Upload to Sokuten Office');
  await pressButtons('Upload');
}

describe('CSV', () => {
  test('counts the rows of the chosen items', async () => {
    await renderExportTab('CSV');

    await pressButtons('Clear Subbase course');

    expect(screen.getByText('0 rows')).toBeOnTheScreen();
  });

  test('cannot export without an item', async () => {
    await renderExportTab('CSV');

    await pressControls('checkbox', 'Whole project');

    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
  });

  test('shares only the chosen items', async () => {
    await renderExportTab('CSV');

    await pressControls('checkbox', 'Width w');
    await pressButtons('Export CSV');

    const [{bytes}] = app.services.sharing.sharedFiles;
    const [, ...dataRows] = decodeUtf8(bytes).trim().split('\r\n');
    expect(dataRows).toEqual([expect.stringContaining('Thickness t')]);
  });

  test('changes to another project', async () => {
    const emptyProject = buildProjectData({project: {name: 'Drainage'}});
    await renderExportTab('CSV', [projectDataStored(emptyProject)]);

    await pressButtons('Change project');
    await pressControls('radio', 'Drainage');

    expect(
      screen.getByRole('heading', {name: 'Nothing to export yet'}),
    ).toBeOnTheScreen();
  });
});

describe('Send to PC', () => {
  test('is locked without a license', async () => {
    await renderExportTab('Send to PC');

    expect(screen.getByRole('button', {name: 'Enter key'})).toBeOnTheScreen();
  });

  test('asks a signed-out user to sign in before an upload', async () => {
    await renderExportTab('Send to PC', [setLicenseStatus('active')]);

    await pressControls('radio', 'Sokuten Office');
    await pressButtons('Sign in to upload');

    expect(app.navigationRef.getCurrentRoute().name).toBe('Welcome');
  });

  test('says who can see the transfer before the first upload', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);

    await pressButtons('Upload to Sokuten Office');

    expect(
      screen.getByText(/every account that holds your license key/),
    ).toBeOnTheScreen();
  });

  test('uploads nothing when that notice is declined', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);

    await pressButtons('Upload to Sokuten Office', 'Cancel');

    expect(app.services.api.uploads).toHaveLength(0);
  });

  test('offers the upload once the phone’s key is linked', async () => {
    await renderExportTab('Send to PC', [
      setLicenseStatus('active'),
      signInAs('unlicensed'),
    ]);

    await pressButtons('Link the key to your account', 'Link key');

    expect(
      screen.getByRole('button', {name: 'Upload to Sokuten Office'}),
    ).toBeOnTheScreen();
  });

  test('does not repeat that notice', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    await startFirstUpload();
    await pressButtons('Done');

    await pressButtons('Upload to Sokuten Office');

    expect(app.services.api.uploads).toHaveLength(2);
  });

  test('shows the upload stage before the first byte is sent', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.delayMs = 5_000;

    await startFirstUpload();

    expect(screen.getByRole('heading', {name: 'Uploading…'})).toBeOnTheScreen();
  });

  test('keeps the screen on during an upload', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.delayMs = 5_000;

    await startFirstUpload();

    expect(app.services.keepAwake.activeTags.size).toBe(1);
  });

  test('stops an upload on Cancel', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.delayMs = 5_000;
    await startFirstUpload();

    await pressButtons('Cancel');
    await advanceTime(5_000);

    expect(app.services.api.uploads).toHaveLength(0);
  });

  test('offers Retry when an upload makes no progress for 10 seconds', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.delayMs = 60_000;
    await startFirstUpload();

    await advanceTime(10_000);

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('offers to sign in again when the session ends during an upload', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.failure = 'unauthorized';

    await startFirstUpload();

    expect(
      screen.getByRole('button', {name: 'Sign in to upload'}),
    ).toBeOnTheScreen();
  });

  test('warns about a photo that the check before the export finds altered', async () => {
    const [photo] = listPhotos(project.projectData);
    app = await renderProject(project, {
      route: ['Transfer', {projectId, photoIds: [photo.id]}],
      actions: [setLicenseStatus('active')],
    });
    const {fileSystem} = app.services;
    await fileSystem.writeFile(
      fileSystem.getDocumentUri(photo.fileUri),
      'edited',
    );

    await pressButtons('Create zip file');

    expect(screen.getByText('1 photo is altered')).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('retries a failed upload as the same job', async () => {
    await renderExportTab('Send to PC', [signInAs('engineer')]);
    app.services.api.failure = 'offline';
    await startFirstUpload();
    await pressControls('tab', 'History');
    app.services.api.failure = null;

    await pressButtons('Retry Sokuten Office');
    await pressButtons('Done');

    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(screen.queryByText('Failed')).toBeNull();
  });

  test.each([
    [3, 'Done'],
    [2, 'Failed'],
  ])(
    'lists a transfer with %i of 3 parts shared as %s',
    async (sharedCount, expectedStatus) => {
      await renderExportTab('Send to PC', [setLicenseStatus('active')]);
      simulateLargePhotos(app.services.fileSystem);
      await pressButtons('Create zip file');

      for (let partNumber = 1; partNumber <= sharedCount; partNumber += 1) {
        await pressButtons(`Share part ${partNumber} of 3`);
      }
      await pressButtons('Close');
      await pressControls('tab', 'History');

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  test('marks a job that was running when the app stopped as failed', async () => {
    const job = {
      id: 'job',
      projectId,
      kind: 'csv',
      rowCount: 3,
      createdAt: '2027-01-08T00:00:00.000Z',
    };

    await renderExportTab('History', [exportJobStarted(job)]);

    expect(
      screen.getByText('The export stopped before it was finished.'),
    ).toBeOnTheScreen();
  });
});
