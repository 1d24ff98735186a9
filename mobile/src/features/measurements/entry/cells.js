// A cell is `{itemId, pointId, field}`, where `field` is 'designValue' or 'actualValue'.

/** The cell that a point needs next: its design value, and then its actual value. */
export function getDefaultCell(point) {
  const field = point.designValue === null ? 'designValue' : 'actualValue';
  return {itemId: point.itemId, pointId: point.id, field};
}

/** Where measuring resumes among `points`, or null when all are measured. */
export function findUnmeasuredCell(points) {
  const point = points.find(({actualValue}) => actualValue === null);
  return point ? getDefaultCell(point) : null;
}

/** The same field of the point after `pointId`, or null at the last one. */
export function findNextCell(points, {pointId, field}) {
  const point = points[points.findIndex(({id}) => id === pointId) + 1];
  return point ? {itemId: point.itemId, pointId: point.id, field} : null;
}

/** A sheet lists one item's points, and a station one point's items. */
export function getRowTitle(mode, {item, point}) {
  return mode === 'station' ? item.name : point.label;
}

export function formatCellName(t, rowTitle, field) {
  return `${rowTitle} · ${t(`columns.${field}`)}`;
}
