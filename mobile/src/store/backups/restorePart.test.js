import {BLACKBOARD_TEMPLATES, listPhotos} from '@sokuten/core';

import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {
  createServicesWithFiles,
  deletePhotoFile,
  listFileUris,
  makePhotoFileUnreadable,
  readPhotoFile,
  simulateLargePhotos,
} from '../../../../test/helpers/photoFiles.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  corruptStoredFile,
  editZipFiles,
} from '../../../../test/helpers/transferPackages.js';
import {customBlackboardStored} from '../customBlackboards/customBlackboardsSlice.js';
import {verifyPhotos} from '../photos/verifyPhotos.js';
import {pointsUpserted} from '../projects/itemsSlice.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {updateRecoveryFiles} from '../recovery/recoveryThunks.js';
import {createBackup} from './createBackup.js';
import {restorePart} from './restorePart.js';

const SKETCH = {
  id: 'sketch-1',
  source: 'camera',
  title: '側溝',
  workCategory: '',
  imageUri: 'sketches/sketch-1.jpg',
  widthPx: 4,
  heightPx: 3,
};
const CUSTOM_BLACKBOARD = {
  ...BLACKBOARD_TEMPLATES[0],
  id: 'custom-1',
  source: 'custom',
  name: 'Our board',
};

let project;
let projectId;
let oldPhone;

beforeEach(async () => {
  project = await buildPhotographedProject();
  const {projectData, bytesByFileUri} = project;
  projectId = projectData.project.id;
  Object.assign(projectData.items[0], {
    sketchId: SKETCH.id,
    blackboardTemplateId: CUSTOM_BLACKBOARD.id,
  });
  Object.assign(projectData, {
    sketches: [SKETCH],
    customBlackboards: [CUSTOM_BLACKBOARD],
  });
  bytesByFileUri.set(SKETCH.imageUri, new Uint8Array([1, 2, 3]));
  oldPhone = await createTestStore({
    projectData,
    services: await createServicesWithFiles(bytesByFileUri),
  });
});

async function backUpProject({store, services}, options) {
  const archives = await store.dispatch(
    createBackup({projectId, language: 'en', ...options}),
  );
  return Promise.all(
    archives.map(({uri}) => services.fileSystem.readBytes(uri)),
  );
}

