import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../test/helpers/builders.js';
import {buildPointsWithDifferences} from '../../../../test/helpers/buildReport.js';
import {
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';

function buildItemFields(name, differences, fields) {
  return {
    name,
    standardMin: '-40',
    standardMax: '40',
    points: buildPointsWithDifferences(differences),
    ...fields,
  };
}

const WIDTH = buildItemFields('Width w', [-4, 6, -22, 35]);
const ROAD_PROJECT = {
  workTypes: [
    {
      name: 'Subbase course',
      items: [WIDTH, buildItemFields('Thickness t', [-46])],
    },
    {name: 'Side ditch', items: [buildItemFields('Height h', [null])]},
  ],
};

async function openReportTab(projectData = buildProjectData(ROAD_PROJECT)) {
  const app = await renderApp({
    projectData,
    route: ['Project', {projectId: projectData.project.id, screen: 'Report'}],
  });

  return {...app, projectData};
}

test('leads to measuring while the project has no points', async () => {
  const {navigationRef} = await openReportTab(buildProjectData({items: [{}]}));

  await pressButtons('Start measuring');

  expect(navigationRef.getCurrentRoute().name).toBe('Measure');
});

test('shows the statistics of the differences', async () => {
  await openReportTab();

  for (const label of ['Mean +3.8', 'Max +35', 'Min −22', 'Std. dev. 23.8']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('counts the points within 50% and 80% of the standard', async () => {
  await openReportTab();

  expect(screen.getByText('2 of 4 within 50%')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 within 80%')).toBeOnTheScreen();
});

test('draws a marker for each difference', async () => {
  await openReportTab();
  const chart = screen.getByRole('img', {
    name: 'Chart of the differences, from −22 to +35',
  });

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});

  expect(chart.findAllByType('RNSVGCircle')).toHaveLength(4);
});

test('opens on the item that was measured last', async () => {
  const projectData = buildProjectData(ROAD_PROJECT);
  const [, thickness] = projectData.items;
  thickness.lastEntry = {
    pointId: thickness.points[0].id,
    mode: 'sheet',
    enteredAt: '2027-01-08T00:00:00Z',
  };

  await openReportTab(projectData);

  expect(screen.getByLabelText('Min −46')).toBeOnTheScreen();
});

test('shows the table of the chosen item', async () => {
  await openReportTab();

  await pressButtons('Choose item');
  await pressControls('radio', 'Thickness t');

  expect(
    screen.getByLabelText('No.0: design 500, actual 454, difference −46, Fail'),
  ).toBeOnTheScreen();
});

test('marks the items that have failed points', async () => {
  await openReportTab();

  await pressButtons('Choose item');

  expect(screen.getByRole('radio', {name: 'Thickness t'})).toHaveTextContent(
    /1 failed/,
  );
});

test('heads the columns with the units of the values and of the difference', async () => {
  await openReportTab(
    buildProjectData({items: [{...WIDTH, unit: 'm', differenceUnit: 'mm'}]}),
  );

  const units = screen.getAllByText(/^mm?$/).map(text => text.props.children);

  expect(units).toEqual(['m', 'm', 'mm']);
});

test('opens the sheet at the point of a row', async () => {
  const {navigationRef, projectData} = await openReportTab();
  const [item] = projectData.items;

  await pressButtons(/^No\.2:/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Sheet',
    params: {itemId: item.id, pointId: item.points[2].id},
  });
});

test.each([
  ['This item', ['Width w']],
  ['This work type', ['Width w', 'Thickness t']],
  ['Whole project', ['Width w', 'Thickness t', 'Height h']],
])('puts "%s" into the PDF', async (scopeTitle, expected) => {
  const {services} = await openReportTab();

  await pressButtons('Share PDF');
  await pressButtons(scopeTitle);

  expect(
    services.printer.jobs[0].html.match(/Width w|Thickness t|Height h/g),
  ).toEqual(expected);
});

test('shares the workbook of the only item without asking for a scope', async () => {
  const {services} = await openReportTab(buildProjectData({items: [WIDTH]}));

  await pressButtons('Share Excel');

  expect(services.sharing.sharedFiles[0].name).toMatch(
    /^Subbase course Width w As-Built Control Chart [\d-]{10}\.xlsx$/,
  );
});

test("embeds the user's own sketch in the PDF", async () => {
  const sketch = {
    id: 'trench',
    source: 'camera',
    title: 'Trench',
    workCategory: '',
    imageUri: 'sketches/trench.jpg',
    widthPx: 4,
    heightPx: 3,
  };
  const projectData = {
    ...buildProjectData({items: [{...WIDTH, sketchId: sketch.id}]}),
    sketches: [sketch],
  };
  const {services} = await openReportTab(projectData);
  await services.fileSystem.writeFile(
    services.fileSystem.getDocumentUri(sketch.imageUri),
    'JPEG',
  );

  await pressButtons('Share PDF');

  expect(services.printer.jobs[0].html).toContain(
    `data:image/jpeg;base64,${btoa('JPEG')}`,
  );
});

test('opens the print dialog for the shown item', async () => {
  const {services} = await openReportTab();

  await pressButtons('Print this item');

  expect(services.printer.dialogs).toEqual([
    {uri: expect.stringContaining('Width'), orientation: 'landscape'},
  ]);
});

test('offers a long report as several files', async () => {
  const {services} = await openReportTab(
    buildProjectData({items: Array(101).fill(WIDTH)}),
  );
  await pressButtons('Share PDF');
  await pressButtons('This work type');

  await pressButtons(/\(2-\d\)\.pdf/);

  expect(services.sharing.sharedFiles).toMatchObject([
    {name: expect.stringMatching(/\(2-\d\)\.pdf$/)},
  ]);
});

test('shares nothing after Cancel', async () => {
  const {services} = await openReportTab(buildProjectData({items: [WIDTH]}));
  const {printToPdf} = services.printer;
  let finishPrinting;
  services.printer.printToPdf = job =>
    new Promise(resolve => {
      finishPrinting = () => resolve(printToPdf(job));
    });
  await pressButtons('Share PDF');

  await pressButtons('Cancel');
  await act(async () => finishPrinting());

  expect(services.sharing.sharedFiles).toEqual([]);
});

test('shares the PDF on Retry after a failure', async () => {
  const {services} = await openReportTab(buildProjectData({items: [WIDTH]}));
  jest
    .spyOn(services.printer, 'printToPdf')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButtons('Share PDF');

  await pressButtons('Retry');

  expect(services.sharing.sharedFiles).toHaveLength(1);
});
