import {createI18n} from '../../mobile/src/i18n/createI18n.js';
import {openApp, test} from './preview.js';

const TRANSITION_DURATION_MS = 400;

// Heights are those left between the system bars of a typical device.
const VARIANTS = [
  {theme: 'navy', language: 'en', width: 390, height: 763},
  {theme: 'daylight', language: 'ja', width: 390, height: 763},
  {theme: 'daylight', language: 'en', width: 320, height: 548},
  {theme: 'navy', language: 'ja', width: 320, height: 548},
  {theme: 'navy', language: 'ja', width: 820, height: 1136},
];

/**
 * Defines one run of `takeScreenshots({page, t, language, openApp, saveScreenshot})` per variant.
 * `t('namespace:key')` translates, and `saveScreenshot(name)` writes
 * output/screenshots/<variant>/<name>.png.
 */
export function defineScreenshots(title, takeScreenshots) {
  for (const {theme, language, width, height} of VARIANTS) {
    const variantName = `${theme}-${language}-${width}`;

    test(`${title} @${variantName}`, async ({page}) => {
      async function saveScreenshot(name) {
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({
          path: `output/screenshots/${variantName}/${name}.png`,
        });
      }

      await page.setViewportSize({width, height});
      await takeScreenshots({
        page,
        t: createI18n(language).t,
        language,
        openApp: parameters => openApp(page, {theme, language, ...parameters}),
        saveScreenshot,
      });
    });
  }
}
