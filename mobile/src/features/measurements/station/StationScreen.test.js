import {screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {
  pressButtons,
  pressControls,
} from '../../../../../test/helpers/controls.js';
import {
  getActiveCell,
  getRow,
  listPointValues,
  photographPoint,
  typeValue,
} from '../../../../../test/helpers/measurementScreens.js';
import {renderApp} from '../../../../../test/helpers/renderApp.js';

const workTypeId = 'subbase';
const POINTS = [
  {designValue: '200', actualValue: '196'},
  {designValue: '200'},
  {designValue: '200'},
];
const ITEMS = [
  {id: 'thickness', name: 'Thickness', points: POINTS},
  {id: 'width', name: 'Width', points: POINTS},
];

function renderStation({items = ITEMS, stationLabel} = {}) {
  return renderApp({
    projectData: buildProjectData({workTypes: [{id: workTypeId, items}]}),
    route: ['Station', {workTypeId, stationLabel}],
  });
}

function expectStation(label) {
  expect(
    screen.getByRole('button', {name: 'Go to station'}),
  ).toHaveAccessibilityValue({text: label});
}

test('opens at the first station left to measure', async () => {
  await renderStation();

  expectStation('No.1');
});

test('Next moves to the next item of the station', async () => {
  await renderStation();

  await pressButtons('Next');

  expect(getActiveCell()).toHaveAccessibleName('Width · Actual');
});

test('Next at the last item moves to the next station', async () => {
  await renderStation();

  await pressButtons('Next', 'Next');

  expectStation('No.2');
});

test('stepping to another station commits the draft to the one left', async () => {
  const {store} = await renderStation();
  await typeValue('203');

  await pressButtons('Next station');

  expect(listPointValues(store, 'thickness', 'actualValue')).toEqual([
    '196',
    '203',
    null,
  ]);
});

test('the list of stations jumps to one', async () => {
  await renderStation();

  await pressButtons('Go to station');
  await pressControls('radio', 'No.0');

  expectStation('No.0');
});

test('after Save the next station is ready for typing', async () => {
  await renderStation({stationLabel: 'No.0'});

  await photographPoint();

  expectStation('No.1');
  expect(getActiveCell()).toHaveAccessibleName('Thickness · Actual');
});

test('one photo marks every item of the station', async () => {
  await renderStation({stationLabel: 'No.2'});

  await photographPoint();

  expect(screen.getAllByLabelText('Photographed')).toHaveLength(ITEMS.length);
});

test('deleting one point of a station photo keeps the photo for the other', async () => {
  await renderStation({stationLabel: 'No.2'});
  await photographPoint();

  await pressButtons('Actions for Thickness', 'Delete point', 'Delete');

  expect(screen.queryByLabelText('Thickness')).toBeNull();
  expect(getRow('Width').getByLabelText('Photographed')).toBeVisible();
});

test('the station that replaces a deleted one stays open once it is measured', async () => {
  await renderStation({items: [ITEMS[0]], stationLabel: 'No.0'});
  await pressButtons('Actions for Thickness', 'Delete point', 'Delete');

  await pressButtons('Thickness · Actual', '2', 'Thickness · Design');

  expectStation('No.1');
});

test.each([
  [8, 0],
  [9, 1],
])(
  'with %d items it shows %d offers to choose the board’s items',
  async (itemCount, expected) => {
    await renderStation({items: Array(itemCount).fill({points: POINTS})});

    expect(
      screen.queryAllByRole('button', {name: 'Choose items'}),
    ).toHaveLength(expected);
  },
);

test.each([
  ['items', [], 'Add item'],
  ['points', [{name: 'Width'}], 'Generate points'],
])('without %s it offers the next step', async (_, items, buttonName) => {
  await renderStation({items});

  expect(screen.getByRole('button', {name: buttonName})).toBeVisible();
});
