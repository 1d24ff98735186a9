import {printedPageHeaderFooter} from 'write-excel-file/features';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import {inspectCapture} from '../../photo/index.js';
import {buildSheetData, COLUMN_WIDTH} from './buildSheetData.js';
import {chartFeature} from './chartFeature.js';
import {printSetupFeature} from './printSetupFeature.js';
import {CHART_COLUMN_COUNT, COLUMN_COUNT, SHEET_ROWS} from './sheetLayout.js';

const MAX_SHEET_NAME_LENGTH = 31;
const MAX_WORK_TYPE_NAME_LENGTH = 14;
// One line of full-width characters across A4.
const MAX_MARGIN_TEXT_LENGTH = 50;
const SHEET_NAME_FORBIDDEN_CHARACTERS =
  /[\u0000-\u001f[\]:*?/\\'［］：＊？／＼￥]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const SKETCH_BOX_PX = {left: 6, top: 24, width: 200, height: 280};
const SCREEN_DPI = 96;

function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trim();
}

/** The leading number keeps truncated names unique. */
function formatSheetName({workType, item}, sheetIndex) {
  const workTypeName = truncateText(workType.name, MAX_WORK_TYPE_NAME_LENGTH);
  const name = `${sheetIndex + 1} ${workTypeName} ${item.name}`;
  return truncateText(name, MAX_SHEET_NAME_LENGTH).replace(
    SHEET_NAME_FORBIDDEN_CHARACTERS,
    '_',
  );
}

/** In a printed page's header or footer, a single `&` starts a formatting code. */
function formatMarginText(text) {
  const line =
    text.length > MAX_MARGIN_TEXT_LENGTH
      ? `${truncateText(text, MAX_MARGIN_TEXT_LENGTH)}…`
      : text;
  return line.replace(/&/g, '&&');
}

function buildSketchImage(jpegBytes) {
  const {widthPx, heightPx} = inspectCapture(jpegBytes);
  const scale = Math.min(
    SKETCH_BOX_PX.width / widthPx,
    SKETCH_BOX_PX.height / heightPx,
  );
  const width = Math.round(widthPx * scale);
  const height = Math.round(heightPx * scale);
  return {
    content: jpegBytes,
    contentType: 'image/jpeg',
    width,
    height,
    dpi: SCREEN_DPI,
    anchor: {row: SHEET_ROWS.figures, column: CHART_COLUMN_COUNT + 1},
    offsetX: SKETCH_BOX_PX.left + (SKETCH_BOX_PX.width - width) / 2,
    offsetY: SKETCH_BOX_PX.top + (SKETCH_BOX_PX.height - height) / 2,
  };
}

/**
 * Resolves to the bytes of an `.xlsx` workbook with a sheet for each of `reports`,
 * results of `buildItemReport`. `sketchJpegs` maps sketch ids to JPEG bytes.
 */
export async function buildReportWorkbook({
  project,
  reports,
  language,
  sketchJpegs = {},
}) {
  const sheets = reports.map((report, sheetIndex) => {
    const {workType, item} = report;
    const sketchJpeg = sketchJpegs[item.sketchId];
    return {
      sheet: formatSheetName(report, sheetIndex),
      data: buildSheetData({project, report, language}),
      columns: Array(COLUMN_COUNT).fill({width: COLUMN_WIDTH}),
      images: sketchJpeg && [buildSketchImage(sketchJpeg)],
      orientation: 'portrait',
      showGridLines: false,
      printedPageHeader: {left: formatMarginText(project.name)},
      printedPageFooter: {
        left: formatMarginText(`${workType.name} · ${item.name}`),
        right: '&P / &N',
      },
      report,
      language,
    };
  });
  const workbook = writeExcelFile(sheets, {
    fontFamily: 'Yu Gothic',
    fontSize: 10,
    features: [chartFeature, printSetupFeature, printedPageHeaderFooter],
  });
  return new Uint8Array(await workbook.toArrayBuffer());
}
