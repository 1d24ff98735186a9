import {COLOR_TOKENS} from '../../common/index.js';

const colors = COLOR_TOKENS.daylight;

// The wider left margin leaves room for a binder's holes.
export const PHOTO_ALBUM_STYLES = `
.page { gap: 3mm; padding: 10mm 10mm 5mm 20mm; }
.page > header { display: flex; flex: 0 0 6mm; gap: 6mm; align-items: flex-end; justify-content: space-between; }
.page > header b { white-space: nowrap; }
.page footer { margin-top: auto; }
.page.cover { justify-content: space-between; padding: 70mm 25mm 45mm 35mm; }
.cover h1 { padding-bottom: 8mm; border-bottom: 0.6mm solid; font-size: 26pt; text-align: center; }
.cover h1:lang(ja) { font-size: 32pt; letter-spacing: 0.4em; text-indent: 0.4em; }
.cover h2 { margin-top: 8mm; font-size: 18pt; font-weight: normal; text-align: center; overflow-wrap: anywhere; }
.cover th, .cover td { height: 12mm; padding: 1mm 4mm; font-size: 11pt; }
.cover th { width: 36mm; }
.entry { display: flex; flex: none; gap: 3mm; height: 84mm; }
.photo {
  display: flex; flex: 0 0 112mm; align-items: center; justify-content: center;
  background: ${colors.background}; color: ${colors.textMuted};
}
.photo img { width: 112mm; height: 84mm; object-fit: contain; }
.caption { display: flex; flex: 1; flex-direction: column; }
.caption tr { height: 5.4mm; }
.caption th { width: 18mm; }
.caption .figure, .caption p { border: 0.2mm solid ${colors.textMuted}; border-top: 0; }
.caption p { padding: 0.8mm 1.5mm; font-size: 8pt; }
`;

export const COVER_TEMPLATE = `
<section class="page cover">
  <div>
    <h1>{{texts.albumTitle}}</h1>
    <h2>{{workType.name}}</h2>
  </div>
  <table>
    <tr><th>{{texts.project}}</th><td>{{project.name}}</td></tr>
    <tr><th>{{texts.contractNo}}</th><td>{{project.contractNo}}</td></tr>
    <tr><th>{{texts.contractor}}</th><td>{{project.contractor}}</td></tr>
    <tr><th>{{texts.period}}</th><td>{{period}}</td></tr>
    <tr><th>{{texts.photoCount}}</th><td>{{photoCount}}</td></tr>
    {{#volume}}<tr><th>{{texts.volume}}</th><td>{{number}} / {{count}}</td></tr>{{/volume}}
  </table>
</section>`;

export const PHOTO_PAGE_TEMPLATE = `
<section class="page">
  <header><span class="{{project.sizeClass}}">{{project.text}}</span><b>{{texts.albumTitle}}</b></header>
  {{#entries}}
    <article class="entry">
      <div class="photo">
        {{#imageUri}}<img src="{{imageUri}}" alt="{{item.text}} {{point.text}}">{{/imageUri}}
        {{^imageUri}}{{texts.fileMissing}}{{/imageUri}}
      </div>
      <div class="caption">
        <table>
          <tr><th>{{texts.photoNumber}}</th><td><b>{{photoNumber}}</b></td></tr>
          <tr><th>{{texts.workType}}</th><td class="{{workType.sizeClass}}">{{workType.text}}</td></tr>
          <tr><th>{{texts.item}}</th><td class="{{item.sizeClass}}">{{item.text}}</td></tr>
          <tr><th>{{texts.point}}</th><td class="{{point.sizeClass}}">{{point.text}}</td></tr>
          <tr><th>{{texts.date}}</th><td>{{date}}</td></tr>
          <tr><th>{{texts.design}}</th><td>{{values.design}}</td></tr>
          <tr><th>{{texts.actual}}</th><td>{{values.actual}}</td></tr>
          <tr><th>{{texts.difference}}</th><td>{{values.difference}}</td></tr>
        </table>
        {{#isAltered}}<p class="failed">{{texts.altered}}</p>{{/isAltered}}
        {{#isOutdated}}<p class="failed">{{texts.outdated}}</p>{{/isOutdated}}
        <div class="figure">{{#sketchId}}<svg><use href="#sketch-{{sketchId}}"/></svg>{{/sketchId}}</div>
      </div>
    </article>
  {{/entries}}
  <footer>{{pageNumber}} / {{pageCount}}</footer>
</section>`;
