import {listPhotos} from '@sokuten/core';

import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {selectProjectData} from '../../mobile/src/store/projects/projectSelectors.js';
import {buildProjectData} from '../helpers/builders.js';
import {computeSha256} from '../helpers/buildSavedPhoto.js';
import {pickFiles} from '../helpers/pickFiles.js';
import {
  captureSharedFile,
  dispatchAction,
  expect,
  getStoreState,
  openApp,
  readDocumentFile,
  tapButton,
  test,
} from '../helpers/preview.js';

const projectId = 'road';
const EXPORT_ROUTE = ['Project', {projectId, screen: 'Export'}];

function tapTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).tap();
}

/** Resolves to the sample project's records and the digest of each of its files. */
async function readSampleProject(page) {
  const projectData = selectProjectData(await getStoreState(page), projectId);
  const fileUris = [
    ...listPhotos(projectData).map(photo => photo.fileUri),
    ...projectData.sketches.map(sketch => sketch.imageUri),
  ];
  const digestsByFileUri = {};
  for (const fileUri of fileUris) {
    digestsByFileUri[fileUri] = await computeSha256(
      await readDocumentFile(page, fileUri),
    );
  }
  return {projectData, digestsByFileUri};
}

async function reinstallApp(page) {
  const {origin} = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await openApp(page, {skipWelcome: ''});
  await expect(page.getByText('Create your first project')).toBeVisible();
}

test('acceptance check 11: a project with 3 points exports a CSV with a header and 3 data rows', async ({
  page,
}) => {
  const points = ['496', '506', '480'].map(actualValue => ({
    designValue: '500',
    actualValue,
  }));
  const projectData = buildProjectData({
    items: [{standardMin: '-10', standardMax: '10', points}],
  });
  await openApp(page, {skipWelcome: ''});
  await dispatchAction(page, projectDataStored(projectData));
  await page.getByRole('button', {name: /^Road Repair/}).tap();
  await tapTab(page, 'Export CSV');

  const file = await captureSharedFile(page, () =>
    tapButton(page, 'Export CSV'),
  );

  expect(file.name).toMatch(/^Road Repair \d{4}-\d\d-\d\d\.csv$/);
  expect(file.bytes.toString().trimEnd().split('\r\n')).toEqual([
    '\uFEFFproject,work type,item,point,unit,standard min,standard max,design,actual,difference,judgement',
    'Road Repair,Subbase course,Width w,No.0,mm,-10,10,500,496,-4,pass',
    'Road Repair,Subbase course,Width w,No.1,mm,-10,10,500,506,6,pass',
    'Road Repair,Subbase course,Width w,No.2,mm,-10,10,500,480,-20,fail',
  ]);
});

test('a backup restored after a reinstall gives an equal project with identical files', async ({
  page,
}) => {
  await openApp(page, {sample: '', photos: '', route: EXPORT_ROUTE});
  const expectedProject = await readSampleProject(page);
  await tapTab(page, 'Send to PC');
  await page.getByRole('button', {name: /^Back up project/}).tap();
  await tapButton(page, 'Create backup');
  const backup = await captureSharedFile(page, () => tapButton(page, 'Share'));
  await reinstallApp(page);

  await tapButton(page, 'Restore project');
  await pickFiles(page, () => tapButton(page, 'Choose backup files'), {
    [backup.name]: backup.bytes,
  });
  await tapButton(page, 'Open project');

  expect(await readSampleProject(page)).toEqual(expectedProject);
});

test('an upload whose reply was lost is retried from History without a second copy', async ({
  page,
}) => {
  await openApp(page, {sample: '', account: 'engineer', route: EXPORT_ROUTE});
  const replies = [];
  await page.route('**/exports', async route => {
    const response = await route.fetch();
    replies.push(await response.json());
    await (replies.length === 1 ? route.abort() : route.fulfill({response}));
  });
  await tapTab(page, 'Send to PC');
  await tapButton(page, 'Upload to Sokuten Office');
  await tapButton(page, 'Upload');
  await expect(page.getByText(/^Not sent/)).toBeVisible();

  await tapTab(page, 'History');
  await tapButton(page, 'Retry Sokuten Office');

  await expect(page.getByText('Sent to Sokuten Office')).toBeVisible();
  expect(replies[1]).toEqual({id: replies[0].id, status: 'done'});
});
