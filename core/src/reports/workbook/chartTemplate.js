import {CHART_COLUMN_COUNT, SHEET_ROWS} from './sheetLayout.js';

const DRAWING_NAMESPACE =
  'http://schemas.openxmlformats.org/drawingml/2006/main';
const CHART_NAMESPACE =
  'http://schemas.openxmlformats.org/drawingml/2006/chart';
export const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
export const CHART_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.drawingml.chart+xml';

/** Compression takes most of a workbook's time, and write-excel-file has no option to reduce it. */
function removeIndentation(xml) {
  return xml.replace(/\n */g, '');
}

// Anchors count from zero. The shape id 1 is the sketch's.
export const ANCHOR_XML = removeIndentation(`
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
</xdr:twoCellAnchor>`);

const AXIS_LINE_XML =
  '<c:spPr><a:ln w="6350"><a:solidFill><a:srgbClr val="{{axisColor}}"/></a:solidFill></a:ln></c:spPr>';

// Excel rejects a chart whose elements are not in the order of the ECMA-376 schema.
export const CHART_TEMPLATE = removeIndentation(`
<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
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
          <c:tx><c:v>{{name}}</c:v></c:tx>
          <c:spPr><a:ln w="12700"><a:solidFill><a:srgbClr val="{{color}}"/></a:solidFill><a:prstDash val="{{dash}}"/></a:ln></c:spPr>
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
        ${AXIS_LINE_XML}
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
        ${AXIS_LINE_XML}
        <c:crossAx val="1"/>
        <c:crosses val="autoZero"/>
        <c:crossBetween val="between"/>
      </c:valAx>
    </c:plotArea>
    <c:legend>
      <c:legendPos val="t"/>
      {{#series}}{{^isInLegend}}
      <c:legendEntry><c:idx val="{{index}}"/><c:delete val="1"/></c:legendEntry>
      {{/isInLegend}}{{/series}}
      <c:overlay val="0"/>
    </c:legend>
    <c:plotVisOnly val="1"/>
    <c:dispBlanksAs val="gap"/>
  </c:chart>
  <c:spPr><a:noFill/><a:ln><a:noFill/></a:ln></c:spPr>
</c:chartSpace>`);