async function restoreBytes({store, services: {fileSystem}}, bytes, options) {
  const uri = fileSystem.getTemporaryUri('picked.zip');
  fileSystem.files.set(uri, bytes);
  try {
    return await store.dispatch(restorePart({uri, ...options}));
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

function getProjectData({store}) {
  return selectProjectData(store.getState(), projectId);
}

async function readProject(phone) {
  const {fileSystem} = phone.services;
  const bytesByFileUri = new Map();
  for (const fileUri of project.bytesByFileUri.keys()) {
    bytesByFileUri.set(
      fileUri,
      await fileSystem.readBytes(fileSystem.getDocumentUri(fileUri)),
    );
  }
  return {projectData: getProjectData(phone), bytesByFileUri};
}

function changeFirstValue({store}, actualValue) {
  store.dispatch(
    pointsUpserted([{...project.projectData.items[0].points[0], actualValue}]),
  );
}

function expectEmptyPhone({store, services}) {
  expect(store.getState().projects).toEqual({});
  expect(listFileUris(services.fileSystem)).toEqual([]);
}

test('back up, wipe, restore gives an equal project that survives a restart', async () => {
  const [backup] = await backUpProject(oldPhone);
  const newPhone = await createTestStore();

  await restoreBytes(newPhone, backup);

  const store = await loadStore(newPhone.services);
  expect(await readProject({...newPhone, store})).toEqual(project);
});

test('restores a custom blackboard that the project does not use', async () => {
  const unusedBlackboard = {...CUSTOM_BLACKBOARD, id: 'custom-2'};
  oldPhone.store.dispatch(customBlackboardStored(unusedBlackboard));
  const [bytes] = await backUpProject(oldPhone);
  const newPhone = await createTestStore();

  await restoreBytes(newPhone, bytes);

  expect(getProjectData(newPhone).customBlackboards).toContainEqual(
    unusedBlackboard,
  );
});

test('restores parts in any order', async () => {
  simulateLargePhotos(oldPhone.services.fileSystem);
  const parts = await backUpProject(oldPhone);
  const newPhone = await createTestStore();

  for (const index of [2, 0, 1]) {
    await restoreBytes(newPhone, parts[index]);
  }

  expect(await readProject(newPhone)).toEqual(project);
});

test('adds nothing when the project is already on the phone', async () => {
  const [backup] = await backUpProject(oldPhone);

  const result = await restoreBytes(oldPhone, backup);

  expect(result).toMatchObject({addedRecordCount: 0, addedFileCount: 0});
  expect(await readProject(oldPhone)).toEqual(project);
});

test.each([
  ['a deleted', deletePhotoFile],
  ['an unreadable', makePhotoFileUnreadable],
])('repairs %s photo file', async (_, damagePhotoFile) => {
  const [backup] = await backUpProject(oldPhone);
  const [photo] = listPhotos(project.projectData);
  await damagePhotoFile(oldPhone.services, photo);
  await oldPhone.store.dispatch(verifyPhotos({photos: [photo]}));

  await restoreBytes(oldPhone, backup);

  expect(listPhotos(getProjectData(oldPhone))[0]).toMatchObject({
    isFileMissing: false,
    tamperState: 'ok',
  });
});

test('backs up the other photos when one file is unreadable', async () => {
  const [photo] = listPhotos(project.projectData);
  makePhotoFileUnreadable(oldPhone.services, photo);

  const [backup] = await backUpProject(oldPhone);

  const result = await restoreBytes(await createTestStore(), backup);
  expect(result.addedPhotoCount).toBe(2);
});

describe('a backup with an edited photo', () => {
  let editedBackup;

  beforeEach(async () => {
    const [backup] = await backUpProject(oldPhone);
    editedBackup = editZipFiles(backup, files =>
      Object.values(files).at(-1).reverse(),
    );
  });

  test('is restored with that photo marked altered', async () => {
    const newPhone = await createTestStore();

    await restoreBytes(newPhone, editedBackup);

    expect(listPhotos(getProjectData(newPhone)).at(-1).tamperState).toBe(
      'altered',
    );
  });

  test('never replaces a file that could not be read once', async () => {
    const {services, store} = oldPhone;
    const photo = listPhotos(project.projectData).at(-1);
    jest
      .spyOn(services.fileSystem, 'readBytes')
      .mockRejectedValueOnce(new Error('EIO'));
    await store.dispatch(verifyPhotos({photos: [photo]}));

    await restoreBytes(oldPhone, editedBackup);

    expect(await readPhotoFile(services, photo)).toEqual(
      project.bytesByFileUri.get(photo.fileUri),
    );
  });

  test('never replaces the intact file', async () => {
    await restoreBytes(oldPhone, editedBackup);

    expect(await readProject(oldPhone)).toEqual(project);
  });
});

test('prefers a newer recovery file to the backup when the store was lost', async () => {
  const [backup] = await backUpProject(oldPhone);
  changeFirstValue(oldPhone, '501');
  await oldPhone.store.dispatch(updateRecoveryFiles([projectId]));
  const {fileSystem} = oldPhone.services;
  const resetPhone = await createTestStore({
    services: createFakeServices({fileSystem}),
  });

  await restoreBytes(resetPhone, backup);

  expect(getProjectData(resetPhone).items[0].points[0].actualValue).toBe('501');
});

test('changes nothing when the last photo is damaged', async () => {
  const [backup] = await backUpProject(oldPhone);
  const {fileUri} = listPhotos(project.projectData).at(-1);
  const newPhone = await createTestStore();

  const restoring = restoreBytes(
    newPhone,
    corruptStoredFile(backup, project.bytesByFileUri.get(fileUri)),
  );

  await expect(restoring).rejects.toMatchObject({code: 'packageDamaged'});
  expectEmptyPhone(newPhone);
});

test.each([1, 3])(
  'changes nothing when it is canceled after photo %i of 3',
  async photoNumber => {
    const [backup] = await buildTransferParts(await buildPhotographedProject());
    const newPhone = await createTestStore();
    const controller = new AbortController();

    const restoring = restoreBytes(newPhone, backup, {
      signal: controller.signal,
      onProgress: ({completedCount}) =>
        completedCount === photoNumber && controller.abort(),
    });

    await expect(restoring).rejects.toMatchObject({code: 'canceled'});
    expectEmptyPhone(newPhone);
  },
);

test('changes nothing when the phone is nearly full', async () => {
  const [backup] = await backUpProject(oldPhone);
  const newPhone = await createTestStore();
  newPhone.services.fileSystem.freeByteCount = 1_000_000;

  const restoring = restoreBytes(newPhone, backup);

  await expect(restoring).rejects.toMatchObject({
    code: 'freeSpaceInsufficient',
  });
  expectEmptyPhone(newPhone);
});

test("refuses a package that would overwrite another project's item", async () => {
  const otherProject = await buildPhotographedProject({
    items: [{id: project.projectData.items[0].id}],
  });
  const [bytes] = await buildTransferParts(otherProject);

  await expect(restoreBytes(oldPhone, bytes)).rejects.toMatchObject({
    code: 'packageDamaged',
  });
});

test('leaves no zip behind when a backup is canceled', async () => {
  const controller = new AbortController();

  const backingUp = backUpProject(oldPhone, {
    signal: controller.signal,
    onProgress: ({stage}) => stage === 'packing' && controller.abort(),
  });

  await expect(backingUp).rejects.toMatchObject({code: 'canceled'});
  expect(listFileUris(oldPhone.services.fileSystem, /\.zip$/)).toEqual([]);
});
