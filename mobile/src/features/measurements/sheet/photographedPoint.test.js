import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {
  getActiveCell,
  getRow,
  photographPoint,
  typeValue,
} from '../../../../../test/helpers/measurementScreens.js';
import {renderApp} from '../../../../../test/helpers/renderApp.js';
import {selectItem} from '../../../store/projects/projectSelectors.js';

const itemId = 'item';

/** Opens a sheet on No.0, which is measured. No.1 is unmeasured. */
function renderSheet() {
  const points = [
    {id: 'first', designValue: '500', actualValue: '496'},
    {designValue: '500'},
  ];
  return renderApp({
    projectData: buildProjectData({items: [{id: itemId, points}]}),
    route: ['Sheet', {itemId, pointId: 'first'}],
  });
}

describe('a photographed point', () => {
  const OUTDATED_TEXT = 'Value changed since photo';

  let store;

  beforeEach(async () => {
    ({store} = await renderSheet());
    await photographPoint();
  });

  async function changeValue() {
    await pressButtons('No.0 · Actual');
    await typeValue('503');
  }

  test('is marked', () => {
    expect(getRow('No.0').getByLabelText('Photographed')).toBeVisible();
  });

  test('passes the keypad to the next point', () => {
    expect(getActiveCell()).toHaveAccessibleName('No.1 · Actual');
  });

  test('shows a warning when its value changes', async () => {
    await changeValue();

    await pressButtons('Next');

    expect(getRow('No.0').getByText(OUTDATED_TEXT)).toBeVisible();
  });

  test('loses the warning with a retake', async () => {
    await changeValue();

    await photographPoint();

    expect(getRow('No.0').queryByText(OUTDATED_TEXT)).toBeNull();
  });

  test('keeps both photos after a retake', async () => {
    await changeValue();

    await photographPoint();

    expect(selectItem(store.getState(), itemId).photos).toHaveLength(2);
  });
});
