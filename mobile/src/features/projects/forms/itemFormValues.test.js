import {buildItem} from '../../../../../test/helpers/builders.js';
import {
  getItemFields,
  getItemFormValues,
  NEW_ITEM_VALUES,
} from './itemFormValues.js';

test.each([
  ['symmetric', '-40', '40'],
  ['range', '-10', '20'],
  ['minimum', '-45', null],
  ['maximum', null, '100'],
  ['none', null, null],
])('keeps a %s standard through the form', (_, standardMin, standardMax) => {
  const item = buildItem({standardMin, standardMax});

  const fields = getItemFields(getItemFormValues(item));

  expect(fields).toMatchObject({standardMin, standardMax});
});

test('stores a tolerance typed in mm in the metres of its item', () => {
  const fields = getItemFields({
    ...NEW_ITEM_VALUES,
    unit: 'm',
    differenceUnit: 'mm',
    tolerance: '40',
  });

  expect(fields).toMatchObject({standardMin: '-0.040', standardMax: '0.040'});
});

test('drops a bound that the chosen kind of standard does not show', () => {
  const fields = getItemFields({
    ...NEW_ITEM_VALUES,
    standardKind: 'minimum',
    minimum: '-45',
    maximum: '10',
  });

  expect(fields.standardMax).toBeNull();
});

test('leaves the difference unit open for an item in metres without a standard', () => {
  const {differenceUnit} = getItemFormValues(buildItem({unit: 'm'}));

  expect(differenceUnit).toBeNull();
});
