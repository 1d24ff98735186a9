import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  closePolygon,
  getBounds,
  listSegments,
} from './geometry.js';
import {LABEL_FONT_SIZE, getLabelBox, getLabelSize} from './labelMetrics.js';
import {flattenMarks, maskMarks, translateMarks} from './marks.js';

const LABEL_CLEARANCE = 2;

function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

function listLabels(marks) {
  return marks
    .filter(mark => mark.kind === 'label')
    .map(({text, points: [[x, centerY]]}) => ({
      text,
      x: roundCoordinate(x),
      y: roundCoordinate(centerY + getLabelSize(text).height / 2),
      fontSize: LABEL_FONT_SIZE,
      anchor: 'middle',
    }));
}

function centerMarks(marks) {
  const {left, top, right, bottom} = getBounds([
    ...marks.flatMap(mark => mark.points),
    ...listLabels(marks).flatMap(label => getLabelBox(label)),
  ]);
  return translateMarks(marks, [
    (FRAME_WIDTH - left - right) / 2,
    (FRAME_HEIGHT - top - bottom) / 2,
  ]);
}

/** Overlapping fills of opposite winding would cancel out in a merged path. */
function orientClockwise(ring) {
  const signedArea = listSegments(ring).reduce(
    (sum, [[startX, startY], [endX, endY]]) =>
      sum + startX * endY - endX * startY,
    0,
  );
  return signedArea < 0 ? ring.toReversed() : ring;
}

function formatSubpath({kind, points}) {
  const polyline =
    kind === 'fill' ? orientClockwise(closePolygon(points)) : points;
  const coordinates = polyline.map(point =>
    point.map(roundCoordinate).join(' '),
  );
  const isClosed =
    coordinates.length > 2 && coordinates[0] === coordinates.at(-1);
  return isClosed
    ? `M${coordinates.slice(0, -1).join('L')}Z`
    : `M${coordinates.join('L')}`;
}

function mergePaths(marks) {
  const strokeWidths = new Set(marks.map(mark => mark.strokeWidth));
  return [...strokeWidths].map(strokeWidth => {
    const group = marks.filter(mark => mark.strokeWidth === strokeWidth);
    return {
      d: group.map(formatSubpath).join(''),
      strokeWidth,
      isFilled: group[0].kind === 'fill',
    };
  });
}

/**
 * Converts marks to the pack's drawing format: centred in the frame, hatching
 * erased around labels, and one path of M, L and Z commands for each style.
 */
export function composeDrawing(nestedMarks) {
  const marks = centerMarks(flattenMarks(nestedMarks));
  const labels = listLabels(marks);
  const texture = maskMarks(
    marks.filter(mark => mark.isTexture),
    ...labels.map(label => getLabelBox(label, LABEL_CLEARANCE)),
    ...marks.filter(mark => mark.kind === 'mask').map(mark => mark.points),
  );
  const linework = marks.filter(
    mark => ['stroke', 'fill'].includes(mark.kind) && !mark.isTexture,
  );
  return {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    paths: mergePaths([...texture, ...linework]),
    labels,
  };
}
