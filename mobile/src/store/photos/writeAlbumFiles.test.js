import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  buildProjectWithFiles,
  deletePhotoFile,
  writePhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {PHOTOS_PER_ALBUM_FILE, writeAlbumFiles} from './writeAlbumFiles.js';

async function setUpAlbum(photoCount) {
  const project = await buildProjectWithFiles({
    items: [{points: Array(photoCount).fill({})}],
  });
  const {store} = await createTestStore(project);
  const workTypeId = project.projectData.workTypes[0].id;
  const writeAlbum = options =>
    store.dispatch(
      writeAlbumFiles({
        workTypeId,
        title: 'Photo album',
        language: 'en',
        ...options,
      }),
    );
  return {...project, writeAlbum};
}

function countImages({html}) {
  return html.split(';base64,').length - 1;
}

test('starts another file after the stated number of photos', async () => {
  const {services, writeAlbum} = await setUpAlbum(PHOTOS_PER_ALBUM_FILE + 1);

  await writeAlbum();

  expect(services.printer.jobs.map(countImages)).toEqual([
    PHOTOS_PER_ALBUM_FILE,
    1,
  ]);
});

test('prints reduced copies', async () => {
  const {services, writeAlbum} = await setUpAlbum(1);

  await writeAlbum();

  expect(services.imageProcessor.requests).toMatchObject([{maxSidePx: 900}]);
});

test.each([
  ['missing', deletePhotoFile],
  ['undecodable', (services, photo) => writePhotoFile(services, photo, 'text')],
])(
  'prints the other photos when one file is %s',
  async (_, damagePhotoFile) => {
    const {photos, services, writeAlbum} = await setUpAlbum(3);
    await damagePhotoFile(services, photos[0]);

    await writeAlbum();

    expect(services.printer.jobs.map(countImages)).toEqual([2]);
  },
);

test('leaves no file behind when it is canceled', async () => {
  const {photos, services, writeAlbum} = await setUpAlbum(1);
  const controller = new AbortController();
  const onProgress = ({stage}) => stage === 'printing' && controller.abort();

  const writing = writeAlbum({signal: controller.signal, onProgress});

  await expect(writing).rejects.toMatchObject({code: 'canceled'});
  expect(services.fileSystem.files.size).toBe(photos.length);
});
