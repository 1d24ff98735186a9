// PHOTO.XML and its DTD, after MLIT's デジタル写真管理情報基準 of March 2023.
import {escapeXml} from '../common/xml.js';
import {concatenateBytes} from '../common/concatenateBytes.js';
import {DELIVERY_PATHS} from './deliveryPlan.js';
import {encodeShiftJis} from './shiftJis.js';

const STANDARD_VERSION = '土木202303-01';
const XML_DECLARATION = '<?xml version="1.0" encoding="Shift_JIS"?>';
const LINE_BREAK = '\r\n';

const CONTENT_MODELS = {
  photodata: '基礎情報, 写真情報+, ソフトメーカ用TAG*',
  基礎情報: '写真フォルダ名, 参考図フォルダ名?, 適用要領基準',
  写真情報:
    '写真ファイル情報, 撮影工種区分, 付加情報*, 撮影情報, 代表写真, 提出頻度写真, 施工管理値?, 請負者説明文?',
  写真ファイル情報:
    'シリアル番号, 写真ファイル名, 写真ファイル日本語名?, メディア番号',
  撮影工種区分:
    '写真-大分類, 写真区分?, 工種?, 種別?, 細別?, 写真タイトル, 工種区分予備*',
  付加情報:
    '参考図ファイル名, 参考図ファイル日本語名?, 参考図タイトル, 付加情報予備*',
  撮影情報: '撮影箇所?, 撮影年月日',
};
const ELEMENT_NAME = /[^\s,?*+]+/g;

/** Most lines repeat for every photo, so each distinct line is encoded once. */
function encodeLines(lines) {
  const bytesByLine = new Map();
  for (const line of new Set(lines)) {
    bytesByLine.set(line, encodeShiftJis(line + LINE_BREAK));
  }
  return concatenateBytes(lines.map(line => bytesByLine.get(line)));
}

export function encodePhotoDtd() {
  const lines = [XML_DECLARATION];
  for (const [name, contentModel] of Object.entries(CONTENT_MODELS)) {
    const textElementNames = contentModel
      .match(ELEMENT_NAME)
      .filter(childName => !(childName in CONTENT_MODELS));
    lines.push(
      `<!ELEMENT ${name} (${contentModel})>`,
      ...textElementNames.map(childName => `<!ELEMENT ${childName} (#PCDATA)>`),
    );
  }
  lines.push('<!ATTLIST photodata DTD_version CDATA #FIXED "05">');
  return encodeLines(lines);
}

/** Returns the element's one line, or no lines when `value` is null. */
function renderText(name, value) {
  return value === null
    ? []
    : [`<${name}>${escapeXml(String(value))}</${name}>`];
}

function renderGroup(name, children) {
  return [`<${name}>`].concat(...children, `</${name}>`);
}

function renderPhoto(photoFile, mediumNumber, fileNamesBySketch) {
  const {serialNumber, fileName, fields, references} = photoFile;
  return renderGroup('写真情報', [
    renderGroup('写真ファイル情報', [
      renderText('シリアル番号', serialNumber),
      renderText('写真ファイル名', fileName),
      renderText('メディア番号', mediumNumber),
    ]),
    renderGroup('撮影工種区分', [
      renderText('写真-大分類', fields.largeClassification),
      renderText('写真区分', fields.photoClassification),
      renderText('工種', fields.constructionType),
      renderText('種別', fields.middleClassification),
      renderText('細別', fields.smallClassification),
      renderText('写真タイトル', fields.title),
    ]),
    ...references.map(({sketch, title}) =>
      renderGroup('付加情報', [
        renderText('参考図ファイル名', fileNamesBySketch.get(sketch)),
        renderText('参考図タイトル', title),
      ]),
    ),
    renderGroup('撮影情報', [
      renderText('撮影箇所', fields.shootingSpot),
      renderText('撮影年月日', fields.shootingDate),
    ]),
    renderText('代表写真', Number(fields.isRepresentative)),
    renderText('提出頻度写真', Number(fields.isFrequencyOfSubmission)),
    renderText('施工管理値', fields.controlValues),
    renderText('請負者説明文', fields.contractorRemarks),
  ]);
}

/** Writes the one PHOTO.XML of a `planDelivery` result. It lists the photos of all media. */
export function encodePhotoXml({media, sketchFiles}) {
  const fileNamesBySketch = new Map(
    sketchFiles.map(({sketch, fileName}) => [sketch, fileName]),
  );
  const sketchDirectory =
    sketchFiles.length > 0 ? DELIVERY_PATHS.sketchDirectory : null;
  const header = renderGroup('基礎情報', [
    renderText('写真フォルダ名', DELIVERY_PATHS.photoDirectory),
    renderText('参考図フォルダ名', sketchDirectory),
    renderText('適用要領基準', STANDARD_VERSION),
  ]);
  const photos = media.flatMap(({mediumNumber, photoFiles}) =>
    photoFiles.flatMap(file =>
      renderPhoto(file, mediumNumber, fileNamesBySketch),
    ),
  );
  const lines = [
    XML_DECLARATION,
    '<!DOCTYPE photodata SYSTEM "PHOTO05.DTD">',
    '<photodata DTD_version="05">',
    ...header,
    ...photos,
    '</photodata>',
  ];
  return encodeLines(lines);
}
