import {COLOR_TOKENS} from '../../common/index.js';
import {
  convertToDifferenceUnit,
  formatStandard,
  formatUnit,
  getDifferenceUnit,
} from '../../measurement/index.js';
import {listStatistics} from '../form/listStatistics.js';
import {measureTextWidth} from '../print/fitText.js';
import {REPORT_TEXTS} from '../reportTexts.js';
import {
  CHART_COLUMN_COUNT,
  COLUMN_COUNT,
  listInnerLines,
} from './sheetLayout.js';

/** In half-width characters. */
export const COLUMN_WIDTH = 15;
const INDENT_WIDTH = 2;
// In a number format, leaves the width of a digit before the cell's right border.
const RIGHT_PADDING_CODE = '_0';

const SUMMARY_COLUMN_SPAN = 3;
const HEIGHTS_PT = {title: 44, row: 22, furtherLine: 15, gap: 10, figures: 240};

const colors = COLOR_TOKENS.daylight;
const CELL_STYLE = {
  borderStyle: 'thin',
  borderColor: colors.textMuted,
  alignVertical: 'center',
  height: HEIGHTS_PT.row,
};
const HEADER_STYLE = {align: 'center', backgroundColor: colors.background};
const FIGURE_STYLE = {align: 'center', fontWeight: 'bold'};
const TEXT_STYLE = {align: 'left', indent: 1};
const CHART_SOURCE_STYLE = {align: 'right', textColor: colors.textMuted};
const FAILED_STYLE = {textColor: colors.danger, fontWeight: 'bold'};
const GAP_ROW = [{height: HEIGHTS_PT.gap}];

function buildTextCell(text, style) {
  return {...CELL_STYLE, type: String, format: '@', value: text, ...style};
}

/** The cell's format keeps the trailing zeros of the decimal string `value`. */
function buildNumberCell(value, style) {
  if (value === null) {
    return CELL_STYLE;
  }
  const [, fractionDigits] = value.split('.');
  const digitCodes = fractionDigits
    ? `0.${'0'.repeat(fractionDigits.length)}`
    : '0';
  return {
    ...CELL_STYLE,
    type: Number,
    format: digitCodes + RIGHT_PADDING_CODE,
    value: Number(value),
    ...style,
  };
}

function spanColumns(cell, columnSpan) {
  return [{...cell, columnSpan}, ...Array(columnSpan - 1).fill(null)];
}

/** Spreadsheets do not fit a row to wrapped text when they open a file, so its height is set here. */
function buildWrappedCell(text, columnSpan = 1) {
  const lineCount = Math.ceil(
    measureTextWidth(text ?? '') / (COLUMN_WIDTH * columnSpan - INDENT_WIDTH),
  );
  return buildTextCell(text, {
    ...TEXT_STYLE,
    wrap: true,
    height:
      HEIGHTS_PT.row + Math.max(lineCount - 1, 0) * HEIGHTS_PT.furtherLine,
  });
}

function buildSummaryCells(name, text) {
  const textCell = buildWrappedCell(text, SUMMARY_COLUMN_SPAN);
  return [
    buildTextCell(name, HEADER_STYLE),
    ...spanColumns(textCell, SUMMARY_COLUMN_SPAN),
  ];
}

function buildSummaryRows({project, report: {workType, item}, language}) {
  const texts = REPORT_TEXTS[language];
  return [
    [
      ...buildSummaryCells(texts.project, project.name),
      ...buildSummaryCells(texts.workType, workType.name),
    ],
    [
      ...buildSummaryCells(texts.contractNo, project.contractNo),
      ...buildSummaryCells(texts.item, item.name),
    ],
    [
      ...buildSummaryCells(texts.contractor, project.contractor),
      ...buildSummaryCells(texts.standard, formatStandard(item, language)),
    ],
    [
      ...buildSummaryCells(texts.measurer, project.measurerName),
      ...buildSummaryCells(texts.remarks, null),
    ],
  ];
}

function buildFiguresRow(texts) {
  const style = {
    ...TEXT_STYLE,
    alignVertical: 'top',
    height: HEIGHTS_PT.figures,
  };
  return [
    ...spanColumns(buildTextCell(null, style), CHART_COLUMN_COUNT),
    ...spanColumns(
      buildTextCell(texts.sketch, style),
      COLUMN_COUNT - CHART_COLUMN_COUNT,
    ),
  ];
}

function buildStatisticsRows(report, texts) {
  const statistics = listStatistics(report, texts);
  return [
    statistics.map(({name}) => buildTextCell(name, HEADER_STYLE)),
    statistics.map(({value}) => buildNumberCell(value, FIGURE_STYLE)),
  ];
}

function buildChartSourceCells(values) {
  return [null, ...values.map(value => ({value, ...CHART_SOURCE_STYLE}))];
}

function buildTableHeaderRow(report, texts) {
  const unit = formatUnit(report.item.unit);
  const differenceUnit = formatUnit(getDifferenceUnit(report.item));
  const columnNames = [
    texts.point,
    `${texts.design} (${unit})`,
    `${texts.actual} (${unit})`,
    `${texts.difference} (${differenceUnit})`,
    `${texts.standardMin} (${differenceUnit})`,
    `${texts.standardMax} (${differenceUnit})`,
    texts.result,
    texts.remarks,
  ];
  return [
    ...columnNames.map(name => buildTextCell(name, HEADER_STYLE)),
    ...buildChartSourceCells(
      listInnerLines(report).map(line => `${line.percent}%`),
    ),
  ];
}

function buildPointRows(report, texts) {
  const {item, rows} = report;
  const boundCells = [item.standardMin, item.standardMax].map(bound =>
    buildNumberCell(convertToDifferenceUnit(item, bound)),
  );
  const chartSourceCells = buildChartSourceCells(
    listInnerLines(report).map(line => line.value),
  );
  return rows.map(({point, difference, judgement, pendingReason}) => {
    const resultStyle = judgement === 'fail' ? FAILED_STYLE : {};
    return [
      buildWrappedCell(point.label),
      buildNumberCell(point.designValue),
      buildNumberCell(point.actualValue),
      buildNumberCell(difference.value, resultStyle),
      ...boundCells,
      buildTextCell(texts.results[pendingReason ?? judgement], {
        align: 'center',
        ...resultStyle,
      }),
      CELL_STYLE,
      ...chartSourceCells,
    ];
  });
}

/** Builds the cells of one item's worksheet, in the rows and columns of `sheetLayout.js`. */
export function buildSheetData({project, report, language}) {
  const texts = REPORT_TEXTS[language];
  const titleCell = {
    value: texts.formTitle,
    fontSize: 20,
    alignVertical: 'center',
    height: HEIGHTS_PT.title,
    ...FIGURE_STYLE,
  };
  return [
    spanColumns(titleCell, COLUMN_COUNT),
    ...buildSummaryRows({project, report, language}),
    buildFiguresRow(texts),
    ...buildStatisticsRows(report, texts),
    GAP_ROW,
    buildTableHeaderRow(report, texts),
    ...buildPointRows(report, texts),
  ];
}
