import {LICENSES} from '../../dev/logins.js';
import {
  expect,
  navigateTo,
  openApp,
  tapButton,
  test,
} from '../helpers/preview.js';
import {dragFingers} from '../helpers/touchGestures.js';

const ROUTE = ['Blackboard', {itemId: 'width'}];

test('acceptance check 10: a valid key unlocks "Custom blackboard"', async ({
  page,
}) => {
  const customButton = page.getByRole('button', {
    name: 'Custom blackboard',
    exact: true,
  });
  await openApp(page, {sample: '', route: ROUTE});
  await expect(page.getByText('Needs a license key')).toBeVisible();
  await expect(customButton).toHaveCount(0);

  await tapButton(page, 'Enter key');
  await page
    .getByRole('textbox', {name: 'License key'})
    .fill(LICENSES.active.key);
  await tapButton(page, 'Activate');

  await customButton.tap();
  await tapButton(page, 'Start from the selected template');
  await tapButton(page, 'Save blackboard');
  await page.getByRole('textbox', {name: 'Blackboard name'}).fill('Night work');
  await tapButton(page, 'Save');
  await expect(page.getByRole('radio', {name: 'Night work'})).toBeChecked();
});

test('a dragged field is saved where it was dropped', async ({page}) => {
  const editorTab = page.getByRole('tab', {name: 'Edit layout'});
  const field = page.getByRole('button', {name: 'Design', exact: true});
  await openApp(page, {sample: '', route: ROUTE});
  await editorTab.tap();
  const fieldBox = await field.boundingBox();
  const sketchBox = await page
    .getByRole('button', {name: 'Sketch', exact: true})
    .boundingBox();

  const start = {
    x: fieldBox.x + fieldBox.width / 2,
    y: fieldBox.y + fieldBox.height / 2,
  };
  await dragFingers(page, [[start, {...start, x: 0}]]);
  await tapButton(page, 'Save layout');
  await navigateTo(page, ...ROUTE);
  await editorTab.tap();

  await expect
    .poll(() => field.boundingBox())
    .toMatchObject({x: sketchBox.x, y: fieldBox.y});
});
