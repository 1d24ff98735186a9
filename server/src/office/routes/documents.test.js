import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {encodeUtf8} from '@sokuten/core';

import {buildSavedPhoto} from '../../../../test/helpers/buildSavedPhoto.js';
import {
  assertPageText,
  extractText,
  sendEditedProject,
  sendProject,
} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());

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
    const {office, albumPath} = await sendEditedProject(
      server,
      photographStation,
      {
        items,
      },
    );

    const response = await office.get(albumPath);

    assert.deepEqual(extractText(response).match(/Item \w+/g), [
      'Item Width',
      'Item Depth',
    ]);
  });

  test('include the report form with its statistics', async () => {
    const {office, reportPath} = await sendProject(server);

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
    const {office, albumPath} = await sendEditedProject(server, project =>
      attachSketch(project, JSON.stringify({drawing})),
    );

    await office.get(albumPath).expect(200, /d="M1 2L3 4"/);
  });

  test('leave out a sketch that cannot be parsed', async () => {
    const {office, albumPath} = await sendEditedProject(server, project =>
      attachSketch(project, '{"drawing": 1'),
    );

    await office.get(albumPath).expect(200);
  });
});
