import {AppError, listPhotos, readTransferPart} from '@sokuten/core';

import {signInAs} from '../../../../test/helpers/accountActions.js';
import {buildCustomTemplate} from '../../../../test/helpers/blackboards.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {
  createServicesWithFiles,
  listFileUris,
  simulateLargePhotos,
} from '../../../../test/helpers/photoFiles.js';
import {
  buildPhotographedProject,
  createBytesReader,
} from '../../../../test/helpers/transferPackages.js';
import {customBlackboardStored} from '../customBlackboards/customBlackboardsSlice.js';
import {flushStore} from '../persistence/flushStore.js';
import {deleteProject} from '../projects/deletionThunks.js';
import {photosDeleted, pointsUpserted} from '../projects/itemsSlice.js';
import {exportJobStarted, selectExportJobs} from './exportJobsSlice.js';
import {retryExport, startExport} from './exportThunks.js';

const OPTIONS = {language: 'en'};

let projectData;
let projectId;
let services;
let store;

beforeEach(async () => {
  const project = await buildPhotographedProject();
  projectData = project.projectData;
  projectId = projectData.project.id;
  services = await createServicesWithFiles(project.bytesByFileUri);
  simulateLargePhotos(services.fileSystem);
  ({store} = await createTestStore({
    projectData,
    services,
    actions: [signInAs('engineer')],
  }));
});

function startUpload(fields) {
  return store.dispatch(
    startExport(
      {projectId, kind: 'pc_transfer', destination: 'office', ...fields},
      OPTIONS,
    ),
  );
}

function listJobs() {
  return selectExportJobs(store.getState(), projectId);
}

function retryLatestJob() {
  return store.dispatch(retryExport(listJobs()[0], OPTIONS));
}

/** Runs an upload that loses its connection after `sentPartCount` parts. */
async function runFailingUpload({sentPartCount, ...fields}) {
  const {exports, uploads} = services.api;
  const {upload} = exports;
  exports.upload = request =>
    uploads.length < sentPartCount
      ? upload(request)
      : Promise.reject(new AppError('offline', 'No connection'));
  await expect(startUpload(fields)).rejects.toMatchObject({code: 'offline'});
  exports.upload = upload;
}

async function readUploadedManifests() {
  const parts = await Promise.all(
    services.api.uploads.map(createBytesReader).map(readTransferPart),
  );
  return parts.map(part => part.manifest);
}

async function listUploadedPartNumbers() {
  return (await readUploadedManifests()).map(manifest => manifest.partNumber);
}

test('records an upload of every part as one finished job', async () => {
  await startUpload();

  expect(await listUploadedPartNumbers()).toEqual([1, 2, 3]);
  expect(listJobs()).toMatchObject([
    {kind: 'pc_transfer', status: 'done', rowCount: 3, photoCount: 3},
  ]);
});

test('uploads no custom blackboard that the project does not use', async () => {
  store.dispatch(customBlackboardStored(buildCustomTemplate()));

  await startUpload();

  const [manifest] = await readUploadedManifests();
  expect(manifest.projectData.customBlackboards).toEqual([]);
});

test('reports the stages of an upload in order', async () => {
  const stages = new Set();
  const request = {projectId, kind: 'pc_transfer', destination: 'office'};

  await store.dispatch(
    startExport(request, {
      ...OPTIONS,
      onProgress: ({stage}) => stages.add(stage),
    }),
  );

  expect([...stages]).toEqual([
    'verifying',
    'packing',
    'uploading',
    'confirming',
  ]);
});

test('deletes each part from the phone once it has been sent or has failed', async () => {
  await runFailingUpload({sentPartCount: 2});

  expect(listFileUris(services.fileSystem, /\.zip$/)).toEqual([]);
});

test('resumes after the last confirmed part, also after a restart', async () => {
  await runFailingUpload({sentPartCount: 2});
  await store.dispatch(flushStore());
  store = await loadStore(services);

  await retryLatestJob();

  expect(await listUploadedPartNumbers()).toEqual([1, 2, 3]);
});

test('sends every part again when a value changed before the retry', async () => {
  await runFailingUpload({sentPartCount: 1});
  store.dispatch(
    pointsUpserted([{...projectData.items[0].points[0], actualValue: '501'}]),
  );

  await retryLatestJob();

  expect(await listUploadedPartNumbers()).toEqual([1, 1, 2, 3]);
});

test('treats starting the failed export again as a retry', async () => {
  await runFailingUpload({sentPartCount: 1});

  await startUpload();

  expect(listJobs()).toMatchObject([{status: 'done'}]);
});

test('starts from the first part when the server no longer has the earlier ones', async () => {
  services.api.exports.upload = async () => ({
    id: 'transfer',
    status: 'pending',
  });

  await expect(startUpload()).rejects.toMatchObject({
    code: 'transferIncomplete',
  });

  expect(listJobs()).toMatchObject([{status: 'failed', sentPartCount: 0}]);
});

test('retries with only the photos that were selected', async () => {
  const [, photo] = listPhotos(projectData);
  await runFailingUpload({sentPartCount: 0, selectedIds: [photo.id]});

  await retryLatestJob();

  const manifests = await readUploadedManifests();
  expect(
    manifests.flatMap(manifest => listPhotos(manifest.projectData)),
  ).toEqual([photo]);
});

test('refuses a retry whose selected photos have all been deleted', async () => {
  const [photo] = listPhotos(projectData);
  await runFailingUpload({sentPartCount: 0, selectedIds: [photo.id]});
  store.dispatch(photosDeleted([photo]));

  await expect(retryLatestJob()).rejects.toMatchObject({
    code: 'exportSelectionDeleted',
  });
});

test('refuses a transfer through the share sheet without a license', async () => {
  ({store} = await createTestStore({projectData}));

  await expect(startUpload({destination: 'share'})).rejects.toMatchObject({
    code: 'licenseRequired',
  });
});

test('needs free space for only one part of an upload', async () => {
  services.fileSystem.freeByteCount = 300_000_000;

  await startUpload();

  expect(listJobs()).toMatchObject([{status: 'done'}]);
});

test('drops the oldest job beyond 200', () => {
  for (let index = 0; index <= 200; index += 1) {
    store.dispatch(exportJobStarted({id: `job-${index}`, projectId}));
  }

  expect(listJobs().at(-1).id).toBe('job-1');
});

test("deletes a project's jobs with it", async () => {
  await startUpload();

  await store.dispatch(deleteProject(projectId));

  expect(store.getState().exportJobs).toEqual({});
});
