import {BOARD_COLORS} from '../boardColors.js';
import {areBoxesOverlapping, getFrameBox, insetBox} from '../boxes.js';
import {findMissingGlyphs} from './font.js';
import {layoutField} from './layoutField.js';
import {layoutSketchGraphic} from './layoutSketch.js';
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
  return layoutSketchGraphic(font, sketchGraphic, {
    box: insetBox(template.sketchBox, SKETCH_PADDING, SKETCH_PADDING),
    color: template.textColor,
  });
}

function calculateMinimumWidthPx(template, textRuns) {
  const smallestFontSize = Math.min(...textRuns.map(run => run.fontSize));
  const scale = MIN_LEGIBLE_FONT_SIZE_PX / smallestFontSize;
  return Math.max(MIN_BOARD_WIDTH_PX, Math.ceil(template.width * scale));
}

function layoutElements(context) {
  const {font, template} = context;
  const fields = template.fields.map(field => layoutField(field, context));
  const sketch = layoutSketchBox(context);
  const textRuns = [
    ...sketch.textRuns,
    ...fields.flatMap(field => field.textRuns),
  ];
  const rules = [...template.rules, ...fields.flatMap(field => field.rules)];
  const rulePath = rules.map(formatRulePath).join('');
  const nodes = [
    ...sketch.nodes,
    createStrokeNode(rulePath, template.textColor, RULE_WIDTH),
    ...createTextNodes(font, textRuns),
  ];
  return {nodes: nodes.filter(node => node.d !== ''), textRuns};
}

/**
 * Turns `{font, template, snapshot, date, language, sketchGraphic}` into the
 * display list `{width, height, nodes}` that both the screen and the photo draw.
 *
 * The result also has its `textRuns`, the `unsupportedCharacters` that the font
 * lacks, and `minimumWidthPx`, at which the smallest text is still legible.
 */
export function layoutBlackboard(context) {
  const {font, template} = context;
  const {width, height, boardColor, textColor} = template;
  const {nodes, textRuns} = layoutElements(context);
  const boardPath = formatRectanglePath({x: 0, y: 0, width, height});
  const framePath = formatRectanglePath(getFrameBox(template));

  return {
    width,
    height,
    nodes: [
      createFillNode(boardPath, BOARD_COLORS[boardColor].fill),
      createStrokeNode(framePath, textColor, RULE_WIDTH),
      ...nodes,
    ],
    textRuns,
    unsupportedCharacters: findMissingGlyphs(
      font,
      textRuns.map(run => run.text).join(''),
    ),
    minimumWidthPx: calculateMinimumWidthPx(template, textRuns),
  };
}

/**
 * Returns the display list of one element, without the board and with `margin`
 * on each side. The editor moves it as a layer, with no layout during a drag.
 */
export function layoutElement(context, element, margin) {
  const offsetElement = {...element, x: margin, y: margin};
  const template = {
    ...context.template,
    fields: element.type === 'field' ? [offsetElement] : [],
    rules: element.type === 'rule' ? [offsetElement] : [],
    sketchBox: element.type === 'sketch' ? offsetElement : null,
  };
  return {
    width: element.width + 2 * margin,
    height: element.height + 2 * margin,
    nodes: layoutElements({...context, template}).nodes,
  };
}

/** Returns the keys of the fields whose text runs into another field's. */
export function findOverlappingFieldKeys({textRuns}) {
  const fieldRuns = textRuns.filter(run => run.fieldKey);
  const overlappingRuns = fieldRuns.filter(run =>
    fieldRuns.some(
      other =>
        other.fieldKey !== run.fieldKey && areBoxesOverlapping(run, other),
    ),
  );
  return [...new Set(overlappingRuns.map(run => run.fieldKey))];
}
