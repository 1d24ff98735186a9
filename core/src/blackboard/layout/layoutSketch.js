import {BOARD_COLORS} from '../boardColors.js';
import {containBox} from '../boxes.js';
import {ASCENT_RATIO, measureText} from './font.js';
import {createFillNode, createStrokeNode, createTextNodes} from './nodes.js';

const ANCHOR_RATIOS = {start: 0, middle: 0.5, end: 1};

function layoutLabel(font, label, {transform, color}) {
  const fontSize = label.fontSize * transform.scale;
  const width = measureText(font, label.text) * fontSize;
  const anchorX = transform.x + label.x * transform.scale;
  const baseline = transform.y + label.y * transform.scale;
  return {
    text: label.text,
    fontSize,
    color,
    x: anchorX - width * ANCHOR_RATIOS[label.anchor],
    y: baseline - fontSize * ASCENT_RATIO,
    width,
    height: fontSize,
  };
}

function createDrawingNode({d, isFilled, strokeWidth}, color) {
  return isFilled
    ? createFillNode(d, color)
    : createStrokeNode(d, color, strokeWidth);
}

function layoutDrawing(font, drawing, {box, color}) {
  const {x, y, width} = containBox(drawing, box);
  const transform = {x, y, scale: width / drawing.width};
  return {
    nodes: drawing.paths.map(path => ({
      ...createDrawingNode(path, color),
      transform,
    })),
    textRuns: drawing.labels.map(label =>
      layoutLabel(font, label, {transform, color}),
    ),
  };
}

/** Centres `{drawing}` or `{uri, widthPx, heightPx}` in `box`, as `{nodes, textRuns}`. */
export function layoutSketchGraphic(font, graphic, {box, color}) {
  if (graphic.drawing) {
    return layoutDrawing(font, graphic.drawing, {box, color});
  }
  const size = {width: graphic.widthPx, height: graphic.heightPx};
  return {
    nodes: [{type: 'image', uri: graphic.uri, ...containBox(size, box)}],
    textRuns: [],
  };
}

/** Returns the display list of `drawing` alone, in black and without a board. */
export function layoutSketch(font, drawing) {
  const {width, height} = drawing;
  const {nodes, textRuns} = layoutDrawing(font, drawing, {
    box: {x: 0, y: 0, width, height},
    color: BOARD_COLORS.white.textColors.black,
  });
  return {width, height, nodes: [...nodes, ...createTextNodes(font, textRuns)]};
}
