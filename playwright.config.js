import {defineConfig} from '@playwright/test';

import {findChromium} from './dev/scripts/findChromium.js';

export default defineConfig({
  outputDir: 'output/playwright',
  globalSetup: [
    './test/helpers/servePreview.js',
    './test/helpers/serveApi.js',
    './test/helpers/servePrinter.js',
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.js',
    },
  ],
});
