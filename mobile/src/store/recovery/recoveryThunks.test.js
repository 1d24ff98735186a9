import {
  buildPhoto,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {listFileUris} from '../../../../test/helpers/photoFiles.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {flushStore} from '../persistence/flushStore.js';
import {ITEM_KEY_PREFIX, ROOT_KEY} from '../persistence/storedValues.js';
import {addWorkType} from '../projects/creationThunks.js';
import {deleteProject} from '../projects/deletionThunks.js';
import {itemUpdated} from '../projects/itemsSlice.js';
import {selectProjectItems} from '../projects/projectSelectors.js';
import {storePhoto} from '../projects/storePhoto.js';
import {rebuildStore} from './rebuildStore.js';
import {
  listUnrecordedPhotoPaths,
  recoverProject,
  updateRecoveryFiles,
} from './recoveryThunks.js';

const projectData = buildProjectData({
  items: [{points: [{actualValue: '496'}]}, {points: [{actualValue: '150'}]}],
});
const projectId = projectData.project.id;
const [width, thickness] = projectData.items;

/** The recovery file has the width 496, and the store the later 501. */
function createStoreAheadOfRecoveryFile() {
  return createTestStore({
    projectData,
    actions: [
      updateRecoveryFiles([projectId]),
      enterActualValue(width.points[0], '501'),
      flushStore(),
    ],
  });
}

function listActualValues(store, id = projectId) {
  return selectProjectItems(store.getState(), id).map(
    item => item.points[0].actualValue,
  );
}

async function recoverAfterDatabaseLoss(services) {
  services.keyValueStorage.values.clear();
  const store = await loadStore(services);
  await store.dispatch(recoverProject(projectId));
  return store;
}

test('keeps only the newest recovery file', async () => {
  const {services, store} = await createStoreAheadOfRecoveryFile();

  await store.dispatch(updateRecoveryFiles([projectId]));

  expect([...services.fileSystem.files.keys()]).toEqual([
    expect.stringMatching(/recovery-2\.json$/),
  ]);
});

test('recovers the latest values after the database is lost', async () => {
  const {services, store} = await createStoreAheadOfRecoveryFile();
  await store.dispatch(updateRecoveryFiles([projectId]));

  const recoveredStore = await recoverAfterDatabaseLoss(services);

  expect(listActualValues(recoveredStore)).toEqual(['501', '150']);
});

test('keeps the older recovery file when the disk is full', async () => {
  const {services, store} = await createStoreAheadOfRecoveryFile();
  services.fileSystem.freeByteCount = 0;
  await store.dispatch(updateRecoveryFiles([projectId]));

  const recoveredStore = await recoverAfterDatabaseLoss(services);

  expect(listActualValues(recoveredStore)).toEqual(['496', '150']);
});

test('recovers a project with a record that a backup would refuse', async () => {
  const {services, store} = await createStoreAheadOfRecoveryFile();
  store.dispatch(itemUpdated({id: width.id, changes: {name: ''}}));
  await store.dispatch(updateRecoveryFiles([projectId]));

  const recoveredStore = await recoverAfterDatabaseLoss(services);

  expect(listActualValues(recoveredStore)).toEqual(['501', '150']);
});

test('leaves no recovery file of a project that is deleted during a write', async () => {
  const {services, store} = await createStoreAheadOfRecoveryFile();
  const {moveFile} = services.fileSystem;
  services.fileSystem.moveFile = async (sourceUri, targetUri) => {
    await new Promise(resolve => setTimeout(resolve));
    await moveFile(sourceUri, targetUri);
  };

  await Promise.all([
    store.dispatch(updateRecoveryFiles([projectId])),
    store.dispatch(deleteProject(projectId)),
  ]);

  expect(listFileUris(services.fileSystem)).toEqual([]);
});

describe('rebuildStore', () => {
  /** Resolves to the store of the launch after the rebuild. */
  async function rebuildAfterDamage({services, store}, damagedKey) {
    await store.dispatch(flushStore());
    services.keyValueStorage.values.set(damagedKey, '{"truncated');
    const failedStore = await loadStore(services);
    await failedStore.dispatch(rebuildStore('Recovered measurements'));
    return loadStore(services);
  }

  /** Adds a work type that the recovery file lacks, and returns its item. */
  function addMeasuredDitch(store) {
    const {items} = store.dispatch(
      addWorkType({projectId, name: 'Ditch'}, [width]),
    );
    store.dispatch(enterActualValue(items[0].points[0], '300'));
    return items[0];
  }

  async function photographFirstPoint(store, item) {
    const entries = [{item, point: item.points[0]}];
    const photo = buildPhoto({entries, projectId});
    await store.dispatch(storePhoto({photo, bytes: new Uint8Array(1)}));
    return photo;
  }

  test.each([
    ['the root value', ROOT_KEY],
    ['another item', ITEM_KEY_PREFIX + thickness.id],
  ])('keeps a newer readable value when %s is damaged', async (_, key) => {
    const phone = await createStoreAheadOfRecoveryFile();

    const store = await rebuildAfterDamage(phone, key);

    expect(listActualValues(store)).toEqual(['501', '150']);
  });

  test('offers the newer photos of a damaged item', async () => {
    const phone = await createStoreAheadOfRecoveryFile();
    const photo = await photographFirstPoint(phone.store, width);

    const store = await rebuildAfterDamage(phone, ITEM_KEY_PREFIX + width.id);

    expect(await store.dispatch(listUnrecordedPhotoPaths(projectId))).toEqual([
      photo.fileUri,
    ]);
  });

  test('returns a photographed work type that the recovery file lacks to its project', async () => {
    const phone = await createStoreAheadOfRecoveryFile();
    await photographFirstPoint(phone.store, addMeasuredDitch(phone.store));

    const store = await rebuildAfterDamage(phone, ROOT_KEY);

    expect(listActualValues(store)).toEqual(['501', '150', '300']);
  });

  test('puts values whose project is unknown in a new project', async () => {
    const phone = await createStoreAheadOfRecoveryFile();
    addMeasuredDitch(phone.store);

    const store = await rebuildAfterDamage(phone, ROOT_KEY);

    const newProject = Object.values(store.getState().projects).find(
      project => project.name === 'Recovered measurements',
    );
    expect(listActualValues(store, newProject.id)).toEqual(['300']);
  });
});
