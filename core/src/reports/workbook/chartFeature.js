import {COLOR_TOKENS} from '../../common/index.js';
import {formatUnit, getDifferenceUnit} from '../../measurement/index.js';
import {renderTemplate} from '../print/renderTemplate.js';
import {REPORT_TEXTS} from '../reportTexts.js';
import {
  ANCHOR_XML,
  CHART_CONTENT_TYPE,
  CHART_TEMPLATE,
  RELATIONSHIP_NAMESPACE,
} from './chartTemplate.js';
import {formatSheetReference} from './formatSheetReference.js';
import {
  getLastRowNumber,
  listInnerLines,
  SHEET_COLUMNS,
  SHEET_ROWS,
} from './sheetLayout.js';

const LINE_STYLES_BY_PERCENT = {
  100: {color: formatColor('danger'), dash: 'solid'},
  80: {color: formatColor('warning'), dash: 'dash'},
  50: {color: formatColor('success'), dash: 'sysDot'},
};

function formatColor(tokenName) {
  return COLOR_TOKENS.daylight[tokenName].replace('#', '');
}

function listSeries(report, texts) {
  const unit = formatUnit(getDifferenceUnit(report.item));
  const differenceSeries = {
    name: `${texts.difference} (${unit})`,
    column: SHEET_COLUMNS.difference,
    color: formatColor('accent'),
    dash: 'solid',
    marker: 'circle',
  };
  const boundLines = report.toleranceLines
    .filter(line => line.percent === 100)
    .map(line => ({...line, column: SHEET_COLUMNS[line.side]}));
  const toleranceSeries = [...boundLines, ...listInnerLines(report)].map(
    ({percent, column}) => ({
      name: texts.tolerances[percent],
      column,
      ...LINE_STYLES_BY_PERCENT[percent],
      // A line needs two points, so a single point's tolerance is a dash.
      marker: report.rows.length > 1 ? 'none' : 'dash',
    }),
  );
  return [differenceSeries, ...toleranceSeries];
}

function renderChart({sheet, report, language}) {
  const formatColumnReference = column =>
    formatSheetReference(
      sheet,
      `$${column}$${SHEET_ROWS.firstPoint}:$${column}$${getLastRowNumber(report)}`,
    );
  const allSeries = listSeries(report, REPORT_TEXTS[language]);

  return renderTemplate(CHART_TEMPLATE, {
    axisColor: formatColor('textMuted'),
    labelsReference: formatColumnReference(SHEET_COLUMNS.label),
    series: allSeries.map((series, index) => ({
      ...series,
      index,
      // The upper and the lower line of one percentage share a legend entry.
      isInLegend: series.name !== allSeries[index - 1]?.name,
      valuesReference: formatColumnReference(series.column),
    })),
  });
}

function getChartPath(sheetIndex) {
  return `charts/chart${sheetIndex + 1}.xml`;
}

/** A write-excel-file feature: adds a native line chart of the cells of each sheet's `report`. */
export const chartFeature = {
  files: {
    transform: {
      '[Content_Types].xml': {
        insert: sheets =>
          sheets
            .map(
              (_, index) =>
                `<Override PartName="/xl/${getChartPath(index)}" ContentType="${CHART_CONTENT_TYPE}"/>`,
            )
            .join(''),
      },
      'xl/drawings/drawing{id}.xml': {insert: () => ANCHOR_XML},
      'xl/drawings/_rels/drawing{id}.xml.rels': {
        insert: (_, {sheetIndex}) =>
          `<Relationship Id="rId-chart" Type="${RELATIONSHIP_NAMESPACE}/chart" Target="../${getChartPath(sheetIndex)}"/>`,
      },
    },
    write: {
      files: sheets =>
        Object.fromEntries(
          sheets.map((sheet, index) => [
            `xl/${getChartPath(index)}`,
            renderChart(sheet),
          ]),
        ),
    },
  },
};
