import {projectDataSchema} from '@sokuten/core';

import {addPointPhotoRecords} from '../../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {addItem, addProject, addWorkType} from './creationThunks.js';
import {deleteItem} from './deletionThunks.js';
import {selectItems, selectProjectData} from './projectSelectors.js';

test('creates records that a recovery file or a backup can hold', async () => {
  const {store} = await createTestStore();

  const {id: projectId} = store.dispatch(addProject({name: 'Road Repair'}));
  store.dispatch(
    addWorkType({projectId, name: 'Subbase'}, [{name: 'Width', unit: 'mm'}]),
  );

  const projectData = selectProjectData(store.getState(), projectId);
  expect(projectDataSchema.parse(projectData)).toEqual(projectData);
});

test('duplicates a work type without actual values or photos', async () => {
  const projectData = buildProjectData({
    items: [{points: [{designValue: '500', actualValue: '496'}]}],
  });
  addPointPhotoRecords(projectData);
  const {store} = await createTestStore({projectData});

  const {items} = store.dispatch(
    addWorkType(projectData.workTypes[0], projectData.items),
  );

  expect(items).toMatchObject([
    {
      points: [{label: 'No.0', designValue: '500', actualValue: null}],
      photos: [],
    },
  ]);
});

test('adds an item last after earlier items were deleted', async () => {
  const projectData = buildProjectData({items: [{}, {}, {name: 'Third'}]});
  const [first, second] = projectData.items;
  const {workTypeId} = first;
  const {store} = await createTestStore({
    projectData,
    actions: [deleteItem(first.id), deleteItem(second.id)],
  });

  store.dispatch(addItem({workTypeId, name: 'Fourth', unit: 'mm'}));

  const items = selectItems(store.getState(), workTypeId);
  expect(items.map(item => item.name)).toEqual(['Third', 'Fourth']);
});
