import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
  const {items} = await page.getTextContent();
  const {fnArray: operators} = await page.getOperatorList();
  const {width, height} = page.getViewport({scale: 1});
  const text = items
    .map(item => (item.hasEOL ? `${item.str} ` : item.str))
    .join('');
  return {
    widthPt: Math.round(width),
    heightPt: Math.round(height),
    text: text.replace(/\s+/g, ' '),
    imageCount: operators.filter(operator => operator === OPS.paintImageXObject)
      .length,
  };
}

/** Resolves to the pages of a PDF as `{widthPt, heightPt, text, imageCount}`. */
export async function readPdf(bytes) {
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  return pages;
}
