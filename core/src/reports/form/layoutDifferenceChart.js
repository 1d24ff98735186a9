import {formatValue} from '../../measurement/index.js';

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

/** The line breaks at an unmeasured point instead of suggesting a value for it. */
function formatLinePath(columns) {
  const commands = columns.map(({x, y}, index) => {
    if (y === null) {
      return '';
    }
    const isConnected = index > 0 && columns[index - 1].y !== null;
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
    markers: columns.filter(column => column.y !== null),
    linePath: formatLinePath(columns),
    zeroY: getY(0),
    toleranceLines: report.toleranceLines.map(({percent, value}) => ({
      percent,
      y: getY(value),
    })),
    axisLabels: layoutAxisLabels(axisValues, getY, labelHeight),
  };
}
