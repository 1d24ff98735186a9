import {printAsync, printToFileAsync} from 'expo-print';

// In points. expo-print defaults to US Letter.
const A4_SIZES = {
  portrait: {width: 595, height: 842},
  landscape: {width: 842, height: 595},
};

// Android would otherwise enlarge the document's text by the phone's font scale.
const TEXT_ZOOM_PERCENT = 100;

export function createPrinter() {
  return {
    /** Resolves to the `{uri}` of a PDF in the cache directory. Images in `html` must be data URIs. */
    async printToPdf({html, orientation}) {
      const {uri} = await printToFileAsync({
        html,
        ...A4_SIZES[orientation],
        textZoom: TEXT_ZOOM_PERCENT,
      });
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
