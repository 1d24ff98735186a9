// A text run is one line in one size: `{text, fontSize, x, y, width, height}`, its em box in board units.
import {ASCENT_RATIO, measureText, normalizeBoardText} from './font.js';
import {splitIntoSegments, wrapSegments} from './lineBreaking.js';

const LINE_HEIGHT = 1.1;
const SHRINK_FACTOR = 0.95;
const UNIT_SCALE = 0.7;

/** The share of a box's spare width that lies left of the text. */
const ALIGNMENT_RATIOS = {left: 0, center: 0.5, right: 1};

export const ALIGNMENTS = Object.keys(ALIGNMENT_RATIOS);

function alignInBox(box, width, align) {
  return box.x + (box.width - width) * ALIGNMENT_RATIOS[align];
}

function getBlockHeight(lineCount, fontSize) {
  return ((lineCount - 1) * LINE_HEIGHT + 1) * fontSize;
}

function shrinkToFit(paragraphs, box, fontSize) {
  const maxWidth = box.width / fontSize;
  const lines = paragraphs.flatMap(segments =>
    wrapSegments(segments, maxWidth),
  );
  const isFitting =
    getBlockHeight(lines.length, fontSize) <= box.height &&
    lines.every(line => line.width <= maxWidth);
  return isFitting
    ? {lines, fontSize}
    : shrinkToFit(paragraphs, box, fontSize * SHRINK_FACTOR);
}

/** Wraps `text` and shrinks it from `maxFontSize` until all of it fits `box`, which must not be empty. */
export function fitText(font, text, {box, maxFontSize, align}) {
  const normalizedText = normalizeBoardText(text);
  if (normalizedText === '') {
    return [];
  }
  const paragraphs = normalizedText
    .split('\n')
    .map(paragraph => splitIntoSegments(font, paragraph));
  const {lines, fontSize} = shrinkToFit(paragraphs, box, maxFontSize);
  const top = box.y + (box.height - getBlockHeight(lines.length, fontSize)) / 2;

  return lines.map((line, lineIndex) => ({
    text: line.text.trimEnd(),
    fontSize,
    x: alignInBox(box, line.width * fontSize, align),
    y: top + lineIndex * LINE_HEIGHT * fontSize,
    width: line.width * fontSize,
    height: fontSize,
  }));
}

/** Sets a number and its smaller unit on one baseline, shrunk to fit `box` and never wrapped. */
export function fitQuantity(font, {text, unitText}, {box, maxFontSize, align}) {
  const numberWidth = measureText(font, text);
  const unitWidth = measureText(font, unitText) * UNIT_SCALE;
  const totalWidth = numberWidth + unitWidth;
  const fontSize = Math.min(maxFontSize, box.height, box.width / totalWidth);
  const unitFontSize = fontSize * UNIT_SCALE;
  const x = alignInBox(box, totalWidth * fontSize, align);
  const y = box.y + (box.height - fontSize) / 2;

  return [
    {text, fontSize, x, y, width: numberWidth * fontSize, height: fontSize},
    {
      text: unitText,
      fontSize: unitFontSize,
      x: x + numberWidth * fontSize,
      y: y + (fontSize - unitFontSize) * ASCENT_RATIO,
      width: unitWidth * fontSize,
      height: unitFontSize,
    },
  ].filter(run => run.text !== '');
}
