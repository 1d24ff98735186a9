import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';

import {chromium} from '@playwright/test';

import {findChromium} from '../scripts/findChromium.js';
import {PRINT_SERVER_HOST, PRINT_SERVER_PORT} from './address.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function printHtml(html) {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    // A document must print without a network, as it does on site.
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({preferCSSPageSize: true});
  } finally {
    await browser.close();
  }
}

async function handleRequest(request, response) {
  const {origin} = request.headers;
  if (!LOOPBACK_ORIGIN.test(origin)) {
    response.writeHead(403).end(`Origin ${origin} is not on loopback`);
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const pdf = await printHtml(await readText(request));
    response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
  } catch (error) {
    response.writeHead(500).end(error.message);
  }
}

/** Starts the preview's stand-in for expo-print, which answers posted HTML with a PDF. Port 0 selects a free port. */
export async function startPrintServer({port = PRINT_SERVER_PORT} = {}) {
  const server = createServer(handleRequest).listen(port, PRINT_SERVER_HOST);
  await once(server, 'listening');
  return {
    url: `http://${PRINT_SERVER_HOST}:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
