import {
  AppError,
  decodeTableFile,
  MAX_TABLE_LENGTH,
  parsePointTable,
} from '@sokuten/core';
import {useState} from 'react';

import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';

// Android's file providers label a CSV file with any of these.
const TABLE_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

function parseReadableTable(text) {
  const table = parsePointTable(text);
  if (table.rows.length === 0) {
    const [{errorCode, ...details}] = table.errors;
    throw new AppError(
      errorCode,
      `The table has no readable row: ${errorCode}`,
      details,
    );
  }
  return table;
}

/** Reads a table from the clipboard or a file. `table` is the result of `parsePointTable`, or null. */
export function useTableSource() {
  const {clipboard, documentPicker, fileSystem} = useServices();
  const {run, isRunning, errorText} = useTask({hasInlineError: true});
  const [table, setTable] = useState(null);

  async function readClipboard() {
    setTable(parseReadableTable(await clipboard.readText()));
  }

  async function readFile() {
    const [file] = await documentPicker.pickFiles({
      mimeTypes: TABLE_MIME_TYPES,
    });
    if (!file) {
      return;
    }
    try {
      const size = await fileSystem.getSize(file.uri);
      if (size > MAX_TABLE_LENGTH) {
        throw new AppError(
          'tableTooLarge',
          `The file has ${size} bytes; the maximum is ${MAX_TABLE_LENGTH}`,
        );
      }
      const text = decodeTableFile(await fileSystem.readBytes(file.uri));
      setTable(parseReadableTable(text));
    } finally {
      await fileSystem.deleteFile(file.uri);
    }
  }

  return {
    table,
    errorText,
    isReading: isRunning,
    pasteCells: () => run(readClipboard),
    openFile: () => run(readFile),
    clearTable: () => setTable(null),
  };
}
