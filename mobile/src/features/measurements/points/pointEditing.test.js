import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildPhoto,
  buildProjectData,
} from '../../../../../test/helpers/builders.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {
  getActiveCell,
  listPointValues,
} from '../../../../../test/helpers/measurementScreens.js';
import {advanceTime, renderApp} from '../../../../../test/helpers/renderApp.js';
import {photoAdded} from '../../../store/projects/itemsSlice.js';

const workTypeId = 'subbase';
const SHEET_ROUTE = ['Sheet', {itemId: 'width'}];
const POINTS = [
  {designValue: '7000', actualValue: '7008'},
  {designValue: '6500'},
];

function buildSubbase(points) {
  const items = [
    {id: 'width', name: 'Width', points},
    {id: 'thickness', name: 'Thickness', points},
  ];
  return buildProjectData({workTypes: [{id: workTypeId, items}]});
}

function renderPoints({points = POINTS, route = SHEET_ROUTE} = {}) {
  return renderApp({projectData: buildSubbase(points), route});
}

async function replaceText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

const listLabels = (store, itemId = 'width') =>
  listPointValues(store, itemId, 'label');
const listDesignValues = store =>
  listPointValues(store, 'width', 'designValue');

describe('generating', () => {
  const route = ['GeneratePoints', {workTypeId}];

  test('adds the series to every item of the work type', async () => {
    const {store} = await renderPoints({points: [], route});

    await replaceText('Step', '10');
    await pressButtons('Add 6 points');

    expect(listLabels(store, 'thickness')).toEqual(['No.0', 'No.10', 'No.20']);
  });

  test('from an empty sheet returns with the keypad on the first design value', async () => {
    await renderPoints({points: []});

    await pressButtons('Generate points', 'Add 21 points');

    expect(getActiveCell()).toHaveAccessibleName('No.0 · Design');
  });

  test('shows an inline error for a range that runs backwards', async () => {
    await renderPoints({route});

    await replaceText('From', '30');
    await pressButtons('Add points');

    expect(screen.getByText('Use 30 or more.')).toBeVisible();
  });

  test('refuses more than 500 points an item', async () => {
    await renderPoints({route});

    await replaceText('To', '500');

    expect(screen.getByRole('alert')).toHaveTextContent(/500/);
    expect(
      screen.getByRole('button', {name: /^Add \d+ points/}),
    ).toBeDisabled();
  });
});

test('a new point continues the labels and the design value', async () => {
  const {store} = await renderPoints();

  await pressButtons('Points', 'Add point', 'Add point');

  expect(getActiveCell()).toHaveAccessibleName('No.2 · Actual');
  expect(listDesignValues(store)).toEqual(['7000', '6500', '6500']);
});

describe('filling a design value down', () => {
  test('copies it to the points below', async () => {
    const {store} = await renderPoints();

    await pressButtons('Actions for No.0', 'Fill design value down');

    expect(listDesignValues(store)).toEqual(['7000', '7000']);
  });

  test('can be undone', async () => {
    const {store} = await renderPoints();

    await pressButtons('Actions for No.0', 'Fill design value down', 'Undo');

    expect(listDesignValues(store)).toEqual(['7000', '6500']);
  });

  test('from the keypad copies the draft and moves on to measuring', async () => {
    const {store} = await renderPoints({points: [{}, {}]});

    await pressButtons('8', 'Fill down');

    expect(listDesignValues(store)).toEqual(['8', '8']);
    expect(getActiveCell()).toHaveAccessibleName('No.0 · Actual');
  });
});

describe('renaming', () => {
  async function renameLastPoint(label) {
    await pressButtons('Actions for No.1', 'Rename');
    await replaceText('Point name', label);
    await pressButtons('Save');
  }

  test('renames the station in the other items too', async () => {
    const {store} = await renderPoints();

    await renameLastPoint('EP');

    expect(listLabels(store, 'thickness')).toEqual(['No.0', 'EP']);
  });

  test('refuses the full-width spelling of another label', async () => {
    await renderPoints();

    await renameLastPoint('Ｎｏ．０');

    expect(
      screen.getByText('Ｎｏ．０ is already on this sheet.'),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('names the point and its photos first', async () => {
    const projectData = buildSubbase(POINTS);
    const [item] = projectData.items;
    const addPhoto = () =>
      photoAdded(buildPhoto({entries: [{item, point: item.points[0]}]}));
    await renderApp({
      projectData,
      actions: [addPhoto(), addPhoto()],
      route: SHEET_ROUTE,
    });

    await pressButtons('Actions for No.0', 'Delete point');

    expect(screen.getByText('Delete No.0 and its 2 photos?')).toBeOnTheScreen();
  });

  test.each([
    ['Delete', ['No.0']],
    ['Cancel', ['No.0', 'No.1']],
  ])(
    'the active point and answering “%s” leaves %j',
    async (answer, expected) => {
      const {store} = await renderPoints();

      await pressButtons('Actions for No.1', 'Delete point', answer);

      expect(listLabels(store)).toEqual(expected);
    },
  );

  test('the unmeasured points keeps the measured ones', async () => {
    const {store} = await renderPoints();

    await pressButtons('Points', 'Delete unmeasured points', 'Delete');

    expect(listLabels(store)).toEqual(['No.0']);
  });
});

test.each([
  ['Sort by station order', ['No.2', 'No.2+10', 'No.10']],
  ['Move No.10 down', ['No.2+10', 'No.10', 'No.2']],
])('“%s” gives %j', async (buttonName, expected) => {
  const {store} = await renderPoints({
    points: [{label: 'No.10'}, {label: 'No.2+10'}, {label: 'No.2'}],
    route: ['PointOrder', {itemId: 'width'}],
  });

  await pressButtons(buttonName);

  expect(listLabels(store)).toEqual(expected);
});
