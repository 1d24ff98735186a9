import {formatValue} from '../../measurement/index.js';
import {listDrawnToleranceLines} from './listDrawnToleranceLines.js';

const VERTICAL_PADDING_RATIO = 0.08;

function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

function formatAxisValue(value) {
  return value > 0 ? `+${value}` : formatValue(String(value));
}

/** The values that the axis must span, most important first. */
function listAxisValues({toleranceLines, statistics}) {
  const bounds = toleranceLines.filter(line => line.percent === 100);
  const innerLines = toleranceLines.filter(line => line.percent !== 100);
  return [
    ...bounds,
    {value: 0},
    ...innerLines,
    statistics.maximum,
    statistics.minimum,
  ]
    .filter(({value}) => value !== null)
    .map(({value}) => Number(value));
}

function createVerticalScale(axisValues, height) {
  const maximum = Math.max(...axisValues);
  const range = maximum - Math.min(...axisValues);
  if (range === 0) {
    return () => height / 2;
  }
  const padding = height * VERTICAL_PADDING_RATIO;
  const scale = (height - 2 * padding) / range;
  return value => roundCoordinate(padding + (maximum - value) * scale);
}

/** Skips a value whose label would overlap that of a more important one. */
function layoutAxisLabels(axisValues, getY, labelHeight) {
  const labels = [];
  for (const value of axisValues) {
    const y = getY(value);
    if (labels.every(label => Math.abs(label.y - y) >= labelHeight)) {
      labels.push({y, text: formatAxisValue(value)});
    }
  }
  return labels;
}

/** The area within 50% of the standard, open on a side without a bound. Null without a standard. */
function layoutInnerBand(toleranceLines, getY, height) {
  if (toleranceLines.length === 0) {
    return null;
  }
  const edges = {standardMax: 0, standardMin: height};
  const bandLines = toleranceLines.filter(line => line.percent === 50);
  for (const {side, value} of bandLines) {
    edges[side] = getY(value);
  }
  return {y: edges.standardMax, height: edges.standardMin - edges.standardMax};
}

function hasDifference(column) {
  return column !== undefined && column.y !== null;
}

/** No line reaches an isolated marker, so a chart too dense for markers must still draw it. */
function listMarkers(columns) {
  return columns
    .map((column, index) => ({
      ...column,
      isIsolated:
        !hasDifference(columns[index - 1]) &&
        !hasDifference(columns[index + 1]),
    }))
    .filter(hasDifference);
}

/** The line breaks at an unmeasured point instead of suggesting a value for it. */
function formatLinePath(columns) {
  const commands = columns.map(({x, y}, index) => {
    if (y === null) {
      return '';
    }
    const isConnected = hasDifference(columns[index - 1]);
    return `${isConnected ? 'L' : 'M'}${x} ${y}`;
  });
  return commands.join('');
}

/**
 * Lays out the differences of `rows` in a plot area of `width` × `height`, split
 * into `columnCount` columns. The vertical scale spans the whole report, so all
 * pages of an item share it. A column's `y` is null without a difference.
 */
export function layoutDifferenceChart({
  report,
  rows = report.rows,
  columnCount = rows.length,
  width,
  height,
  labelHeight,
}) {
  const axisValues = listAxisValues(report);
  const getY = createVerticalScale(axisValues, height);
  const columnWidth = width / columnCount;

  const columns = rows.map(({point, difference, judgement}, index) => ({
    label: point.label,
    x: roundCoordinate(index * columnWidth + columnWidth / 2),
    y: difference.value === null ? null : getY(Number(difference.value)),
    isFailed: judgement === 'fail',
  }));

  return {
    columns,
    markers: listMarkers(columns),
    linePath: formatLinePath(columns),
    zeroY: getY(0),
    toleranceLines: listDrawnToleranceLines(report).map(({percent, value}) => ({
      percent,
      y: getY(value),
    })),
    innerBand: layoutInnerBand(report.toleranceLines, getY, height),
    axisLabels: layoutAxisLabels(axisValues, getY, labelHeight),
  };
}
