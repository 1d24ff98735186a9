import {LIMITS, normalizeLabel} from '@sokuten/core';

import {createRequiredTextSchema} from '../../../components/textSchemas.js';

export function findPointByLabel(points, label) {
  const key = normalizeLabel(label);
  return points.find(point => normalizeLabel(point.label) === key);
}

/** A point's label, which none of `otherPoints` may have. */
export function createLabelSchema(t, otherPoints) {
  return createRequiredTextSchema(t, LIMITS.labelLength).refine(
    label => !findPointByLabel(otherPoints, label),
    {error: issue => t('point.duplicateLabel', {label: issue.input})},
  );
}
