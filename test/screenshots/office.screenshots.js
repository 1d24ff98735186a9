import {listPhotos} from '@sokuten/core';

import {SAMPLE_TEXTS} from '../../dev/sample/sampleTexts.js';
import {selectProjectData} from '../../mobile/src/store/projects/projectSelectors.js';
import {revokeLicense} from '../../server/src/db/licenses.js';
import {TEXTS} from '../../server/src/office/texts/index.js';
import {buildProjectData} from '../helpers/builders.js';
import {sendParts} from '../helpers/office.js';
import {
  getStoreState,
  openApp,
  readDocumentFile,
  test as previewTest,
} from '../helpers/preview.js';
import {startTestServer} from '../helpers/startTestServer.js';
import {buildTransferParts} from '../helpers/transferPackages.js';

const VARIANTS = [
  {theme: 'navy', language: 'en', width: 1280, height: 800},
  {theme: 'daylight', language: 'ja', width: 1280, height: 800},
  {theme: 'navy', language: 'ja', width: 1920, height: 1080},
  {theme: 'daylight', language: 'en', width: 1920, height: 1080},
];
const SMALL_PART_BYTE_COUNT = 2_000_000;

// A server of its own keeps the list of projects the same in every run.
const test = previewTest.extend({
  async server({page}, runTest) {
    const server = await startTestServer();
    await runTest(server);
    await page.context().close();
    await server.stop();
  },
});

test.use({isMobile: false, hasTouch: false});

async function loadSampleProject(page, language) {
  await openApp(page, {sample: '', photos: '', language});
  const projectData = selectProjectData(await getStoreState(page), 'road');
  const fileUris = [
    ...listPhotos(projectData).map(photo => photo.fileUri),
    ...projectData.sketches.map(sketch => sketch.imageUri),
  ];
  const bytesByFileUri = new Map();
  for (const fileUri of fileUris) {
    bytesByFileUri.set(fileUri, await readDocumentFile(page, fileUri));
  }
  return {projectData, bytesByFileUri};
}

function renameProject({projectData, bytesByFileUri}, name) {
  return {
    projectData: {...projectData, project: {...projectData.project, name}},
    bytesByFileUri,
  };
}

function damagePhotos({projectData, bytesByFileUri}) {
  const damagedFiles = new Map(bytesByFileUri);
  damagedFiles.delete('projects/road/photo-elevation-3.jpg');
  damagedFiles.set(
    'projects/road/photo-elevation-2.jpg',
    bytesByFileUri.get('projects/road/photo-elevation-1.jpg'),
  );
  return {projectData, bytesByFileUri: damagedFiles};
}

async function sendSampleTransfers(server, sender, project, language) {
  const longNamedProject = renameProject(project, SAMPLE_TEXTS.long.road);
  const parts = await buildTransferParts({
    ...longNamedProject,
    maxPartByteCount: SMALL_PART_BYTE_COUNT,
  });
  await sendParts(
    server,
    sender,
    await buildTransferParts(
      renameProject(project, SAMPLE_TEXTS[language].drainage),
    ),
  );
  const emptyProjectData = buildProjectData({
    project: {name: SAMPLE_TEXTS[language].revetment},
  });
  return {
    emptyPath: await sendParts(
      server,
      sender,
      await buildTransferParts({projectData: emptyProjectData}),
    ),
    incompletePath: await sendParts(server, sender, parts.toSpliced(1, 1)),
    path: await sendParts(
      server,
      sender,
      await buildTransferParts(damagePhotos(project)),
    ),
    missingPart: parts[1],
  };
}

for (const {theme, language, width, height} of VARIANTS) {
  const variantName = `office-${theme}-${language}-${width}`;
  const texts = TEXTS[language];

  test(`office @${variantName}`, async ({page, server}) => {
    async function saveScreenshot(name) {
      await page.waitForLoadState('networkidle');
      await page.screenshot({
        path: `output/screenshots/${variantName}/${name}.png`,
      });
    }

    async function capturePage(name, path) {
      await page.goto(`${server.url}/office${path}`);
      await saveScreenshot(name);
    }

    async function submitField(label, text) {
      await page.getByLabel(label).fill(text);
      await page.getByLabel(label).press('Enter');
    }

    await page.setViewportSize({width, height});
    const project = await loadSampleProject(page, language);
    const account = await server.createAccount();

    await capturePage(
      'register',
      `/register?theme=${theme}&language=${language}`,
    );
    await capturePage('sign-in', '/sign-in');
    await page.getByLabel(texts.account.email).fill(account.email);
    await submitField(texts.account.password, 'wrong');
    await saveScreenshot('sign-in-error');
    await submitField(texts.account.password, account.password);
    await saveScreenshot('projects-empty');

    await capturePage('import-locked', '/import');
    await capturePage('license-none', '/license');
    await submitField(texts.license.key, 'ABCD-EFGH');
    await saveScreenshot('license-error');
    const {key} = await server.createLicense();
    await submitField(texts.license.key, key);
    await saveScreenshot('license-linked');
    await capturePage('license', '/license');

    const {path, emptyPath, incompletePath, missingPart} =
      await sendSampleTransfers(server, account, project, language);
    await capturePage('projects', '');
    await capturePage('project', path);
    await capturePage('project-altered', `${path}?filter=altered`);
    await capturePage('project-no-photos', `${path}?item=ditch-height`);
    await capturePage('project-empty', emptyPath);
    await capturePage('documents-empty', `${emptyPath}/documents`);
    await capturePage('photo', `${path}/photos/photo-elevation-7`);
    await capturePage('photo-station', `${path}/photos/photo-elevation-0`);
    await capturePage('photo-altered', `${path}/photos/photo-elevation-2`);
    await capturePage('photo-missing', `${path}/photos/photo-elevation-3`);
    await capturePage('documents-missing-part', `${incompletePath}/documents`);
    await capturePage('report-form', `${path}/reports/subbase`);
    await capturePage('album-cover', `${path}/albums/subbase`);
    await page.getByRole('article').nth(1).scrollIntoViewIfNeeded();
    await saveScreenshot('album');
    await capturePage('delete', `${path}/delete`);
    await capturePage('not-found', '/transfers/unknown');

    await capturePage('import', '/import');
    await page.getByLabel(texts.import.chooseFiles).setInputFiles([
      {
        name: 'Route 18 (2-3).zip',
        mimeType: 'application/zip',
        buffer: Buffer.from(missingPart),
      },
      {
        name: 'Route 18 (3-3).zip',
        mimeType: 'application/zip',
        buffer: Buffer.from(missingPart.subarray(0, -100)),
      },
    ]);
    await page.getByText(texts.errors.packageDamaged).waitFor();
    await saveScreenshot('import-results');

    await revokeLicense(server.database, key);
    await capturePage('license-revoked', '/license');
  });
}
