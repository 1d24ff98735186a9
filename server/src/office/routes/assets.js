import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

import {COLOR_TOKENS} from '@sokuten/core';
import {Router, static as serveDirectory} from 'express';

import {rejectUnknownRoute} from '../../middleware/errors.js';

const require = createRequire(import.meta.url);
const FONT_DIRECTORY = dirname(
  require.resolve('@fontsource-variable/noto-sans-jp'),
);
const PUBLIC_DIRECTORY = join(import.meta.dirname, '../public');

// Daylight's own status colours are dark, and would give grey tints.
const TINT_COLORS = {
  successTint: COLOR_TOKENS.navy.success,
  warningTint: COLOR_TOKENS.navy.warning,
  dangerTint: COLOR_TOKENS.navy.danger,
};

function formatThemeRule([theme, colors]) {
  const properties = Object.entries({...colors, ...TINT_COLORS}).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  return `[data-theme='${theme}'] { ${properties.join(' ')} }`;
}

function allowCaching(response) {
  response.set('Cache-Control', 'public, max-age=3600');
}

export function createAssetRouter() {
  const router = Router();

  router.get('/tokens.css', (request, response) => {
    allowCaching(response);
    response
      .type('css')
      .send(Object.entries(COLOR_TOKENS).map(formatThemeRule).join('\n'));
  });
  router.use(
    '/fonts',
    serveDirectory(FONT_DIRECTORY, {setHeaders: allowCaching}),
  );
  router.use(serveDirectory(PUBLIC_DIRECTORY, {setHeaders: allowCaching}));
  router.use(rejectUnknownRoute);

  return router;
}
