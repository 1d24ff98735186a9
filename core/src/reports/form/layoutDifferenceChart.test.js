import {buildReport} from '../../../../test/helpers/buildReport.js';
import {layoutDifferenceChart} from './layoutDifferenceChart.js';

const PLOT_AREA = {width: 400, height: 100, labelHeight: 12};

function layoutChart(reportFields, options) {
  return layoutDifferenceChart({
    report: buildReport(reportFields),
    ...PLOT_AREA,
    ...options,
  });
}

test('puts a difference equal to the bound on the tolerance line', () => {
  const {markers, toleranceLines} = layoutChart({differences: [40]});

  expect(toleranceLines).toContainEqual({percent: 100, y: markers[0].y});
});

test('keeps a difference far outside the standard inside the plot area', () => {
  const {markers} = layoutChart({differences: [-480]});

  expect(markers[0].y).toBeLessThan(PLOT_AREA.height);
});

test('breaks the line at an unmeasured point', () => {
  const {linePath} = layoutChart({differences: [0, 0, null, 0]});

  expect(linePath).toBe('M50 50L150 50M350 50');
});

test('omits an axis label that would overlap that of a bound', () => {
  const {axisLabels} = layoutChart({differences: [0]});

  expect(axisLabels.map(label => label.text)).toEqual([
    '+40',
    '−40',
    '0',
    '+20',
    '−20',
  ]);
});

test('centres differences that are all zero when there is no standard', () => {
  const {markers} = layoutChart({
    differences: [0],
    standardMin: null,
    standardMax: null,
  });

  expect(markers[0].y).toBe(50);
});

test('gives all pages of an item one vertical scale', () => {
  const report = buildReport({differences: [5, -90]});

  const [first, second] = report.rows.map(row =>
    layoutDifferenceChart({report, rows: [row], ...PLOT_AREA}),
  );

  expect(first.zeroY).toBe(second.zeroY);
});

test('draws a bound of zero once', () => {
  const {toleranceLines} = layoutChart({
    differences: [5],
    standardMin: '0',
    standardMax: null,
  });

  expect(toleranceLines.map(line => line.percent)).toEqual([100]);
});

test('leaves the 50% band open on the side without a bound', () => {
  const {innerBand, markers} = layoutChart({
    differences: [-20],
    standardMax: null,
  });

  expect(innerBand).toEqual({y: 0, height: markers[0].y});
});

test('flags the markers that no line reaches', () => {
  const {markers} = layoutChart({differences: [0, 0, null, 0]});

  expect(markers.map(marker => marker.isIsolated)).toEqual([
    false,
    false,
    true,
  ]);
});
