import {readFile} from 'node:fs/promises';

import {test as baseTest, expect} from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  async page({page}, runTest) {
    const pageErrors = [];
    page.on('pageerror', error => {
      pageErrors.push(error.stack);
      // Closing the page ends the test now rather than at its timeout.
      return page.close();
    });
    // A preview served by Metro would otherwise reload in mid-test when a file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export {expect};

export function waitForApp(page) {
  return page
    .locator('#root [role]')
    .first()
    .waitFor({state: 'attached', timeout: 90_000});
}

/** Opens the preview with URL `parameters`, and then `route`, which is `[name, params]`. */
export async function openApp(page, {route, ...parameters} = {}) {
  const query = new URLSearchParams({
    apiUrl: process.env.PREVIEW_API_URL,
    printerUrl: process.env.PREVIEW_PRINTER_URL,
    ...parameters,
  });
  await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  await waitForApp(page);
  if (route) {
    await navigateTo(page, ...route);
  }
}

export async function navigateTo(page, name, params) {
  await page.waitForFunction(() => window.preview.navigationRef.isReady());
  await page.evaluate(
    route => window.preview.navigationRef.navigate(...route),
    [name, params],
  );
}

export function getStoreState(page) {
  return page.evaluate(() => window.preview.store.getState());
}

export function dispatchAction(page, action) {
  return page.evaluate(
    plainAction => window.preview.store.dispatch(plainAction),
    action,
  );
}

export async function readDocumentFile(page, path) {
  const base64 = await page.evaluate(filePath => {
    const {fileSystem} = window.preview.services;
    return fileSystem.readBase64(fileSystem.getDocumentUri(filePath));
  }, path);
  return Buffer.from(base64, 'base64');
}

export function tapButton(page, name) {
  return page.getByRole('button', {name, exact: true}).tap();
}

/** Runs `shareFile` and resolves to the `{name, bytes}` that it offers to the share sheet. */
export async function captureSharedFile(page, shareFile) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareFile(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
