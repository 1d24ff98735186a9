import {BOARD_COLORS} from '../boardColors.js';
import {getFrameBox, insetBox} from '../boxes.js';
import {findMissingGlyphs} from './font.js';
import {layoutField} from './layoutField.js';
import {placeSketchGraphic} from './layoutSketch.js';
import {
  createFillNode,
  createStrokeNode,
  createTextNodes,
  formatRectanglePath,
  formatRulePath,
} from './nodes.js';

const RULE_WIDTH = 1.5;
const SKETCH_PADDING = 4;
const MIN_LEGIBLE_FONT_SIZE_PX = 10;
const MIN_BOARD_WIDTH_PX = 240;

function layoutSketchBox({font, template, sketchGraphic}) {
  if (!template.sketchBox || !sketchGraphic) {
    return {nodes: [], textRuns: []};
  }
  return placeSketchGraphic(font, sketchGraphic, {
    box: insetBox(template.sketchBox, SKETCH_PADDING, SKETCH_PADDING),
    color: template.textColor,
  });
}

function calculateMinimumWidthPx(template, textRuns) {
  const smallestFontSize = Math.min(...textRuns.map(run => run.fontSize));
  const scale = MIN_LEGIBLE_FONT_SIZE_PX / smallestFontSize;
  return Math.max(MIN_BOARD_WIDTH_PX, Math.ceil(template.width * scale));
}

/**
 * Turns `{font, template, snapshot, date, language, sketchGraphic}` into the
 * display list `{width, height, nodes}` that both the screen and the photo draw.
 *
 * The result also has the fields' `textRuns`, the `unsupportedCharacters` that
 * the font lacks, and `minimumWidthPx`, at which the smallest text is still legible.
 */
export function layoutBlackboard(context) {
  const {font, template} = context;
  const {width, height} = template;
  const fields = template.fields.map(field => layoutField(field, context));
  const sketch = layoutSketchBox(context);
  const fieldRuns = fields.flatMap(field => field.textRuns);
  const allRuns = [...sketch.textRuns, ...fieldRuns];
  const rules = [...template.rules, ...fields.flatMap(field => field.rules)];
  const gridPath =
    formatRectanglePath(getFrameBox(template)) +
    rules.map(formatRulePath).join('');

  return {
    width,
    height,
    nodes: [
      createFillNode(
        formatRectanglePath({x: 0, y: 0, width, height}),
        BOARD_COLORS[template.boardColor].fill,
      ),
      ...sketch.nodes,
      createStrokeNode(gridPath, template.textColor, RULE_WIDTH),
      ...createTextNodes(font, allRuns),
    ],
    textRuns: fieldRuns,
    unsupportedCharacters: findMissingGlyphs(
      font,
      allRuns.map(run => run.text).join(''),
    ),
    minimumWidthPx: calculateMinimumWidthPx(template, allRuns),
  };
}
