import opentype from 'opentype.js/dist/opentype.js';

/** The em box of Noto Sans JP extends this fraction of the font size above the baseline. */
export const ASCENT_RATIO = 0.88;

function roundPoint(x, y) {
  // Font coordinates point up and board coordinates point down.
  return {x: Math.round(x), y: -Math.round(y)};
}

function formatOffset(point, origin) {
  return `${point.x - origin.x} ${point.y - origin.y}`;
}

/**
 * Converts TrueType commands to `[{x, y, segments}]`. `segments` is relative
 * path data, so a glyph is placed by writing one absolute move for each contour.
 */
function convertToContours(commands) {
  const contours = [];
  let position = null;
  for (const command of commands.filter(({type}) => type !== 'Z')) {
    const end = roundPoint(command.x, command.y);
    if (command.type === 'M') {
      contours.push({...end, segments: ''});
    } else if (command.type === 'Q') {
      const control = roundPoint(command.x1, command.y1);
      contours.at(-1).segments +=
        `q${formatOffset(control, position)} ${formatOffset(end, position)}`;
    } else if (end.x !== position.x || end.y !== position.y) {
      contours.at(-1).segments += `l${formatOffset(end, position)}`;
    }
    position = end;
  }
  return contours;
}

/**
 * Parses a TrueType file. `getGlyph(character)` returns `{advance, contours,
 * isMissing}`, with `advance` in em, and reads each outline only once. A missing
 * character gets the font's crossed box.
 */
export function parseBlackboardFont(bytes) {
  const font = opentype.parse(bytes, {lowMemory: true});
  const glyphsByCharacter = new Map();

  function readGlyph(character) {
    const glyph = font.charToGlyph(character);
    return {
      advance: glyph.advanceWidth / font.unitsPerEm,
      contours: convertToContours(glyph.path.commands),
      isMissing: glyph.index === 0,
    };
  }

  function getGlyph(character) {
    if (!glyphsByCharacter.has(character)) {
      glyphsByCharacter.set(character, readGlyph(character));
    }
    return glyphsByCharacter.get(character);
  }

  return {unitsPerEm: font.unitsPerEm, getGlyph};
}

/** Returns the width of `text` in em. */
export function measureText(font, text) {
  let width = 0;
  for (const character of text) {
    width += font.getGlyph(character).advance;
  }
  return width;
}

const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const VARIATION_SELECTORS = /[\uFE00-\uFE0F]|\uDB40[\uDD00-\uDDEF]/g;

/** Composes kana with their voicing marks, drops invisible characters and unifies white space. */
export function normalizeBoardText(text) {
  return text
    .normalize('NFC')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(VARIATION_SELECTORS, '')
    .replace(/\s*[\r\n]\s*/g, '\n')
    .replace(/[^\S\n\u3000]/g, ' ')
    .trim();
}

/** Returns each character of `text` that the font cannot draw, once. */
export function findMissingGlyphs(font, text) {
  return [...new Set(normalizeBoardText(text))].filter(
    character => character !== '\n' && font.getGlyph(character).isMissing,
  );
}
