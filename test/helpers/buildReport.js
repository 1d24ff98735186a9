import {buildItemReport} from '@sokuten/core';

import {buildItem, buildWorkType} from './builders.js';

const DESIGN_VALUE = 500;

/** Points in mm with the given differences. A null difference is an unmeasured point. */
export function buildPointsWithDifferences(differences) {
  return differences.map(difference => ({
    designValue: String(DESIGN_VALUE),
    actualValue: difference === null ? null : String(DESIGN_VALUE + difference),
  }));
}

/** The report of an item at ±40 mm. `itemFields` override the item's. */
export function buildReport({differences = [], ...itemFields} = {}) {
  const item = buildItem({
    standardMin: '-40',
    standardMax: '40',
    points: buildPointsWithDifferences(differences),
    ...itemFields,
  });
  return buildItemReport({workType: buildWorkType(), item});
}
