import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import sharp from 'sharp';

import {LOGINS} from '../../dev/logins.js';
import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {buildProjectData} from '../helpers/builders.js';
import {
  dispatchAction,
  expect,
  getStoreState,
  navigateTo,
  openApp,
  readDocumentFile,
  tapButton,
  test as previewTest,
} from '../helpers/preview.js';
import {readPdf} from '../helpers/readPdf.js';
import {
  buildPhotographedProject,
  buildTransferParts,
} from '../helpers/transferPackages.js';

const A4_PORTRAIT = {widthPt: 595, heightPt: 842};
const A4_LANDSCAPE = {widthPt: 842, heightPt: 595};
const MAX_REENCODING_DIFFERENCE = 2;
const COMPARISON_SIZE = {width: 160, height: 120};
const POINT = {designValue: '500', actualValue: '496'};

const test = previewTest.extend({
  /** A desktop browser in which the clerk is signed in to Sokuten Office. */
  async officePage({browser}, runTest) {
    const page = await browser.newPage({
      viewport: {width: 1280, height: 800},
      isMobile: false,
      hasTouch: false,
    });
    await page.goto(`${process.env.PREVIEW_API_URL}/office`);
    await page.getByLabel('Email').fill(LOGINS.clerk.email);
    await page.getByLabel('Password').fill(LOGINS.clerk.password);
    await page.getByRole('button', {name: 'Sign in'}).click();
    await runTest(page);
    await page.close();
  },
});

function clickLink(page, name) {
  return page.getByRole('link', {name, exact: true}).click();
}

/** Resolves to the PDF of the open document, once its print button is enabled. */
async function printDocument(page) {
  await expect(
    page.getByRole('button', {name: 'Print or save as PDF'}),
  ).toBeEnabled();
  return page.pdf({preferCSSPageSize: true});
}

async function buildPackage(pointCount) {
  const project = await buildPhotographedProject({
    items: [{points: Array(pointCount).fill(POINT)}],
  });
  const [part] = await buildTransferParts({
    ...project,
    transferId: randomUUID(),
  });
  return Buffer.from(part);
}

async function importPackage(page, buffer) {
  await clickLink(page, 'Import');
  await page.getByLabel('Choose files').setInputFiles({
    name: 'Road Repair.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

/** Resolves to the mean difference of two images' colour values, from 0 to 255, at a small common size. */
async function measureImageDifference(leftBytes, rightBytes) {
  const readPixels = bytes =>
    sharp(bytes).resize(COMPARISON_SIZE).raw().toBuffer();
  const leftPixels = await readPixels(leftBytes);
  const rightPixels = await readPixels(rightBytes);
  const sum = leftPixels.reduce(
    (total, value, index) => total + Math.abs(value - rightPixels[index]),
    0,
  );
  return sum / leftPixels.length;
}

test("a photo taken in the app reaches the clerk's printed album", async ({
  page,
  officePage,
}) => {
  const projectData = buildProjectData({
    project: {name: 'Harbour Road'},
    items: [{points: [{...POINT, label: 'No.3+10'}]}],
  });
  const [item] = projectData.items;
  await openApp(page, {skipWelcome: '', account: 'engineer'});
  await dispatchAction(page, projectDataStored(projectData));

  const savedBytes =
    await test.step('the engineer photographs a point', async () => {
      await navigateTo(page, 'Project', {projectId: projectData.project.id});
      await navigateTo(page, 'Sheet', {
        itemId: item.id,
        pointId: item.points[0].id,
      });
      await tapButton(page, 'Photograph point');
      await tapButton(page, 'Take photo');
      await tapButton(page, 'Save');
      await tapButton(page, 'Back');
      const [photo] = (await getStoreState(page)).items[item.id].photos;
      return readDocumentFile(page, photo.fileUri);
    });

  await test.step('the engineer uploads the project', async () => {
    await page.getByRole('tab', {name: 'Photo ledger'}).tap();
    await tapButton(page, 'Share / export to PC');
    await tapButton(page, 'Upload to Sokuten Office');
    await expect(
      page.getByText(/every account that holds your license key/),
    ).toBeVisible();
    await tapButton(page, 'Upload');
    await expect(page.getByText('Sent to Sokuten Office')).toBeVisible();
  });

  await test.step('the clerk finds the photo unaltered', async () => {
    await clickLink(officePage, 'Projects');
    await clickLink(officePage, 'Harbour Road');
    await clickLink(officePage, /^No\.3\+10/);
    await expect(officePage.getByText('Unaltered')).toBeVisible();
    const [download] = await Promise.all([
      officePage.waitForEvent('download'),
      clickLink(officePage, 'Download original'),
    ]);
    expect(savedBytes.equals(await readFile(await download.path()))).toBe(true);
  });

  const pdfBytes = await test.step('the clerk prints the album', async () => {
    await clickLink(officePage, 'Back');
    await clickLink(officePage, 'Photo album');
    return printDocument(officePage);
  });

  await test.step("the caption has the point's values", async () => {
    const [, photoPage] = await readPdf(pdfBytes);
    expect(photoPage.text).toMatch(/No\.3\+10.*500 mm.*496 mm.*−4 mm/);
  });

  await test.step('the PDF embeds a reduced copy of the photo', async () => {
    const imageUrl = await officePage
      .getByRole('img', {name: 'Width w No.3+10'})
      .evaluate(image => image.src);
    const response = await officePage.request.get(imageUrl);
    const reducedBytes = await response.body();
    expect(await measureImageDifference(reducedBytes, savedBytes)).toBeLessThan(
      MAX_REENCODING_DIFFERENCE,
    );
    expect(pdfBytes.includes(reducedBytes)).toBe(true);
  });
});

test('an album of 7 photos prints as a cover and three A4 pages, with no photo split from its caption', async ({
  officePage,
}) => {
  await importPackage(officePage, await buildPackage(7));
  await clickLink(officePage, 'Open project');
  await clickLink(officePage, 'Photo album');

  const pages = await readPdf(await printDocument(officePage));

  expect(
    pages.map(page => ({...page, labels: page.text.match(/No\.\d/g)})),
  ).toMatchObject([
    {...A4_PORTRAIT, imageCount: 0, labels: null},
    {...A4_PORTRAIT, imageCount: 3, labels: ['No.0', 'No.1', 'No.2']},
    {...A4_PORTRAIT, imageCount: 3, labels: ['No.3', 'No.4', 'No.5']},
    {...A4_PORTRAIT, imageCount: 1, labels: ['No.6']},
  ]);
});

test('a report form of 31 points prints as two A4 landscape pages under the same header', async ({
  officePage,
}) => {
  await importPackage(officePage, await buildPackage(31));
  await clickLink(officePage, 'Open project');
  await clickLink(officePage, 'Report form');

  const pages = await readPdf(await printDocument(officePage));

  const expectedPage = {
    ...A4_LANDSCAPE,
    text: expect.stringMatching(/^As-Built Control Chart Project Road Repair/),
  };
  expect(pages).toMatchObject([expectedPage, expectedPage]);
});

test('an import that lost its connection succeeds on Retry', async ({
  officePage,
}) => {
  await officePage.route('**/office/import', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await importPackage(officePage, await buildPackage(1));
  await expect(officePage.getByText(/could not be reached/)).toBeVisible();
  await officePage.unrouteAll();

  await officePage.getByRole('button', {name: 'Retry'}).click();

  await expect(
    officePage.getByRole('link', {name: 'Open project'}),
  ).toBeVisible();
});
