import {
  buildItemReport,
  buildReportWorkbook,
  renderReportForm,
  REPORT_TEXTS,
  splitIntoVolumes,
  throwIfAborted,
} from '@sokuten/core';

import {formatExportFileName} from '../archives/formatExportFileName.js';
import {renderSketchJpeg} from '../sketches/renderSketchJpeg.js';
import {loadPrintableSketches} from './loadPrintableSketches.js';

export const REPORT_MIME_TYPES = {
  pdf: 'application/pdf',
  excel: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function writePdf(form, uri) {
  return async (dispatch, getState, {fileSystem, printer}) => {
    const items = form.reports.map(report => report.item);
    const sketchGraphics = await dispatch(loadPrintableSketches(items));
    const pdf = await printer.printToPdf({
      html: renderReportForm({...form, sketchGraphics}),
      orientation: 'landscape',
    });
    await fileSystem.moveFile(pdf.uri, uri);
  };
}

function writeWorkbook(form, uri) {
  return async (dispatch, getState, {fileSystem}) => {
    const sketchJpegs = {};
    for (const sketchId of new Set(
      form.reports.map(report => report.item.sketchId),
    )) {
      const jpeg = await dispatch(
        renderSketchJpeg(getState().sketches[sketchId]),
      );
      sketchJpegs[sketchId] = jpeg?.bytes;
    }
    await fileSystem.writeFile(
      uri,
      await buildReportWorkbook({...form, sketchJpegs}),
    );
  };
}

/** Writing a file blocks the thread. This lets the progress render and a press on Cancel arrive first. */
function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve));
}

const FORMATS = {
  pdf: {extension: 'pdf', writeFile: writePdf},
  excel: {extension: 'xlsx', writeFile: writeWorkbook},
};

/**
 * Writes the report form of `scope`, `{name, entries: [{workType, item}]}`, as 'pdf'
 * or 'excel'. Resolves to `[{uri, fileName, itemCount}]`: one file unless the report is long.
 */
export function writeReportFiles({
  project,
  scope,
  format,
  language,
  signal,
  onProgress,
}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    const {extension, writeFile} = FORMATS[format];
    const directory = `reports/${crypto.createUuid()}`;
    const volumes = splitIntoVolumes(scope.entries);

    const files = [];
    for (const [volumeIndex, entries] of volumes.entries()) {
      onProgress({completedCount: volumeIndex, totalCount: volumes.length});
      await yieldToEventLoop();
      throwIfAborted(signal);
      const fileName = formatExportFileName({
        name: scope.name,
        suffix: REPORT_TEXTS[language].formTitle,
        extension,
        partNumber: volumeIndex + 1,
        partCount: volumes.length,
      });
      const uri = fileSystem.getTemporaryUri(`${directory}/${fileName}`);
      await dispatch(
        writeFile(
          {project, reports: entries.map(buildItemReport), language},
          uri,
        ),
      );
      files.push({uri, fileName, itemCount: entries.length});
    }
    throwIfAborted(signal);
    return files;
  };
}
