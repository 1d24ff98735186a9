import {clipPolyline, isInsideRegion} from './clipping.js';
import {closePolygon, doBoundsOverlap, getBounds} from './geometry.js';
import {getLabelBox} from './labelMetrics.js';

const FRAME_MARGIN = 2;
const LABEL_MARGIN = 1;

function parseSubpaths(pathData) {
  return pathData
    .split('M')
    .slice(1)
    .map(subpath => {
      const points = subpath
        .replace('Z', '')
        .split('L')
        .map(pair => pair.split(' ').map(Number));
      return subpath.endsWith('Z') ? closePolygon(points) : points;
    });
}

function overlapsPath(label, {d, strokeWidth, isFilled}) {
  const box = getLabelBox(label, strokeWidth / 2 + LABEL_MARGIN);
  return parseSubpaths(d).some(
    subpath =>
      clipPolyline(subpath, [box]).length > 0 ||
      (isFilled && isInsideRegion(box[0], [subpath])),
  );
}

function overlapsLabel(firstLabel, secondLabel) {
  const first = getBounds(getLabelBox(firstLabel, LABEL_MARGIN));
  const second = getBounds(getLabelBox(secondLabel));
  return doBoundsOverlap(first, second);
}

export function findFrameDefects({drawing}) {
  const {left, top, right, bottom} = getBounds([
    ...drawing.paths.flatMap(path => parseSubpaths(path.d).flat()),
    ...drawing.labels.flatMap(label => getLabelBox(label)),
  ]);
  const margin = Math.min(
    left,
    top,
    drawing.width - right,
    drawing.height - bottom,
  );
  if (margin >= FRAME_MARGIN) {
    return [];
  }
  return [
    `marks of ${Math.ceil(right - left)} x ${Math.ceil(bottom - top)} units exceed the frame`,
  ];
}

export function findOverlapDefects({drawing: {labels, paths}}) {
  const lineDefects = labels
    .filter(label => paths.some(path => overlapsPath(label, path)))
    .map(label => `label "${label.text}" overlaps a line`);
  const labelDefects = labels.flatMap((label, index) =>
    labels
      .slice(index + 1)
      .filter(other => overlapsLabel(label, other))
      .map(other => `label "${label.text}" overlaps label "${other.text}"`),
  );
  return [...lineDefects, ...labelDefects];
}

export function findSymbolDefects({drawing, measuredItems}) {
  const symbols = measuredItems.map(item => item.symbol);
  return drawing.labels
    .filter(label => !symbols.includes(label.text))
    .map(label => `label "${label.text}" is not the symbol of a measured item`);
}

/** Returns a message for each layout rule that sketch violates. */
export function findDefects(sketch) {
  return [
    ...findFrameDefects(sketch),
    ...findOverlapDefects(sketch),
    ...findSymbolDefects(sketch),
  ];
}
