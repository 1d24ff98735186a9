import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {buildCustomTemplate} from '../../../../test/helpers/blackboards.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {createBackup} from '../backups/createBackup.js';
import {restorePart} from '../backups/restorePart.js';
import {projectDataStored} from '../projects/projectActions.js';
import {
  recoverProject,
  updateRecoveryFiles,
} from '../recovery/recoveryThunks.js';
import {
  customBlackboardStored,
  selectBlackboardUsageCount,
  selectCustomBlackboard,
  selectCustomBlackboards,
} from './customBlackboardsSlice.js';

const PROJECT_ID = 'road';
const EDITS = {
  boardColor: 'black',
  textColor: '#FFFFFF',
  sketchBox: {width: 120},
  fields: {actualValue: {x: 20, fontSize: 30, color: '#FF9F43', align: 'left'}},
};
const usedTemplate = buildCustomTemplate({id: 'used'});
const unusedTemplate = buildCustomTemplate({
  id: 'unused',
  sourceId: 'station-sketch-8',
});
const projectData = {
  ...buildProjectData({
    project: {id: PROJECT_ID},
    items: [
      {
        id: 'width',
        blackboardTemplateId: usedTemplate.id,
        blackboardEdits: EDITS,
      },
    ],
  }),
  customBlackboards: [usedTemplate, unusedTemplate],
};

function restartApp({services}) {
  return loadStore(services);
}

async function restoreBackupOnNewPhone(phone) {
  const [archive] = await phone.store.dispatch(
    createBackup({projectId: PROJECT_ID, language: 'en'}),
  );
  const {store, services} = await createTestStore();
  const uri = services.fileSystem.getTemporaryUri('backup.zip');
  services.fileSystem.files.set(
    uri,
    await phone.services.fileSystem.readBytes(archive.uri),
  );
  await store.dispatch(restorePart({uri}));
  return store;
}

async function recoverIntoEmptyStore(phone) {
  await phone.store.dispatch(updateRecoveryFiles([PROJECT_ID]));
  const store = await loadStore({
    ...createFakeServices(),
    fileSystem: phone.services.fileSystem,
  });
  await store.dispatch(recoverProject(PROJECT_ID));
  return store;
}

describe.each([
  ['a restart', restartApp],
  ['a restored backup', restoreBackupOnNewPhone],
  ['the recovery file', recoverIntoEmptyStore],
])('%s', (_, reloadStore) => {
  let state;

  beforeAll(async () => {
    const store = await reloadStore(await createTestStore({projectData}));
    state = store.getState();
  });

  test('keeps used and unused custom blackboards', () => {
    expect(selectCustomBlackboards(state)).toEqual([
      unusedTemplate,
      usedTemplate,
    ]);
  });

  test('keeps the edits of an item', () => {
    expect(state.items.width.blackboardEdits).toEqual(EDITS);
  });
});

test('keeps the stored board when an older version is restored', async () => {
  const {store} = await createTestStore({
    actions: [customBlackboardStored({...usedTemplate, name: 'Renamed'})],
  });

  store.dispatch(projectDataStored(projectData));

  expect(selectCustomBlackboard(store.getState(), usedTemplate.id).name).toBe(
    'Renamed',
  );
});

test('counts the items and work types that use a board in all projects', async () => {
  const otherProjectData = buildProjectData({
    workTypes: [{blackboardTemplateId: usedTemplate.id}],
  });
  const {store} = await createTestStore({
    projectData,
    actions: [projectDataStored(otherProjectData)],
  });

  expect(selectBlackboardUsageCount(store.getState(), usedTemplate.id)).toBe(2);
});
