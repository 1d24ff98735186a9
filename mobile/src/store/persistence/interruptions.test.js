import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {createMemoryFileSystem} from '../../../../test/fakes/createMemoryFileSystem.js';
import {createMemoryStorage} from '../../../../test/fakes/createMemoryStorage.js';
import {addPhotoRecord} from '../../../../test/helpers/addPhotoRecords.js';
import {
  buildPhoto,
  buildPoint,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {addItem, addProject, addWorkType} from '../projects/creationThunks.js';
import {
  deleteItem,
  deletePhotos,
  deletePoints,
  deleteProject,
  deleteWorkType,
} from '../projects/deletionThunks.js';
import {
  itemsReordered,
  itemUpdated,
  pointsUpserted,
} from '../projects/itemsSlice.js';
import {projectDataStored} from '../projects/projectActions.js';
import {storePhoto} from '../projects/storePhoto.js';
import {flushStore} from './flushStore.js';
import {selectIsStoreLoaded} from './storageStatusSlice.js';

const WRITE_METHOD_NAMES = {
  keyValueStorage: ['setItem', 'removeItems'],
  fileSystem: ['writeFile', 'moveFile', 'deleteFile'],
};

const points = [
  {designValue: '500', actualValue: '496'},
  {designValue: '500', actualValue: '503'},
];
const projectData = buildProjectData({
  workTypes: [{items: [{points}, {points}]}, {items: [{points}]}],
});
const {project} = projectData;
const [subbase] = projectData.workTypes;
const [width, thickness] = projectData.items;
const listEntries = index =>
  [width, thickness].map(item => ({item, point: item.points[index]}));
const stationPhoto = addPhotoRecord(projectData, {entries: listEntries(0)});
const newPhoto = buildPhoto({entries: listEntries(1), projectId: project.id});

const EDITS = {
  'adding a project': addProject({name: 'East Bank'}),
  'duplicating a work type': addWorkType(subbase, [width, thickness]),
  'adding an item': addItem(width),
  'editing an item': itemUpdated({id: width.id, changes: {name: 'Width B'}}),
  'reordering items': itemsReordered([thickness.id, width.id]),
  'importing points': pointsUpserted([
    buildPoint({itemId: width.id, label: 'No.2'}),
    buildPoint({itemId: thickness.id, label: 'No.2'}),
  ]),
  'entering a value': enterActualValue(width.points[0], '498'),
  'saving a photo': storePhoto({photo: newPhoto, bytes: new Uint8Array(1)}),
  'restoring a project': projectDataStored(
    buildProjectData({items: [{points}, {points}]}),
  ),
  'deleting a photo': deletePhotos([stationPhoto]),
  'deleting the first point of a station photo': deletePoints({
    itemId: width.id,
    pointIds: [width.points[0].id],
  }),
  'deleting the item that holds a station photo': deleteItem(width.id),
  'deleting a work type': deleteWorkType(subbase.id),
  'deleting a project': deleteProject(project.id),
};

function copyStoredData({keyValueStorage, fileSystem}) {
  return createFakeServices({
    keyValueStorage: createMemoryStorage(new Map(keyValueStorage.values)),
    fileSystem: createMemoryFileSystem({files: new Map(fileSystem.files)}),
  });
}

/** Returns a list that receives a copy of the stored data after each write. */
function recordWrites(services) {
  const copies = [];
  for (const [name, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    for (const methodName of methodNames) {
      const write = services[name][methodName];
      services[name][methodName] = async (...parameters) => {
        await write(...parameters);
        copies.push(copyStoredData(services));
      };
    }
  }
  return copies;
}

/** Runs `edit`, and starts a new process from the stored data after each of its writes. */
async function restartAfterEachWrite(edit) {
  const {services, store} = await createTestStore({projectData});
  const {fileSystem} = services;
  await fileSystem.writeFile(
    fileSystem.getDocumentUri(stationPhoto.fileUri),
    new Uint8Array(1),
  );
  const initialState = store.getState();
  const copies = recordWrites(services);

  await store.dispatch(edit);
  await store.dispatch(flushStore());

  const restarts = [];
  for (const copy of copies) {
    const restartedStore = await loadStore(copy);
    restarts.push({...copy, state: restartedStore.getState()});
  }
  return {initialState, finalState: store.getState(), restarts};
}

const listPhotos = state =>
  Object.values(state.items).flatMap(item => item.photos);

/** Each point with its actual value, and each photo. */
function listConfirmedValues(state) {
  const pointValues = Object.values(state.items)
    .flatMap(item => item.points)
    .map(point => `${point.id}=${point.actualValue}`);
  return [...pointValues, ...listPhotos(state).map(photo => photo.id)];
}

describe.each(Object.entries(EDITS))('a stop while %s', (_, edit) => {
  let run;

  beforeAll(async () => {
    run = await restartAfterEachWrite(edit);
  });

  test('leaves a store that loads', () => {
    for (const {state} of run.restarts) {
      expect(selectIsStoreLoaded(state)).toBe(true);
    }
  });

  test('keeps each confirmed value and photo exactly once', () => {
    const finalValues = listConfirmedValues(run.finalState);
    const expectedValues = listConfirmedValues(run.initialState)
      .filter(value => finalValues.includes(value))
      .sort();

    for (const {state} of run.restarts) {
      const keptValues = listConfirmedValues(state).filter(value =>
        expectedValues.includes(value),
      );
      expect(keptValues.sort()).toEqual(expectedValues);
    }
  });

  test('leaves no photo record without its file', () => {
    for (const {state, fileSystem} of run.restarts) {
      const photosWithoutFile = listPhotos(state).filter(
        photo =>
          !fileSystem.files.has(fileSystem.getDocumentUri(photo.fileUri)),
      );
      expect(photosWithoutFile).toEqual([]);
    }
  });

  test('keeps the whole edit after its last write', () => {
    const {projects, workTypes, items} = run.finalState;

    expect(run.restarts.at(-1).state).toEqual(
      expect.objectContaining({projects, workTypes, items}),
    );
  });
});
