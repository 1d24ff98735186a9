import {
  findElement,
  prependMarkupInsideElement,
  sanitizeTextContent,
} from 'write-excel-file/utility';

import {formatSheetReference} from './formatSheetReference.js';
import {SHEET_ROWS} from './sheetLayout.js';

const FIT_TO_PAGE_XML = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const ONE_PAGE_WIDE = {fitToWidth: 1, fitToHeight: 0};

function renderPrintTitles({sheet}, sheetIndex) {
  const {tableHeader} = SHEET_ROWS;
  const reference = formatSheetReference(
    sheet,
    `$${tableHeader}:$${tableHeader}`,
  );
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${sheetIndex}">${sanitizeTextContent(reference)}</definedName>`;
}

/** A write-excel-file feature: prints each sheet one page wide, with the table's header on every page. */
export const printSetupFeature = {
  files: {
    transform: {
      'xl/worksheets/sheet{id}.xml': {
        transform: xml =>
          prependMarkupInsideElement(
            xml,
            findElement(xml, 'worksheet'),
            FIT_TO_PAGE_XML,
          ),
        transformElementAttributes: (tagName, attributes) =>
          tagName === 'pageSetup'
            ? {...attributes, ...ONE_PAGE_WIDE}
            : attributes,
      },
      'xl/workbook.xml': {
        transformElementContent: (tagName, content, _, sheets) =>
          tagName === 'definedNames'
            ? sheets.map(renderPrintTitles).join('')
            : content,
      },
    },
  },
};
