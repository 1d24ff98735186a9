// A cell is `{itemId, pointId, field}`, where `field` is 'designValue' or 'actualValue'.

export function createCell(point, field) {
  return {itemId: point.itemId, pointId: point.id, field};
}

function isUnmeasured(point) {
  return point.actualValue === null;
}

function lacksDesignValue(point) {
  return point.designValue === null;
}

/** The cell that a point needs next: its design value, and then its actual value. */
export function getDefaultCell(point) {
  const field = lacksDesignValue(point) ? 'designValue' : 'actualValue';
  return createCell(point, field);
}

/** Where measuring resumes among `points`, or null when all are measured. */
export function findUnmeasuredCell(points) {
  const point = points.find(isUnmeasured);
  return point ? getDefaultCell(point) : null;
}

/** Where the keypad opens among `points`, even when all are measured. */
export function getFirstCell(points) {
  return findUnmeasuredCell(points) ?? getDefaultCell(points[0]);
}

/**
 * The cell after `{pointId, field}`: the same field further down, or null after the
 * last actual value. The last design value leads to the first missing actual value.
 */
export function findNextCell(points, {pointId, field}) {
  const index = points.findIndex(({id}) => id === pointId);
  const laterPoints = points.slice(index + 1);
  // While missing design values are filled in, existing ones are skipped, so that none is typed over.
  const skipsExistingValues =
    field === 'designValue' && lacksDesignValue(points[index]);
  const nextPoint = skipsExistingValues
    ? laterPoints.find(lacksDesignValue)
    : laterPoints[0];
  if (nextPoint) {
    return createCell(nextPoint, field);
  }
  const unmeasuredPoint = field === 'designValue' && points.find(isUnmeasured);
  return unmeasuredPoint ? createCell(unmeasuredPoint, 'actualValue') : null;
}

/** A sheet lists one item's points, and a station one point's items. */
export function getRowTitle(mode, {item, point}) {
  return mode === 'station' ? item.name : point.label;
}

export function formatCellName(t, rowTitle, field) {
  return `${rowTitle} · ${t(`columns.${field}`)}`;
}
