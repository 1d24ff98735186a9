import {COLOR_TOKENS} from '../../common/index.js';
import {renderTemplate} from '../print/renderTemplate.js';
import {formatSheetReference} from './formatSheetReference.js';
import {CHART_COLUMN_COUNT, SHEET_COLUMNS, SHEET_ROWS} from './sheetLayout.js';

const DRAWING_NAMESPACE =
  'http://schemas.openxmlformats.org/drawingml/2006/main';
const CHART_NAMESPACE =
  'http://schemas.openxmlformats.org/drawingml/2006/chart';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CHART_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.drawingml.chart+xml';

// Anchors count from zero. The shape id 1 is the sketch's.
const ANCHOR_XML = `
<xdr:twoCellAnchor>
  <xdr:from>
    <xdr:col>0</xdr:col><xdr:colOff>0</xdr:colOff>
    <xdr:row>${SHEET_ROWS.figures - 1}</xdr:row><xdr:rowOff>0</xdr:rowOff>
  </xdr:from>
  <xdr:to>
    <xdr:col>${CHART_COLUMN_COUNT}</xdr:col><xdr:colOff>0</xdr:colOff>
    <xdr:row>${SHEET_ROWS.figures}</xdr:row><xdr:rowOff>0</xdr:rowOff>
  </xdr:to>
  <xdr:graphicFrame macro="">
    <xdr:nvGraphicFramePr><xdr:cNvPr id="2" name="Chart"/><xdr:cNvGraphicFramePr/></xdr:nvGraphicFramePr>
    <xdr:xfrm><a:off x="0" y="0"/><a:ext cx="0" cy="0"/></xdr:xfrm>
    <a:graphic>
      <a:graphicData uri="${CHART_NAMESPACE}">
        <c:chart xmlns:c="${CHART_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}" r:id="rId-chart"/>
      </a:graphicData>
    </a:graphic>
  </xdr:graphicFrame>
  <xdr:clientData/>
</xdr:twoCellAnchor>`;

// Excel rejects a chart whose elements are not in the order of the ECMA-376 schema.
const CHART_TEMPLATE = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<c:chartSpace xmlns:c="${CHART_NAMESPACE}" xmlns:a="${DRAWING_NAMESPACE}">
  <c:roundedCorners val="0"/>
  <c:chart>
    <c:autoTitleDeleted val="1"/>
    <c:plotArea>
      <c:lineChart>
        <c:grouping val="standard"/>
        <c:varyColors val="0"/>
        {{#series}}
        <c:ser>
          <c:idx val="{{index}}"/>
          <c:order val="{{index}}"/>
          <c:tx><c:strRef><c:f>{{nameReference}}</c:f></c:strRef></c:tx>
          <c:spPr><a:ln w="12700"><a:solidFill><a:srgbClr val="{{color}}"/></a:solidFill></a:ln></c:spPr>
          <c:marker>
            <c:symbol val="{{marker}}"/>
            <c:size val="4"/>
            <c:spPr><a:solidFill><a:srgbClr val="{{color}}"/></a:solidFill></c:spPr>
          </c:marker>
          <c:cat><c:strRef><c:f>{{labelsReference}}</c:f></c:strRef></c:cat>
          <c:val><c:numRef><c:f>{{valuesReference}}</c:f></c:numRef></c:val>
          <c:smooth val="0"/>
        </c:ser>
        {{/series}}
        <c:marker val="1"/>
        <c:axId val="1"/>
        <c:axId val="2"/>
      </c:lineChart>
      <c:catAx>
        <c:axId val="1"/>
        <c:scaling><c:orientation val="minMax"/></c:scaling>
        <c:delete val="0"/>
        <c:axPos val="b"/>
        <c:majorTickMark val="none"/>
        <c:minorTickMark val="none"/>
        <c:tickLblPos val="low"/>
        <c:crossAx val="2"/>
        <c:crosses val="autoZero"/>
      </c:catAx>
      <c:valAx>
        <c:axId val="2"/>
        <c:scaling><c:orientation val="minMax"/></c:scaling>
        <c:delete val="0"/>
        <c:axPos val="l"/>
        <c:majorTickMark val="out"/>
        <c:minorTickMark val="none"/>
        <c:tickLblPos val="nextTo"/>
        <c:crossAx val="1"/>
        <c:crosses val="autoZero"/>
        <c:crossBetween val="between"/>
      </c:valAx>
    </c:plotArea>
    <c:legend><c:legendPos val="t"/><c:overlay val="0"/></c:legend>
    <c:plotVisOnly val="1"/>
    <c:dispBlanksAs val="gap"/>
  </c:chart>
  <c:spPr><a:noFill/><a:ln><a:noFill/></a:ln></c:spPr>
</c:chartSpace>`;

function renderChart({sheet, report}) {
  const {accent, danger} = COLOR_TOKENS.daylight;
  const lastRow = SHEET_ROWS.tableHeader + Math.max(report.rows.length, 1);
  const formatColumnReference = column =>
    formatSheetReference(
      sheet,
      `$${column}$${SHEET_ROWS.firstPoint}:$${column}$${lastRow}`,
    );

  const differenceSeries = {
    column: SHEET_COLUMNS.difference,
    color: accent,
    marker: 'circle',
  };
  const boundSeries = ['standardMin', 'standardMax']
    .filter(bound => report.item[bound] !== null)
    // A line needs two points, so a single point's bound is a dash.
    .map(bound => ({
      column: SHEET_COLUMNS[bound],
      color: danger,
      marker: report.rows.length > 1 ? 'none' : 'dash',
    }));

  return renderTemplate(CHART_TEMPLATE, {
    labelsReference: formatColumnReference(SHEET_COLUMNS.label),
    series: [differenceSeries, ...boundSeries].map(
      ({column, color, marker}, index) => ({
        index,
        marker,
        color: color.replace('#', ''),
        nameReference: formatSheetReference(
          sheet,
          `$${column}$${SHEET_ROWS.tableHeader}`,
        ),
        valuesReference: formatColumnReference(column),
      }),
    ),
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
