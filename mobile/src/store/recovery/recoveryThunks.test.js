import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {flushStore} from '../persistence/flushStore.js';
import {ITEM_KEY_PREFIX, ROOT_KEY} from '../persistence/storedValues.js';
import {selectProjectItems} from '../projects/projectSelectors.js';
import {
  rebuildStore,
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

function listActualValues(store) {
  return selectProjectItems(store.getState(), projectId).map(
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

test.each([
  ['the root value', ROOT_KEY],
  ['another item', ITEM_KEY_PREFIX + thickness.id],
])('keeps a newer readable value when %s is damaged', async (_, key) => {
  const {services} = await createStoreAheadOfRecoveryFile();
  services.keyValueStorage.values.set(key, '{"truncated');
  const failedStore = await loadStore(services);

  await failedStore.dispatch(rebuildStore());

  expect(listActualValues(await loadStore(services))).toEqual(['501', '150']);
});
