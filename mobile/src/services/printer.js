import {printAsync, printToFileAsync} from 'expo-print';

// In points. expo-print defaults to US Letter.
const A4_SIZES = {
  portrait: {width: 595, height: 842},
  landscape: {width: 842, height: 595},
};

// Android would otherwise enlarge the document's text by the phone's font scale.
const TEXT_ZOOM_PERCENT = 100;

const RENDER_TIMEOUT_MS = 60_000;

/** expo-print never settles if its web view is destroyed before the page has loaded. */
function renderPdf({html, orientation}) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`),
      );
    }, RENDER_TIMEOUT_MS);
    printToFileAsync({
      html,
      ...A4_SIZES[orientation],
      textZoom: TEXT_ZOOM_PERCENT,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPrinter() {
  return {
    /**
     * Prints `job`, `{html, orientation}`, and resolves to the `{uri}` of a PDF in
     * the cache directory. Images in `html` must be data URIs.
     */
    async printToPdf(job) {
      // Retries once, because Android can garbage-collect the web view during a job.
      const {uri} = await renderPdf(job).catch(() => renderPdf(job));
      return {uri};
    },

    async openPrintDialog({uri, orientation}) {
      try {
        await printAsync({uri, orientation});
      } catch (error) {
        // iOS rejects when the user closes the dialog without printing.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') {
          throw error;
        }
      }
    },
  };
}
