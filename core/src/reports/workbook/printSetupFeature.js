import {
  findElement,
  prependMarkupInsideElement,
  sanitizeTextContent,
} from 'write-excel-file/utility';

import {formatSheetReference} from './formatSheetReference.js';
import {getLastRowNumber, SHEET_COLUMNS, SHEET_ROWS} from './sheetLayout.js';

const FIT_TO_PAGE_XML = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const ONE_PAGE_WIDE = {fitToWidth: 1, fitToHeight: 0};

function renderPrintRanges({sheet, report}, sheetIndex) {
  const {tableHeader} = SHEET_ROWS;
  const rangesByName = {
    Print_Area: `$A$1:$${SHEET_COLUMNS.remarks}$${getLastRowNumber(report)}`,
    Print_Titles: `$${tableHeader}:$${tableHeader}`,
  };
  return Object.entries(rangesByName).map(([name, range]) => {
    const reference = sanitizeTextContent(formatSheetReference(sheet, range));
    return `<definedName name="_xlnm.${name}" localSheetId="${sheetIndex}">${reference}</definedName>`;
  });
}

/** A write-excel-file feature: prints each sheet's form one page wide, with the table's header on every page. */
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
            ? sheets.flatMap(renderPrintRanges).join('')
            : content,
      },
    },
  },
};
