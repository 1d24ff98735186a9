import {buildPointsWithDifferences} from '../helpers/buildReport.js';
import {navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {scrollToButton, storeProject, waitForText} from './screenActions.js';

const ROAD_REPORT_ROUTE = ['Project', {projectId: 'road', screen: 'Report'}];

async function openReportOf(page, projectFields) {
  const projectId = await storeProject(page, projectFields);
  await navigateTo(page, 'Project', {projectId, screen: 'Report'});
}

defineScreenshots('report', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({sample: '', route: ROAD_REPORT_ROUTE});
  await saveScreenshot('report-one-sided');

  await tapButton(page, t('reports:chooseItem'));
  await saveScreenshot('report-items');
  await page.getByRole('radio').last().tap();
  await saveScreenshot('report-unmeasured');

  await tapButton(page, t('reports:chooseItem'));
  await page.getByRole('radio').first().tap();
  await saveScreenshot('report');
  await scrollToButton(page, /^No\.7/);
  await saveScreenshot('report-table');
  await scrollToButton(page, t('reports:measurer'));
  await saveScreenshot('report-details');

  await tapButton(page, t('reports:share.pdf'));
  await saveScreenshot('report-scopes');
  await page.route(`${process.env.PREVIEW_PRINTER_URL}/**`, route =>
    route.abort(),
  );
  await tapButton(page, t('reports:scopes.item'));
  await waitForText(page, t('reports:writeFailed'));
  await saveScreenshot('report-failed');
});

defineScreenshots(
  'report with long names',
  async ({openApp, saveScreenshot}) => {
    await openApp({sample: 'long', route: ROAD_REPORT_ROUTE});
    await saveScreenshot('report-long-names');
  },
);

defineScreenshots('empty report', async ({page, openApp, saveScreenshot}) => {
  await openApp({skipWelcome: ''});
  await openReportOf(page, {});
  await saveScreenshot('report-empty');
});

defineScreenshots(
  'report of one point',
  async ({page, openApp, saveScreenshot}) => {
    const point = {
      label: 'No.12+15.500 左側路肩端部',
      designValue: '12480.500',
      actualValue: '12391.275',
    };
    await openApp({skipWelcome: ''});
    await openReportOf(page, {
      items: [{name: '掘削土量 V', unit: 'm3', points: [point]}],
    });
    await saveScreenshot('report-one-point');
    await scrollToButton(page, /^No\.12/);
    await saveScreenshot('report-one-point-table');
  },
);

defineScreenshots(
  'report of many points',
  async ({page, t, openApp, saveScreenshot}) => {
    const differences = Array.from({length: 420}, (_, index) =>
      Math.round(24 * Math.sin(index / 30) + 17 * Math.sin(index / 4)),
    );
    const item = {
      standardMin: '-40',
      standardMax: '40',
      points: buildPointsWithDifferences(differences),
    };
    await openApp({skipWelcome: ''});
    await openReportOf(page, {items: Array(5).fill(item)});
    await saveScreenshot('report-many-points');

    await tapButton(page, t('reports:share.pdf'));
    await tapButton(page, t('reports:scopes.workType'));
    await saveScreenshot('report-progress');
    await waitForText(page, t('reports:severalFiles', {fileCount: 2}));
    await saveScreenshot('report-several-files');
  },
);
