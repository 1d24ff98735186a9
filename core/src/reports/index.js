export {formatSnapshotRow} from './album/formatSnapshotRow.js';
export {listAlbumEntries} from './album/listAlbumEntries.js';
export {
  PHOTOS_PER_ALBUM_PAGE,
  renderPhotoAlbum,
} from './album/renderPhotoAlbum.js';
export {formatMeasurementCsv} from './csv/formatMeasurementCsv.js';
export {buildItemReport} from './form/buildItemReport.js';
export {layoutDifferenceChart} from './form/layoutDifferenceChart.js';
export {renderReportForm} from './form/renderReportForm.js';
export {listItemsByWorkType} from './listItemsByWorkType.js';
export {shortenLabel} from './print/fitText.js';
export {REPORT_TEXTS} from './reportTexts.js';
export {splitIntoVolumes} from './splitIntoVolumes.js';
export {buildReportWorkbook} from './workbook/buildReportWorkbook.js';
