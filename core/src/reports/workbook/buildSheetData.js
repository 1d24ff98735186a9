import {COLOR_TOKENS} from '../../common/index.js';
import {
  convertToDifferenceUnit,
  formatStandard,
  formatUnit,
  getDifferenceUnit,
} from '../../measurement/index.js';
import {measureTextWidth} from '../print/fitText.js';
import {REPORT_TEXTS} from '../reportTexts.js';
import {CHART_COLUMN_COUNT, COLUMN_COUNT} from './sheetLayout.js';

/** In half-width characters. */
export const COLUMN_WIDTH = 15;

const SUMMARY_COLUMN_SPAN = 3;
const HEIGHTS_PT = {title: 44, line: 22, gap: 10, figures: 240};

const colors = COLOR_TOKENS.daylight;
const CELL_STYLE = {
  borderStyle: 'thin',
  borderColor: colors.textMuted,
  alignVertical: 'center',
  height: HEIGHTS_PT.line,
};
const HEADER_STYLE = {align: 'center', backgroundColor: colors.background};
const FIGURE_STYLE = {align: 'center', fontWeight: 'bold'};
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
  const format = fractionDigits
    ? `0.${'0'.repeat(fractionDigits.length)}`
    : '0';
  return {...CELL_STYLE, type: Number, format, value: Number(value), ...style};
}

function spanColumns(cell, columnSpan) {
  return [{...cell, columnSpan}, ...Array(columnSpan - 1).fill(null)];
}

/** Spreadsheets do not fit a row to wrapped text when they open a file, so its height is set here. */
function buildWrappedCell(text, columnSpan = 1) {
  const lineCount = Math.ceil(
    measureTextWidth(text ?? '') / (COLUMN_WIDTH * columnSpan),
  );
  return buildTextCell(text, {
    wrap: true,
    height: Math.max(lineCount, 1) * HEIGHTS_PT.line,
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
  const style = {alignVertical: 'top', height: HEIGHTS_PT.figures};
  return [
    ...spanColumns(buildTextCell(null, style), CHART_COLUMN_COUNT),
    ...spanColumns(
      buildTextCell(texts.sketch, style),
      COLUMN_COUNT - CHART_COLUMN_COUNT,
    ),
  ];
}

function buildStatisticsRows(statistics, texts) {
  return [
    Object.keys(statistics).map(key =>
      buildTextCell(texts.statistics[key], HEADER_STYLE),
    ),
    Object.values(statistics).map(figure =>
      buildNumberCell(figure.value, FIGURE_STYLE),
    ),
  ];
}

function buildTableRows({item, rows}, texts) {
  const unit = formatUnit(item.unit);
  const differenceUnit = formatUnit(getDifferenceUnit(item));
  const columnNames = [
    texts.point,
    `${texts.design} (${unit})`,
    `${texts.actual} (${unit})`,
    `${texts.difference} (${differenceUnit})`,
    texts.standardMin,
    texts.standardMax,
    texts.result,
    texts.remarks,
  ];
  const boundCells = [item.standardMin, item.standardMax].map(bound =>
    buildNumberCell(convertToDifferenceUnit(item, bound)),
  );
  const pointRows = rows.map(
    ({point, difference, judgement, pendingReason}) => {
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
      ];
    },
  );
  return [
    columnNames.map(name => buildTextCell(name, HEADER_STYLE)),
    ...pointRows,
  ];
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
    ...buildStatisticsRows(report.statistics, texts),
    GAP_ROW,
    ...buildTableRows(report, texts),
  ];
}
