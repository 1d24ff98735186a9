import {PRINT_SERVER_HOST, PRINT_SERVER_PORT} from '../printer/address.js';

/** Prints with the system's Chromium, through the print server that `npm run dev` starts. */
export function createPreviewPrinter({fileSystem, parameters}) {
  const printerUrl =
    parameters.get('printerUrl') ??
    `http://${PRINT_SERVER_HOST}:${PRINT_SERVER_PORT}`;

  return {
    async printToPdf({html}) {
      const response = await fetch(printerUrl, {method: 'POST', body: html});
      if (!response.ok) {
        throw new Error(
          `The print server answered ${response.status}: ${await response.text()}`,
        );
      }
      const uri = fileSystem.getTemporaryUri(
        `print/${crypto.randomUUID()}.pdf`,
      );
      await fileSystem.writeFile(
        uri,
        new Uint8Array(await response.arrayBuffer()),
      );
      return {uri};
    },

    /** The browser's PDF viewer stands in for the system's print dialog. */
    async openPrintDialog({uri}) {
      const pdf = new Blob([await fileSystem.readBytes(uri)], {
        type: 'application/pdf',
      });
      window.open(URL.createObjectURL(pdf));
    },
  };
}
