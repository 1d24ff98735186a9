import {
  formatStandard,
  formatUnit,
  formatValue,
  getDifferenceUnit,
} from '../../measurement/index.js';
import {fitNumber, fitText, shortenLabel} from '../print/fitText.js';
import {renderPrintDocument} from '../print/renderPrintDocument.js';
import {renderTemplate} from '../print/renderTemplate.js';
import {REPORT_TEXTS} from '../reportTexts.js';
import {splitIntoChunks} from '../splitIntoChunks.js';
import {layoutDifferenceChart} from './layoutDifferenceChart.js';
import {listDrawnToleranceLines} from './listDrawnToleranceLines.js';
import {listStatistics} from './listStatistics.js';
import {
  AXIS_CHARACTER_WIDTH,
  PLOT_AREA,
  REPORT_FORM_PAGE_TEMPLATE,
  REPORT_FORM_STYLES,
} from './reportFormTemplate.js';

const ROWS_PER_TABLE = 10;
const TABLES_PER_PAGE = 3;
const ROWS_PER_PAGE = ROWS_PER_TABLE * TABLES_PER_PAGE;
// In characters. The slanted label of the first point reaches under the axis labels.
const MIN_AXIS_LENGTH = 7;

/** How many half-width characters fit on one line of each kind of cell. */
const CAPACITY = {
  project: 72,
  name: 26,
  code: 17,
  label: 12,
  value: 8,
  difference: 7,
  chartLabel: 12,
};

function buildRowView({point, difference, judgement, pendingReason}, texts) {
  return {
    label: fitText(point.label, CAPACITY.label),
    design: fitNumber(formatValue(point.designValue), CAPACITY.value),
    actual: fitNumber(formatValue(point.actualValue), CAPACITY.value),
    difference: fitNumber(difference.text, CAPACITY.difference),
    result: texts.results[pendingReason ?? judgement],
    resultClass: judgement === 'fail' ? 'failed' : '',
  };
}

function buildTableViews(rows, texts) {
  const rowsByTable = splitIntoChunks(rows, ROWS_PER_TABLE);
  return Array.from({length: TABLES_PER_PAGE}, (_, tableIndex) => {
    const tableRows = rowsByTable[tableIndex] ?? [];
    return {
      rows: tableRows.map(row => buildRowView(row, texts)),
      blankRows: Array(ROWS_PER_TABLE - tableRows.length).fill({}),
    };
  });
}

function measureAxisWidth(axisLabels) {
  const lengths = axisLabels.map(({text}) => text.length + 1);
  return Math.max(MIN_AXIS_LENGTH, ...lengths) * AXIS_CHARACTER_WIDTH;
}

function buildChartView(report, rows) {
  const columnCount = Math.min(report.rows.length, ROWS_PER_PAGE);
  const chart = layoutDifferenceChart({
    report,
    rows,
    columnCount,
    ...PLOT_AREA,
  });
  const axisWidth = measureAxisWidth(chart.axisLabels);
  return {
    ...chart,
    axisWidth,
    width: axisWidth + PLOT_AREA.width + AXIS_CHARACTER_WIDTH,
    columns: chart.columns.map(({x, label}) => ({
      x,
      label: shortenLabel(label, CAPACITY.chartLabel),
    })),
  };
}

/** The part of the view that every page of the item repeats. */
function buildItemView({project, report, language}) {
  const {workType, item} = report;
  const texts = REPORT_TEXTS[language];
  const percents = [
    ...new Set(listDrawnToleranceLines(report).map(line => line.percent)),
  ];
  return {
    texts,
    project: fitText(project.name, CAPACITY.project),
    contractNo: fitText(project.contractNo ?? '', CAPACITY.code),
    contractor: fitText(project.contractor ?? '', CAPACITY.name),
    measurer: fitText(project.measurerName ?? '', CAPACITY.name),
    workType: fitText(workType.name, CAPACITY.name),
    item: fitText(item.name, CAPACITY.name),
    standard: fitText(formatStandard(item, language) ?? '', CAPACITY.code),
    unit: formatUnit(item.unit),
    differenceUnit: formatUnit(getDifferenceUnit(item)),
    sketchId: item.sketchId,
    legend: percents.map(percent => ({
      percent,
      text: texts.tolerances[percent],
    })),
    statistics: listStatistics(report, texts),
  };
}

function renderItemPages({project, report, language}) {
  const itemView = buildItemView({project, report, language});
  const pageRows =
    report.rows.length === 0
      ? [[]]
      : splitIntoChunks(report.rows, ROWS_PER_PAGE);
  return pageRows.map((rows, pageIndex) =>
    renderTemplate(REPORT_FORM_PAGE_TEMPLATE, {
      ...itemView,
      chart: buildChartView(report, rows),
      tables: buildTableViews(rows, itemView.texts),
      pageNumber: pageIndex + 1,
      pageCount: pageRows.length,
    }),
  );
}

/** Renders `reports`, results of `buildItemReport`, as HTML for A4 landscape. Each item starts a page. */
export function renderReportForm({
  project,
  reports,
  language,
  sketchGraphics = {},
  screenMarkup,
}) {
  return renderPrintDocument({
    title: `${project.name} ${REPORT_TEXTS[language].formTitle}`,
    language,
    orientation: 'landscape',
    styles: REPORT_FORM_STYLES,
    pages: reports.flatMap(report =>
      renderItemPages({project, report, language}),
    ),
    sketchGraphics,
    screenMarkup,
  });
}
