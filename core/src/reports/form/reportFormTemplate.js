import {COLOR_TOKENS} from '../../common/index.js';

const colors = COLOR_TOKENS.daylight;

/** The chart's plot area in SVG units. Its labels lie left of it and below it. */
export const PLOT_AREA = {width: 690, height: 204, labelHeight: 10};
export const AXIS_CHARACTER_WIDTH = 6;

export const REPORT_FORM_STYLES = `
.page { gap: 2.5mm; padding: 12mm 12mm 5mm; }
.page h1 { font-size: 16pt; letter-spacing: 0.04em; text-align: center; }
.page h1:lang(ja) { letter-spacing: 0.5em; }
.summary tr { height: 7mm; }
.statistics tr { height: 5.6mm; text-align: center; }
.statistics td { font-size: 10pt; font-weight: bold; }
.panels { display: flex; flex: 1; gap: 2.5mm; }
.panel { display: flex; flex: 1; flex-direction: column; border: 0.2mm solid ${colors.textMuted}; }
.panel.sketch { flex: 0 0 72mm; }
.panel header { display: flex; gap: 5mm; padding: 1.5mm 2mm 0; font-size: 8pt; }
.panel h2 { flex: 1; font-size: inherit; font-weight: normal; }
.panel header svg { width: 8mm; height: 2mm; margin-right: 1mm; }
.chart { font-size: 10px; text-anchor: end; }
.grid-line { stroke: ${colors.border}; stroke-width: 0.5; }
.axis { fill: none; stroke: ${colors.textMuted}; stroke-width: 0.7; }
.tolerance-100 { stroke: ${colors.danger}; stroke-width: 1.3; }
.tolerance-80 { stroke: ${colors.warning}; stroke-width: 0.8; stroke-dasharray: 6 3; }
.tolerance-50 { stroke: ${colors.success}; stroke-width: 0.8; stroke-dasharray: 1.5 2.5; }
.series { fill: none; stroke: ${colors.accent}; stroke-width: 1.4; stroke-linejoin: round; }
.marker { fill: ${colors.accent}; }
.failed-marker { fill: none; stroke: ${colors.danger}; stroke-width: 1.5; }
.points { display: flex; gap: 2.5mm; align-items: flex-start; }
.points tr { height: 5.8mm; }
.points thead tr { height: 8mm; }
.points th { padding: 0; line-height: 1.1; }
.points td { padding: 0 1mm; }
.points .number { text-align: right; white-space: nowrap; }
.points .result { padding: 0; font-size: 7.5pt; text-align: center; }
`;

const SUMMARY_TEMPLATE = `
<table class="summary">
  <colgroup>
    <col width="8%"><col width="21%"><col width="8%"><col width="17%">
    <col width="8%"><col width="12%"><col width="8%"><col width="18%">
  </colgroup>
  <tr>
    <th>{{texts.project}}</th><td colspan="3" class="{{project.sizeClass}}">{{project.text}}</td>
    <th>{{texts.contractNo}}</th><td class="{{contractNo.sizeClass}}">{{contractNo.text}}</td>
    <th>{{texts.contractor}}</th><td class="{{contractor.sizeClass}}">{{contractor.text}}</td>
  </tr>
  <tr>
    <th>{{texts.workType}}</th><td class="{{workType.sizeClass}}">{{workType.text}}</td>
    <th>{{texts.item}}</th><td class="{{item.sizeClass}}"><b>{{item.text}}</b></td>
    <th>{{texts.standard}}</th><td class="{{standard.sizeClass}}"><b>{{standard.text}}</b></td>
    <th>{{texts.measurer}}</th><td class="{{measurer.sizeClass}}">{{measurer.text}}</td>
  </tr>
</table>`;

const CHART_TEMPLATE = `
<svg class="chart" viewBox="-{{chart.axisWidth}} -2 {{chart.width}} 258">
  {{#chart.columns}}
    <path class="grid-line" d="M{{x}} 0V${PLOT_AREA.height}"/>
    <text transform="translate({{x}} ${PLOT_AREA.height}) rotate(-45)" x="-4" y="9">{{label}}</text>
  {{/chart.columns}}
  <rect class="axis" width="${PLOT_AREA.width}" height="${PLOT_AREA.height}"/>
  <path class="axis" d="M0 {{chart.zeroY}}H${PLOT_AREA.width}"/>
  {{#chart.toleranceLines}}<path class="tolerance-{{percent}}" d="M0 {{y}}H${PLOT_AREA.width}"/>{{/chart.toleranceLines}}
  {{#chart.axisLabels}}<text x="-5" y="{{y}}" dy="3.5">{{text}}</text>{{/chart.axisLabels}}
  <path class="series" d="{{chart.linePath}}"/>
  {{#chart.markers}}
    <circle class="marker" cx="{{x}}" cy="{{y}}" r="2.8"/>
    {{#isFailed}}<circle class="failed-marker" cx="{{x}}" cy="{{y}}" r="6"/>{{/isFailed}}
  {{/chart.markers}}
</svg>`;

const POINT_TABLE_TEMPLATE = `
<table>
  <colgroup><col width="27%"><col width="19%"><col width="19%"><col width="17%"><col width="18%"></colgroup>
  <thead>
    <tr>
      <th>{{texts.point}}</th>
      <th>{{texts.design}}<br>({{unit}})</th>
      <th>{{texts.actual}}<br>({{unit}})</th>
      <th>{{texts.difference}}<br>({{differenceUnit}})</th>
      <th>{{texts.result}}</th>
    </tr>
  </thead>
  {{#rows}}
    <tr>
      <td class="{{label.sizeClass}}">{{label.text}}</td>
      <td class="number" style="font-size: {{design.sizePercent}}%">{{design.text}}</td>
      <td class="number" style="font-size: {{actual.sizePercent}}%">{{actual.text}}</td>
      <td class="number {{resultClass}}" style="font-size: {{difference.sizePercent}}%">{{difference.text}}</td>
      <td class="result {{resultClass}}">{{result}}</td>
    </tr>
  {{/rows}}
  {{#blankRows}}<tr><td></td><td></td><td></td><td></td><td></td></tr>{{/blankRows}}
</table>`;

export const REPORT_FORM_PAGE_TEMPLATE = `
<section class="page">
  <h1>{{texts.formTitle}}</h1>
  ${SUMMARY_TEMPLATE}
  <div class="panels">
    <div class="panel">
      <header>
        <h2>{{texts.difference}} ({{differenceUnit}})</h2>
        {{#legend}}<span><svg><path class="tolerance-{{percent}}" d="M0 3.5H30"/></svg>{{text}}</span>{{/legend}}
      </header>
      <div class="figure">${CHART_TEMPLATE}</div>
    </div>
    <div class="panel sketch">
      <header><h2>{{texts.sketch}}</h2></header>
      <div class="figure">{{#sketchId}}<svg><use href="#sketch-{{sketchId}}"/></svg>{{/sketchId}}</div>
    </div>
  </div>
  <table class="statistics">
    <tr>{{#statistics}}<th>{{name}}</th>{{/statistics}}</tr>
    <tr>{{#statistics}}<td>{{text}}</td>{{/statistics}}</tr>
  </table>
  <div class="points">{{#tables}}${POINT_TABLE_TEMPLATE}{{/tables}}</div>
  <footer>{{pageNumber}} / {{pageCount}}</footer>
</section>`;
