import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {sendProject} from '../../../test/helpers/office.js';
import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {buildPhotographedProject} from '../../../test/helpers/transferPackages.js';

const MARKUP = '<script>alert(1)</script>';

const server = await startTestServer();
after(() => server.stop());

test('a project named with markup stays text on every page', async () => {
  const project = await buildPhotographedProject({
    project: {name: MARKUP},
    workTypes: [
      {name: MARKUP, items: [{name: MARKUP, points: [{label: MARKUP}]}]},
    ],
  });
  const {office, path, photoPath, albumPath, reportPath} = await sendProject(
    server,
    project,
  );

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

test('a malformed or unknown id gets the not-found page', async () => {
  const {office, path} = await sendProject(server);

  for (const pagePath of [
    '/assets/unknown.css',
    '/transfers/1',
    `${path}?item=x`,
    `${path}/photos/%00`,
    `${path}/albums/x`,
    `${path}/parts/2`,
  ]) {
    await office.get(pagePath).expect(404, /This page is not here/);
  }
});
