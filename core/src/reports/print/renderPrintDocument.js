import {COLOR_TOKENS} from '../../common/index.js';
import {renderTemplate} from './renderTemplate.js';

const colors = COLOR_TOKENS.daylight;

// Margins are the padding of `.page`, because iOS ignores `@page` margins. A page
// is 3 mm shorter than A4, so that rounding never spills it onto a blank sheet.
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page {
  display: flex; flex-direction: column; break-inside: avoid;
  background: ${colors.surface}; color: ${colors.text};
  font: 9pt/1.2 'Noto Sans JP Variable', 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic', sans-serif;
  font-variant-numeric: tabular-nums; text-rendering: geometricPrecision;
}
.page + .page { break-before: page; }
.portrait .page { width: 210mm; height: 294mm; }
.landscape .page { width: 297mm; height: 207mm; }
.page table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit; }
.page th, .page td { border: 0.2mm solid ${colors.textMuted}; padding: 0 1.5mm; overflow-wrap: anywhere; }
.page th { background: ${colors.background}; font-size: 8pt; font-weight: normal; }
.page footer { color: ${colors.textMuted}; font-size: 8pt; text-align: center; }
.long { font-size: 7pt; line-height: 1.05; }
.very-long { font-size: 6pt; line-height: 1; }
.failed { color: ${colors.danger}; font-weight: bold; }
.figure { position: relative; flex: 1; }
.figure svg { position: absolute; top: 2%; left: 2%; width: 96%; height: 96%; }
.definitions { position: absolute; width: 0; height: 0; }
`;

// A sketch is defined once and referenced from each page that shows it.
const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <title>{{title}}</title>
  <style>@page { size: A4 {{orientation}}; margin: 0; }{{{styles}}}</style>
  {{{screenMarkup.head}}}
</head>
<body class="{{orientation}}">
  {{{screenMarkup.toolbar}}}
  <svg class="definitions" aria-hidden="true">
    {{#sketches}}
      {{#drawing}}
        <symbol id="sketch-{{id}}" viewBox="0 0 {{width}} {{height}}">
          <g stroke="black" stroke-linecap="round" stroke-linejoin="round">
            {{#paths}}<path d="{{d}}" stroke-width="{{strokeWidth}}" {{^isFilled}}fill="none"{{/isFilled}}/>{{/paths}}
          </g>
          {{#labels}}<text x="{{x}}" y="{{y}}" font-size="{{fontSize}}" text-anchor="{{anchor}}">{{text}}</text>{{/labels}}
        </symbol>
      {{/drawing}}
      {{#uri}}
        <symbol id="sketch-{{id}}" viewBox="0 0 {{widthPx}} {{heightPx}}">
          <image href="{{uri}}" width="{{widthPx}}" height="{{heightPx}}"/>
        </symbol>
      {{/uri}}
    {{/sketches}}
  </svg>
  <main>{{#pages}}{{{.}}}{{/pages}}</main>
</body>
</html>`;

/**
 * Wraps rendered `pages` in a self-contained A4 document. A page shows a sketch
 * of `sketchGraphics` with `<use href="#sketch-ID">`. `screenMarkup` is trusted
 * HTML, `{head, toolbar}`, for showing the document in a browser.
 */
export function renderPrintDocument({
  title,
  language,
  orientation,
  styles,
  pages,
  sketchGraphics,
  screenMarkup,
}) {
  return renderTemplate(TEMPLATE, {
    title,
    language,
    orientation,
    styles: BASE_STYLES + styles,
    pages,
    sketches: Object.entries(sketchGraphics).map(([id, graphic]) => ({
      ...graphic,
      id,
    })),
    screenMarkup,
  });
}
