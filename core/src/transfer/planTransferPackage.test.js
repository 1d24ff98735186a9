import {strFromU8, unzipSync} from 'fflate';

import {buildPhoto, buildProjectData} from '../../../test/helpers/builders.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  ONE_PHOTO_PER_PART,
} from '../../../test/helpers/transferPackages.js';
import {listPhotos} from '../project/index.js';
import {planTransferPackage} from './planTransferPackage.js';

/** One point with `photoCount` photos, all taken in the same second. */
function buildProjectWithPhotos({photoCount, byteCount = 10}) {
  const projectData = buildProjectData({
    workTypes: [
      {name: '舗装工', items: [{name: '幅', points: [{label: 'No.3 L/R'}]}]},
    ],
  });
  const [item] = projectData.items;
  item.photos = Array.from({length: photoCount}, () =>
    buildPhoto({
      entries: [{item, point: item.points[0]}],
      projectId: projectData.project.id,
    }),
  );
  const bytes = new Uint8Array(byteCount);
  const bytesByFileUri = new Map(
    item.photos.map(photo => [photo.fileUri, bytes]),
  );
  return {projectData, bytesByFileUri};
}

function listPhotoEntryNames(zipBytes) {
  return Object.keys(unzipSync(zipBytes)).filter(name =>
    name.startsWith('photos/'),
  );
}

function readManifest(zipBytes) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)['project.json']));
}

test('gives two photos of one second distinct names that Windows accepts', async () => {
  const project = buildProjectWithPhotos({photoCount: 2});

  const [zipBytes] = await buildTransferParts(project);

  expect(listPhotoEntryNames(zipBytes)).toEqual([
    'photos/01 舗装工/01 幅/No.3 L_R 20270108-083000.jpg',
    'photos/01 舗装工/01 幅/No.3 L_R 20270108-083000 (2).jpg',
  ]);
});

test('separates names that differ only in case once sanitized', async () => {
  const project = await buildPhotographedProject({
    items: [{name: 'W', points: [{label: 'a/b'}, {label: 'A:B'}]}],
  });

  const [zipBytes] = await buildTransferParts(project);

  expect(listPhotoEntryNames(zipBytes)[1]).toMatch(/A_B [\d-]+ \(2\)\.jpg$/);
});

test('copies the bytes of each photo unchanged', async () => {
  const project = await buildPhotographedProject();

  const [zipBytes] = await buildTransferParts(project);

  const files = unzipSync(zipBytes);
  expect(listPhotoEntryNames(zipBytes).map(name => files[name])).toEqual([
    ...project.bytesByFileUri.values(),
  ]);
});

test('keeps each written part within maxPartByteCount', async () => {
  const project = buildProjectWithPhotos({photoCount: 30, byteCount: 70_000});

  const parts = await buildTransferParts({
    ...project,
    maxPartByteCount: 500_000,
  });

  expect(Math.max(...parts.map(part => part.length))).toBeLessThan(500_000);
});

test('plans three parts for 2,000 photos of 700 KB', () => {
  const {projectData} = buildProjectWithPhotos({photoCount: 2000});
  const byteCountsByFileUri = new Map(
    listPhotos(projectData).map(photo => [photo.fileUri, 700_000]),
  );

  const parts = planTransferPackage({
    projectData,
    byteCountsByFileUri,
    language: 'en',
  });

  expect(parts).toHaveLength(3);
});

test('puts each photo record in exactly one part', async () => {
  const project = await buildPhotographedProject();

  const parts = await buildTransferParts({
    ...project,
    maxPartByteCount: ONE_PHOTO_PER_PART,
  });

  expect(
    parts.flatMap(part => listPhotos(readManifest(part).projectData)),
  ).toEqual(listPhotos(project.projectData));
});

test('repeats the values, the CSV and the sketches in the last part', async () => {
  const project = await buildPhotographedProject();
  project.projectData.sketches.push({id: 'a', imageUri: 'sketches/a.jpg'});
  project.bytesByFileUri.set('sketches/a.jpg', new Uint8Array([1]));

  const parts = await buildTransferParts({
    ...project,
    maxPartByteCount: ONE_PHOTO_PER_PART,
  });

  expect(Object.keys(unzipSync(parts[2])).slice(0, 3)).toEqual([
    'project.json',
    'measurements.csv',
    'sketches/a.jpg',
  ]);
});

test('keeps the record of a photo whose file is absent', async () => {
  const {projectData} = buildProjectWithPhotos({photoCount: 1});

  const [zipBytes] = await buildTransferParts({projectData});

  expect(listPhotos(readManifest(zipBytes).projectData)).toEqual([
    {...listPhotos(projectData)[0], isFileMissing: true},
  ]);
});
