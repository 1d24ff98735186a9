import Color from 'color';

import {THEMES, TONES} from './themes.js';

const MIN_CONTRAST = 4.5;
const SURFACE_NAMES = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceSelected',
  'toolbar',
];
const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'link',
  'success',
  'danger',
  'warning',
];

/** Composites the translucent `tint` over `surface`. */
function blendTint(tint, surface) {
  return Color(surface).mix(Color(tint).alpha(1), Color(tint).alpha());
}

function getLowestContrast(color, backgrounds) {
  return Math.min(
    ...backgrounds.map(background => Color(color).contrast(Color(background))),
  );
}

describe.each(Object.values(THEMES))('$name theme', ({colors}) => {
  const surfaces = SURFACE_NAMES.map(name => colors[name]);

  test.each(TEXT_COLOR_NAMES)(
    '%s has enough contrast on each surface',
    name => {
      const contrast = getLowestContrast(colors[name], surfaces);

      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test.each(Object.entries(TONES))(
    'the %s badge has enough contrast',
    (_, tone) => {
      const fills = surfaces.map(surface =>
        blendTint(colors[tone.tint], surface),
      );

      const contrast = getLowestContrast(colors[tone.color], fills);

      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test('a primary button has enough contrast', () => {
    const contrast = getLowestContrast(colors.onAccent, [colors.accent]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
