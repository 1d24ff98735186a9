import {addPhotoRecord} from '../../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {updateRecoveryFiles} from '../recovery/recoveryThunks.js';
import {
  deleteItem,
  deletePoints,
  deleteProject,
  deleteWorkType,
} from './deletionThunks.js';

/** Two items with one point each, and one photo of both points. */
async function createPhotographedStation() {
  const projectData = buildProjectData({
    items: [{points: [{}]}, {points: [{}]}],
  });
  const photo = addPhotoRecord(projectData, {
    entries: projectData.items.map(item => ({item, point: item.points[0]})),
  });
  const {services, store} = await createTestStore({projectData});
  const {fileSystem} = services;
  const photoUri = fileSystem.getDocumentUri(photo.fileUri);
  await fileSystem.writeFile(photoUri, new Uint8Array(1));
  return {...projectData, fileSystem, photo, photoUri, services, store};
}

const deleteOnlyPoint = item =>
  deletePoints({itemId: item.id, pointIds: [item.points[0].id]});

test.each([
  ['point', deleteOnlyPoint],
  ['item', item => deleteItem(item.id)],
])(
  'moves a station photo when its first %s is deleted',
  async (_, createThunk) => {
    const {items, photo, store} = await createPhotographedStation();
    const [width, thickness] = items;
    const pointId = thickness.points[0].id;

    await store.dispatch(createThunk(width));

    expect(store.getState().items[thickness.id].photos).toEqual([
      {...photo, itemId: thickness.id, pointId, pointIds: [pointId]},
    ]);
  },
);

test('deletes the file of a station photo with its last point', async () => {
  const {fileSystem, items, photoUri, store} =
    await createPhotographedStation();

  await store.dispatch(deleteOnlyPoint(items[0]));
  await store.dispatch(deleteOnlyPoint(items[1]));

  expect(await fileSystem.exists(photoUri)).toBe(false);
});

test('deletes the items of a work type', async () => {
  const {store, workTypes} = await createPhotographedStation();

  await store.dispatch(deleteWorkType(workTypes[0].id));

  expect(store.getState().items).toEqual({});
});

test('deletes the photos and the recovery file of a project', async () => {
  const {fileSystem, project, store} = await createPhotographedStation();
  await store.dispatch(updateRecoveryFiles([project.id]));

  await store.dispatch(deleteProject(project.id));

  expect([...fileSystem.files.keys()]).toEqual([]);
});

test('keeps a photo without a record when its project is deleted', async () => {
  const {fileSystem, project, store} = await createPhotographedStation();
  const uri = fileSystem.getDocumentUri(`projects/${project.id}/late.jpg`);
  await fileSystem.writeFile(uri, new Uint8Array(1));

  await store.dispatch(deleteProject(project.id));

  expect([...fileSystem.files.keys()]).toEqual([uri]);
});

test('keeps the photo file when the deletion cannot be stored', async () => {
  const {fileSystem, photoUri, project, services, store} =
    await createPhotographedStation();
  services.keyValueStorage.isFull = true;

  await expect(store.dispatch(deleteProject(project.id))).rejects.toThrow();

  expect(await fileSystem.exists(photoUri)).toBe(true);
});
