import {startPrintServer} from '../../dev/printer/startPrintServer.js';

export default async function servePrinter() {
  const {url, stop} = await startPrintServer({port: 0});
  process.env.PREVIEW_PRINTER_URL = url;
  return stop;
}
