import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {encodeUtf8} from '@sokuten/core';

import {buildSavedPhoto} from '../../../test/helpers/buildSavedPhoto.js';
import {
  createOfficeClient,
  extractText,
  sendParts,
  sendProject,
} from '../../../test/helpers/office.js';
import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  ONE_PHOTO_PER_PART,
} from '../../../test/helpers/transferPackages.js';

const MARKUP = '<script>alert(1)</script>';

const server = await startTestServer();
after(() => server.stop());

/** Sends the default project after `editProject` has changed it, and returns the paths of its pages too. */
async function sendEditedProject(editProject = () => {}, fields = {}) {
  const project = await buildPhotographedProject(fields);
  const [item] = project.projectData.items;
  await editProject({...project, item, photo: item.photos[0]});
  const transfer = await sendProject(server, project);
  return {
    ...transfer,
    photoPath: `${transfer.path}/photos/${item.photos[0].id}`,
    albumPath: `${transfer.path}/albums/${item.workTypeId}`,
    reportPath: `${transfer.path}/reports/${item.workTypeId}`,
  };
}

async function assertPageText(office, path, pattern) {
  assert.match(extractText(await office.get(path)), pattern);
}

function attachSketch({projectData, bytesByFileUri, item}, fileText) {
  const sketch = {
    id: 'wall',
    source: 'builtin',
    title: 'Wall',
    workCategory: 'walls',
    imageUri: 'sketches/wall.json',
  };
  projectData.sketches.push(sketch);
  item.sketchId = sketch.id;
  bytesByFileUri.set(sketch.imageUri, encodeUtf8(fileText));
}

describe('the list of projects', () => {
  test('is newest first', async () => {
    const {office, sender} = await sendProject(server);
    const project = await buildPhotographedProject({
      project: {name: 'East Bank'},
    });

    await sendParts(server, sender, await buildTransferParts(project));

    await assertPageText(office, '/', /East Bank.*Road Repair/);
  });

  test('shows the parts of a transfer as one row that names the missing part', async () => {
    const sender = await server.createAccount({
      license: await server.createLicense(),
    });
    const project = await buildPhotographedProject();
    const [firstPart, , thirdPart] = await buildTransferParts({
      ...project,
      maxPartByteCount: ONE_PHOTO_PER_PART,
    });

    await sendParts(server, sender, [thirdPart, firstPart]);

    const {text} = await createOfficeClient(server, sender).get('/');
    assert.deepEqual(text.match(/Road Repair|Part.* missing/g), [
      'Road Repair',
      'Part 2 of 3 missing',
    ]);
  });
});

describe('a project', () => {
  test('lists the photos of an item in point order with their results', async () => {
    const {office, path} = await sendProject(server);

    await assertPageText(
      office,
      path,
      /No\.0 Pass −4 mm.*No\.1 Pass \+6 mm.*No\.2 Fail −20 mm/,
    );
  });

  test('continues on a second page after 60 photos', async () => {
    const project = await buildPhotographedProject({
      items: [{points: Array(61).fill({})}],
    });
    const {office, path} = await sendProject(server, project);

    const response = await office.get(`${path}?page=2`);

    assert.deepEqual(extractText(response).match(/No\.\d+/g), ['No.60']);
  });

  test('without items says so', async () => {
    const {office, path} = await sendProject(
      server,
      await buildPhotographedProject({items: []}),
    );

    await assertPageText(office, path, /no measurement items/);
  });

  test('named with markup stays text on every page', async () => {
    const {office, path, photoPath, albumPath, reportPath} =
      await sendEditedProject(undefined, {
        project: {name: MARKUP},
        workTypes: [
          {name: MARKUP, items: [{name: MARKUP, points: [{label: MARKUP}]}]},
        ],
      });

    for (const pagePath of [
      '/',
      path,
      `${path}/documents`,
      `${path}/delete`,
      photoPath,
      albumPath,
      reportPath,
    ]) {
      const {text} = await office.get(pagePath);
      assert.deepEqual(
        new Set(text.match(/(<|&lt;)script(>|&gt;)alert/g)),
        new Set(['&lt;script&gt;alert']),
        pagePath,
      );
    }
  });

  test('answers a malformed or unknown id with the not-found page', async () => {
    const {office, path} = await sendProject(server);

    for (const pagePath of [
      '/transfers/1',
      `${path}?item=x`,
      `${path}/photos/%00`,
      `${path}/albums/x`,
      `${path}/parts/2`,
    ]) {
      await office.get(pagePath).expect(404, /This page is not here/);
    }
  });
});

