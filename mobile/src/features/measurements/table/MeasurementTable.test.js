import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {typeValue} from '../../../../../test/helpers/measurementScreens.js';
import {advanceTime, renderApp} from '../../../../../test/helpers/renderApp.js';
import {JudgementBadge} from '../../../components/JudgementBadge.js';

// Each render of a row renders its badge, so the badge's calls identify the rendered rows.
jest.mock('../../../components/JudgementBadge.js', () => ({
  ...jest.requireActual('../../../components/JudgementBadge.js'),
  JudgementBadge: jest.fn(() => null),
}));

const POINT_COUNT = 500;
const LIST_SETTLING_DURATION_MS = 1000;

async function renderLargeSheet(pointIndex) {
  const projectData = buildProjectData({
    items: [{points: Array(POINT_COUNT).fill({designValue: '7000'})}],
  });
  const [{id: itemId, points}] = projectData.items;
  const app = await renderApp({
    projectData,
    route: ['Sheet', {itemId, pointId: points[pointIndex].id}],
  });
  await advanceTime(LIST_SETTLING_DURATION_MS);
  JudgementBadge.mockClear();
  return app;
}

function listRenderedLabels() {
  return JudgementBadge.mock.calls.map(([{point}]) => point.label);
}

test('a key press on a 500-point sheet renders only the active row', async () => {
  await renderLargeSheet(3);

  await typeValue('7');

  expect(listRenderedLabels()).toEqual(['No.3']);
});

test('Next renders only the row that it leaves and the row that it enters', async () => {
  await renderLargeSheet(3);

  await pressButtons('7', 'Next');

  expect(new Set(listRenderedLabels())).toEqual(new Set(['No.3', 'No.4']));
});
