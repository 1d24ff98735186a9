import {
  addPhotoRecord,
  addPointPhotoRecords,
} from '../../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {buildLargeProjectData} from '../../../../test/helpers/buildLargeProjectData.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {photosUpdated} from '../projects/itemsSlice.js';
import {
  selectLedgerCounts,
  selectLedgerSections,
  selectOrphanedPointCount,
} from './ledgerSelectors.js';

const projectId = 'road';

/** One photo of a station whose first item passes and whose second fails. */
function buildStationProject() {
  const projectData = buildProjectData({
    project: {id: projectId},
    items: ['496', '480'].map(actualValue => ({
      standardMin: '-10',
      points: [{designValue: '500', actualValue}],
    })),
  });
  const photo = addPhotoRecord(projectData, {
    entries: projectData.items.map(item => ({item, point: item.points[0]})),
  });
  return {projectData, photo};
}

async function loadState(projectData) {
  const {store} = await createTestStore({projectData});
  return store.getState();
}

test("lists a station photo under each item with that item's result", async () => {
  const state = await loadState(buildStationProject().projectData);

  const [{groups}] = selectLedgerSections(state, projectId);

  expect(groups).toMatchObject([
    {entries: [{difference: '-4', judgement: 'pass'}]},
    {entries: [{difference: '-20', judgement: 'fail'}]},
  ]);
});

test('judges a photo by a standard that was changed after it', async () => {
  const {projectData} = buildStationProject();
  projectData.items[0].standardMin = '-3';
  const state = await loadState(projectData);

  const [{groups}] = selectLedgerSections(state, projectId);

  expect(groups[0].entries[0].judgement).toBe('fail');
});

test('counts a station photo once', async () => {
  const state = await loadState(buildStationProject().projectData);

  expect(selectLedgerCounts(state, projectId)).toEqual({
    all: 1,
    failed: 1,
    attention: 0,
  });
});

test('counts an outdated photo as needing attention', async () => {
  const {projectData} = buildStationProject();
  projectData.items[1].points[0].actualValue = '498';

  const state = await loadState(projectData);

  expect(selectLedgerCounts(state, projectId).attention).toBe(1);
});

test.each(['attention', 'failed'])(
  'omits an outdated photo from the %s filter once it is retaken',
  async filter => {
    const {projectData} = buildStationProject();
    projectData.items[1].points[0].actualValue = '498';
    addPointPhotoRecords(projectData);

    const state = await loadState(projectData);

    expect(selectLedgerCounts(state, projectId)[filter]).toBe(0);
  },
);

test('reuses the sections of other work types after a photo changes', async () => {
  const projectData = buildLargeProjectData({
    pointCount: 200,
    project: {id: projectId},
  });
  const {store} = await createTestStore({projectData});
  const [, expectedSection] = selectLedgerSections(store.getState(), projectId);
  const [{itemId, id}] = projectData.items[0].photos;

  store.dispatch(
    photosUpdated([{itemId, id, changes: {tamperState: 'altered'}}]),
  );

  const [, section] = selectLedgerSections(store.getState(), projectId);
  expect(section).toBe(expectedSection);
});

test('counts each point that loses its only photo', async () => {
  const {projectData, photo} = buildStationProject();
  const state = await loadState(projectData);

  expect(selectOrphanedPointCount(state, projectId, [photo])).toBe(2);
});

test('does not count a point that keeps another photo', async () => {
  const {projectData, photo} = buildStationProject();
  addPointPhotoRecords(projectData);
  const state = await loadState(projectData);

  expect(selectOrphanedPointCount(state, projectId, [photo])).toBe(0);
});
