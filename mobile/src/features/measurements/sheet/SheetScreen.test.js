import {act, screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {
  getActiveCell,
  getRow,
  listPointValues,
  loadStoreAfterKill,
  typeValue,
} from '../../../../../test/helpers/measurementScreens.js';
import {advanceTime, renderApp} from '../../../../../test/helpers/renderApp.js';

const itemId = 'item';
const UNMEASURED_POINT = {designValue: '500'};
const MEASURED_POINT = {designValue: '500', actualValue: '496'};
const METER_ITEM = {
  unit: 'm',
  differenceUnit: 'mm',
  standardMin: '-0.040',
  standardMax: '0.040',
};

/** Opens a sheet of ±10 mm on No.0, which is `point`. No.1 is unmeasured. */
function renderSheet({point = UNMEASURED_POINT, ...itemFields} = {}) {
  const item = {
    id: itemId,
    standardMin: '-10',
    standardMax: '10',
    points: [{id: 'first', ...point}, UNMEASURED_POINT],
    ...itemFields,
  };
  return renderApp({
    projectData: buildProjectData({items: [item]}),
    route: ['Sheet', {itemId, pointId: 'first'}],
  });
}

function getFirstActualValue(store) {
  return listPointValues(store, itemId, 'actualValue')[0];
}

describe('typing', () => {
  test('shows the difference and the result before the value is committed', async () => {
    await renderSheet();

    await typeValue('496');

    expect(getRow('No.0').getByText('−4')).toBeVisible();
    expect(getRow('No.0').getByText('Pass')).toBeVisible();
  });

  test('stores −0.5 from the keys ±, 0, point and 5', async () => {
    const {store} = await renderSheet({point: {designValue: '0.0'}});

    await typeValue('-0.5');
    await pressButtons('Next');

    expect(getFirstActualValue(store)).toBe('-0.5');
  });

  test('refuses a fifth decimal and says why', async () => {
    await renderSheet();

    await typeValue('.12345');

    expect(getActiveCell()).toHaveTextContent('0.1234');
    expect(screen.getByText('Use 4 decimals or fewer.')).toBeVisible();
  });

  test('says when a value passes only after rounding', async () => {
    await renderSheet({point: {designValue: '500', actualValue: '489.6'}});

    expect(screen.getByRole('alert')).toHaveTextContent(/is rounded/);
  });

  test('passes 3.150 m against 3.200 m at a minimum of −0.050 m', async () => {
    await renderSheet({
      unit: 'm',
      differenceUnit: 'm',
      standardMin: '-0.050',
      standardMax: null,
      point: {designValue: '3.200'},
    });

    await typeValue('3.150');

    expect(getRow('No.0').getByText('−0.050')).toBeVisible();
    expect(getRow('No.0').getByText('Pass')).toBeVisible();
  });

  test.each([
    ['12.351', '+6', 'Pass'],
    ['12.400', '+55', 'Fail'],
  ])(
    'judges %s m against 12.345 m as %s mm, %s at ±40 mm',
    async (actualValue, difference, result) => {
      await renderSheet({
        ...METER_ITEM,
        point: {designValue: '12.345', actualValue},
      });

      expect(screen.getByRole('status')).toHaveTextContent(
        `Diff. (mm)${difference}`,
      );
      expect(getRow('No.0').getByText(result)).toBeVisible();
    },
  );
});

describe('Next', () => {
  test('moves down the column', async () => {
    await renderSheet();

    await pressButtons('Next');

    expect(getActiveCell()).toHaveAccessibleName('No.1 · Actual');
  });

  test('closes the keypad after the last actual value', async () => {
    await renderSheet();

    await pressButtons('Next', 'Next');

    expect(screen.getByRole('button', {name: 'Enter values'})).toBeVisible();
  });
});

describe('a draft', () => {
  test('survives the process being killed as the camera opens', async () => {
    const {services, navigationRef} = await renderSheet();
    const restartedStore = new Promise(resolve => {
      navigationRef.addListener('state', () =>
        resolve(loadStoreAfterKill(services)),
      );
    });

    await typeValue('496');
    await pressButtons('Photograph point');

    expect(getFirstActualValue(await restartedStore)).toBe('496');
  });

  test('survives the process being killed in the background', async () => {
    const {services} = await renderSheet();
    await typeValue('496');

    await act(async () => services.device.setAppState('background'));

    expect(getFirstActualValue(await loadStoreAfterKill(services))).toBe('496');
  });

  test('can still be erased after the background stored it', async () => {
    const {services, store} = await renderSheet();
    await typeValue('4');
    await act(async () => services.device.setAppState('background'));

    await pressButtons('Backspace', 'Next');

    expect(getFirstActualValue(store)).toBeNull();
  });

  test.each(['Back', 'No.1 · Design', 'Hide keypad'])(
    'is committed by “%s”',
    async buttonName => {
      const {store} = await renderSheet();
      await typeValue('496');

      await pressButtons(buttonName);

      expect(getFirstActualValue(store)).toBe('496');
    },
  );
});

describe('an overwritten value', () => {
  const TOAST_TIMEOUT_MS = 10_000;

  test.each(['Next', 'Back'])('can be undone after “%s”', async buttonName => {
    const {store} = await renderSheet({point: MEASURED_POINT});
    await typeValue('503');

    await pressButtons(buttonName, 'Undo');

    expect(getFirstActualValue(store)).toBe('496');
  });

  test('can be undone from the menu after the toast has gone', async () => {
    const {store} = await renderSheet({point: MEASURED_POINT});
    await typeValue('503');
    await pressButtons('Next');
    await advanceTime(TOAST_TIMEOUT_MS);

    await pressButtons('More actions', 'Undo');

    expect(getFirstActualValue(store)).toBe('496');
  });

  test('can be undone from the menu that committed it', async () => {
    const {store} = await renderSheet({point: MEASURED_POINT});
    await typeValue('503');
    await pressButtons('More actions', 'Dismiss');

    await pressButtons('Undo');

    expect(getFirstActualValue(store)).toBe('496');
  });

  test('is not restored over a value that was measured since', async () => {
    const {store} = await renderSheet({point: MEASURED_POINT});
    await typeValue('<<<');
    await pressButtons('Next', 'No.0 · Actual');
    await typeValue('503');

    await pressButtons('Next', 'Undo');

    expect(getFirstActualValue(store)).toBe('503');
  });
});

describe('31.50 typed for 3.150', () => {
  async function typeOutlier() {
    const app = await renderSheet({
      ...METER_ITEM,
      point: {designValue: '3.150'},
    });
    await typeValue('31.50');
    return app;
  }

  test('is questioned before it is stored', async () => {
    const {store} = await typeOutlier();

    await pressButtons('Photograph point');

    expect(screen.getByText('Is 31.50 m right?')).toBeOnTheScreen();
    expect(getFirstActualValue(store)).toBeNull();
  });

  test('is stored once the user keeps it', async () => {
    const {store} = await typeOutlier();

    await pressButtons('Next', 'Keep 31.50');

    expect(getFirstActualValue(store)).toBe('31.50');
  });

  test('is replaced by the next digit after “Type again”', async () => {
    await typeOutlier();

    await pressButtons('Next', 'Type again', '3');

    expect(getActiveCell()).toHaveTextContent('3');
  });

  test('can be discarded on leaving the sheet', async () => {
    const {store} = await typeOutlier();

    await pressButtons('Back', 'Discard');

    expect(getFirstActualValue(store)).toBeNull();
  });

  test('is kept when the back button dismisses the question on leaving', async () => {
    const {services, store} = await typeOutlier();
    await pressButtons('Back');

    await act(async () => services.device.pressBackButton());

    expect(getFirstActualValue(store)).toBe('31.50');
  });
});

test("Report opens the form of the sheet's item", async () => {
  const items = [
    {points: [{designValue: '500', actualValue: '507'}]},
    {id: itemId, points: [MEASURED_POINT]},
  ];
  await renderApp({
    projectData: buildProjectData({items}),
    route: ['Sheet', {itemId}],
  });

  await pressButtons('Report');

  expect(screen.getByLabelText('Min −4')).toBeOnTheScreen();
});
