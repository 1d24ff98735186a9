import {groupBy} from '../../common/index.js';
import {ASCENT_RATIO} from './font.js';

export function createFillNode(d, fill) {
  return {type: 'path', d, fill, stroke: null, strokeWidth: 0};
}

export function createStrokeNode(d, stroke, strokeWidth) {
  return {type: 'path', d, fill: null, stroke, strokeWidth};
}

export function formatRectanglePath({x, y, width, height}) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** A rule is a box whose width or height is zero. */
export function formatRulePath({x, y, width, height}) {
  return `M${x} ${y}l${width} ${height}`;
}

/** Returns the outlines of `run` in font units. */
function formatRunPath(font, run) {
  const scale = font.unitsPerEm / run.fontSize;
  const baseline = Math.round((run.y + run.fontSize * ASCENT_RATIO) * scale);
  let glyphX = run.x * scale;
  let d = '';
  for (const character of run.text) {
    const glyph = font.getGlyph(character);
    for (const {x, y, segments} of glyph.contours) {
      d += `M${Math.round(glyphX) + x} ${baseline + y}${segments}z`;
    }
    glyphX += glyph.advance * font.unitsPerEm;
  }
  return d;
}

/**
 * Merges the runs of each colour and font size into one path. The node's
 * transform scales the cached outlines, so no glyph is recalculated.
 */
export function createTextNodes(font, textRuns) {
  const runsByStyle = groupBy(textRuns, run => `${run.color} ${run.fontSize}`);
  return [...runsByStyle.values()].map(runs => {
    const [{color, fontSize}] = runs;
    const d = runs.map(run => formatRunPath(font, run)).join('');
    return {
      ...createFillNode(d, color),
      transform: {x: 0, y: 0, scale: fontSize / font.unitsPerEm},
    };
  });
}