describe('a photo', () => {
  test('shows its blackboard values, tamper state, location and time', async () => {
    const location = {
      latitude: 35.681236,
      longitude: 139.767129,
      locationAccuracy: 4.2,
      locationSource: 'gnss',
    };
    const {office, photoPath} = await sendEditedProject(({photo}) =>
      Object.assign(photo, location),
    );

    await assertPageText(
      office,
      photoPath,
      /500 mm.*496 mm.*−4 mm.*Unaltered 35\.68124, 139\.76713 GPS ±4 m 8 Jan 2027, 08:30/,
    );
  });

  test('whose file was changed is flagged, although the phone reported it unaltered', async () => {
    const {office, path} = await sendEditedProject(
      ({photo, bytesByFileUri}) => {
        const bytes = bytesByFileUri.get(photo.fileUri);
        bytes[bytes.length - 10] ^= 1;
      },
    );

    await assertPageText(office, `${path}?filter=altered`, /No\.0 .* Altered/);
  });

  test('whose hash differs from the manifest is flagged', async () => {
    const {office, photoPath} = await sendEditedProject(({photo}) => {
      photo.hash = 'f'.repeat(64);
    });

    await assertPageText(office, photoPath, /Altered after it was taken/);
  });

  test('whose file was missing on the phone says so', async () => {
    const {office, photoPath} = await sendEditedProject(
      ({photo, bytesByFileUri}) => bytesByFileUri.delete(photo.fileUri),
    );

    await assertPageText(office, photoPath, /The photo file is missing/);
  });

  test('whose file is no JPEG gets no thumbnail', async () => {
    const svgBytes = encodeUtf8(
      '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="6"/>',
    );
    const {office, photoPath} = await sendEditedProject(
      ({photo, bytesByFileUri}) => bytesByFileUri.set(photo.fileUri, svgBytes),
    );

    await office.get(`${photoPath}/thumbnail`).expect(422);
  });

  test('is marked when its value has changed since', async () => {
    const {office, photoPath} = await sendEditedProject(({item}) => {
      item.points[0].actualValue = '497';
    });

    await assertPageText(office, photoPath, /Value changed since photo/);
  });
});

describe('the documents', () => {
  test('list a station photo once under each of its items', async () => {
    async function photographStation({projectData: {items}, bytesByFileUri}) {
      const {photo, bytes} = await buildSavedPhoto({
        entries: items.map(item => ({item, point: item.points[0]})),
        fileUri: items[0].photos[0].fileUri,
        id: items[0].photos[0].id,
      });
      bytesByFileUri.set(photo.fileUri, bytes);
      items[0].photos = [photo];
      items[1].photos = [];
    }
    const items = [
      {name: 'Width', points: [{}]},
      {name: 'Depth', points: [{}]},
    ];
    const {office, albumPath} = await sendEditedProject(photographStation, {
      items,
    });

    const response = await office.get(albumPath);

    assert.deepEqual(extractText(response).match(/Item \w+/g), [
      'Item Width',
      'Item Depth',
    ]);
  });

  test('include the report form with its statistics', async () => {
    const {office, reportPath} = await sendEditedProject();

    await assertPageText(
      office,
      reportPath,
      /Within 80% 3 −6\.0 \+6 −20 −4 13\.1 1 2/,
    );
  });

  test("draw the item's sketch", async () => {
    const drawing = {
      width: 200,
      height: 150,
      paths: [{d: 'M1 2L3 4', strokeWidth: 1, isFilled: false}],
      labels: [],
    };
    const {office, albumPath} = await sendEditedProject(project =>
      attachSketch(project, JSON.stringify({drawing})),
    );

    await office.get(albumPath).expect(200, /d="M1 2L3 4"/);
  });

  test('leave out a sketch that cannot be parsed', async () => {
    const {office, albumPath} = await sendEditedProject(project =>
      attachSketch(project, '{"drawing": 1'),
    );

    await office.get(albumPath).expect(200);
  });
});

describe('downloads', () => {
  test('give the package exactly as it was sent', async () => {
    const {office, path, parts} = await sendProject(server);

    const {body} = await office.get(`${path}/parts/1`).responseType('blob');

    assert.ok(body.equals(parts[0]));
  });

  test('give a photo exactly as it was saved', async () => {
    const {office, photoPath, bytesByFileUri} = await sendEditedProject();
    const [savedBytes] = bytesByFileUri.values();

    const {body} = await office.get(`${photoPath}/original`);

    assert.ok(body.equals(savedBytes));
  });

  test('give the CSV', async () => {
    const {office, path} = await sendProject(server);

    await office
      .get(`${path}/csv`)
      .expect(200, /No\.2,mm,-10,10,500,480,-20,fail/);
  });
});

describe('importing a file', () => {
  async function importFile(bytes, licenseFields) {
    const account = await server.createAccount({
      license: await server.createLicense(licenseFields),
    });
    const office = createOfficeClient(server, account);
    const {body} = await office
      .post('/import')
      .accept('json')
      .type('application/zip')
      .send(Buffer.from(bytes));
    return {office, body};
  }

  test('adds its project to the list', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {office} = await importFile(part);

    await assertPageText(office, '/', /Road Repair.* 3 Complete/);
  });

  test('needs an active license', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {body} = await importFile(part, {expiresAt: new Date(0)});

    assert.equal(body.error.code, 'licenseRequired');
  });

  test('says that a truncated package is damaged', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {body} = await importFile(part.subarray(0, -100));

    assert.match(body.error.message, /damaged or incomplete/);
  });
});
