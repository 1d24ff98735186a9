import {createI18n} from '../../mobile/src/i18n/createI18n.js';
import {expect, openApp, test} from './preview.js';

const TRANSITION_DURATION_MS = 400;
const UNNAMED_CONTROL_PATTERN =
  /- (button|checkbox|radio|switch|tab|textbox)\b(?! ")/;

// Heights are those left between the system bars of a typical device.
const VARIANTS = [
  {theme: 'navy', language: 'en', width: 390, height: 763},
  {theme: 'daylight', language: 'ja', width: 390, height: 763},
  {theme: 'daylight', language: 'en', width: 320, height: 548},
  {theme: 'navy', language: 'ja', width: 320, height: 548},
  {theme: 'navy', language: 'ja', width: 820, height: 1136},
  {theme: 'daylight', language: 'ja', width: 360, height: 692, fontScale: 1.3},
];

async function auditScreen(page, name) {
  const tree = await page.locator('body').ariaSnapshot();
  expect
    .soft(tree, `${name} has a control without an accessible name`)
    .not.toMatch(UNNAMED_CONTROL_PATTERN);
  expect
    .soft(tree, `${name} has an uninterpolated placeholder`)
    .not.toContain('{{');
}

/**
 * Defines one run of `takeScreenshots({page, t, language, openApp, saveScreenshot})` per variant.
 * `t('namespace:key')` translates, and `saveScreenshot(name)` writes
 * output/screenshots/<variant>/<name>.png and audits the accessibility tree.
 */
export function defineScreenshots(title, takeScreenshots) {
  for (const {width, height, ...settings} of VARIANTS) {
    const {theme, language, fontScale} = settings;
    const suffix = fontScale ? '-large-text' : '';
    const variantName = `${theme}-${language}-${width}${suffix}`;

    test(`${title} @${variantName}`, async ({page}) => {
      async function saveScreenshot(name) {
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({
          path: `output/screenshots/${variantName}/${name}.png`,
        });
        await auditScreen(page, name);
      }

      await page.setViewportSize({width, height});
      await takeScreenshots({
        page,
        t: createI18n(language).t,
        language,
        openApp: parameters => openApp(page, {...settings, ...parameters}),
        saveScreenshot,
      });
    });
  }
}
