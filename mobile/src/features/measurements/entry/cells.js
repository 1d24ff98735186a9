// A cell is `{itemId, pointId, field}`, where `field` is 'designValue' or 'actualValue'.

export function createCell(point, field) {
  return {itemId: point.itemId, pointId: point.id, field};
}

function isUnmeasured(point) {
  return point.actualValue === null;
}

/** The cell that a point needs next: its design value, and then its actual value. */
export function getDefaultCell(point) {
  const field = point.designValue === null ? 'designValue' : 'actualValue';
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
 * The same field of the point after `pointId`. The last design value leads to
 * the first missing actual value, and the last actual value to null.
 */
export function findNextCell(points, {pointId, field}) {
  const nextPoint = points[points.findIndex(({id}) => id === pointId) + 1];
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
