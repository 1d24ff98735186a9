import {
  compareDecimals,
  convertFromDifferenceUnit,
  convertToDifferenceUnit,
  getDifferenceUnit,
  listDifferenceUnits,
  negateDecimal,
} from '@sokuten/core';
import {z} from 'zod';

import {createUniqueNameSchema} from './nameSchema.js';

// The form holds bounds as they are typed, in `differenceUnit`. An item stores them in `unit`.

/** The form fields that each kind of standard uses. */
export const BOUND_NAMES_BY_KIND = {
  symmetric: ['tolerance'],
  range: ['minimum', 'maximum'],
  minimum: ['minimum'],
  maximum: ['maximum'],
  none: [],
};

/** Null where the user has to choose: ±40 read as metres would pass any value. */
export function getInitialDifferenceUnit(unit) {
  return listDifferenceUnits(unit).length > 1 ? null : unit;
}

function getStandardKind({standardMin, standardMax}) {
  if (standardMin === null) {
    return standardMax === null ? 'none' : 'maximum';
  }
  if (standardMax === null) {
    return 'minimum';
  }
  const isSymmetric =
    compareDecimals(negateDecimal(standardMin), standardMax) === 0;
  return isSymmetric ? 'symmetric' : 'range';
}

export const NEW_ITEM_VALUES = {
  name: '',
  unit: 'mm',
  differenceUnit: 'mm',
  standardKind: 'symmetric',
  tolerance: null,
  minimum: null,
  maximum: null,
};

export function getItemFormValues(item) {
  const standardKind = getStandardKind(item);
  const maximum = convertToDifferenceUnit(item, item.standardMax);
  return {
    name: item.name,
    sketchId: item.sketchId,
    unit: item.unit,
    differenceUnit:
      standardKind === 'none'
        ? getInitialDifferenceUnit(item.unit)
        : getDifferenceUnit(item),
    standardKind,
    tolerance: standardKind === 'symmetric' ? maximum : null,
    minimum: convertToDifferenceUnit(item, item.standardMin),
    maximum,
  };
}

function getTypedBounds({standardKind, tolerance, minimum, maximum}) {
  if (standardKind === 'symmetric') {
    return {minimum: negateDecimal(tolerance), maximum: tolerance};
  }
  const boundNames = BOUND_NAMES_BY_KIND[standardKind];
  return {
    minimum: boundNames.includes('minimum') ? minimum : null,
    maximum: boundNames.includes('maximum') ? maximum : null,
  };
}

/** Converts form values without standard errors to the fields of an item. */
export function getItemFields(values) {
  const {name, sketchId, unit} = values;
  const units = {unit, differenceUnit: getDifferenceUnit(values)};
  const {minimum, maximum} = getTypedBounds(values);
  return {
    name,
    sketchId,
    ...units,
    standardMin: convertFromDifferenceUnit(units, minimum),
    standardMax: convertFromDifferenceUnit(units, maximum),
  };
}

/** Returns `[{name, code}]` for the standard's missing or conflicting form fields. */
export function listStandardErrors(values) {
  const {standardKind, differenceUnit, minimum, maximum} = values;
  const errors = BOUND_NAMES_BY_KIND[standardKind]
    .filter(name => values[name] === null)
    .map(name => ({name, code: 'boundMissing'}));
  const isCompleteRange = standardKind === 'range' && errors.length === 0;
  if (isCompleteRange && compareDecimals(minimum, maximum) > 0) {
    errors.push({name: 'minimum', code: 'minimumAboveMaximum'});
  }
  if (standardKind !== 'none' && differenceUnit === null) {
    errors.push({name: 'differenceUnit', code: 'differenceUnitMissing'});
  }
  return errors;
}

export function createItemSchema(t, otherItems) {
  return z
    .looseObject({name: createUniqueNameSchema(t, otherItems)})
    .superRefine((values, context) => {
      for (const {name, code} of listStandardErrors(values)) {
        const message = t(`standard.${code}`);
        context.addIssue({code: 'custom', path: [name], message});
      }
    });
}
