import {measureText} from './font.js';

// A word is a run of Latin or Greek letters, digits and signs. Japanese breaks between any two characters.
const WORD_OR_CHARACTER = /[≥≤] \S+|[!-~\u00A1-\u03FFℓ−０-９．]+|[^]/gu;
const NUMBER_OR_CHARACTER = /[+−±-]?\d[\d.,]*|[^]/gu;
const MAX_WORD_LENGTH = 24;

// Japanese line-breaking rules (kinsoku shori).
const FORBIDDEN_AT_LINE_START =
  /^[ 、。，．・：；！？）」』】ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ)]/;
const FORBIDDEN_AT_LINE_END = /[（「『【(]$/;

function splitLongWord(word) {
  return word.length > MAX_WORD_LENGTH ? word.match(NUMBER_OR_CHARACTER) : word;
}

function isBreakAllowed(before, after) {
  return (
    before.length > MAX_WORD_LENGTH ||
    !(FORBIDDEN_AT_LINE_END.test(before) || FORBIDDEN_AT_LINE_START.test(after))
  );
}

/**
 * Splits `paragraph` at each position where a line may break. A segment's
 * `advance` includes its trailing spaces and its `width` does not; both are in em.
 */
export function splitIntoSegments(font, paragraph) {
  const tokens = paragraph.match(WORD_OR_CHARACTER).flatMap(splitLongWord);
  const texts = [];
  for (const token of tokens) {
    if (texts.length === 0 || isBreakAllowed(texts.at(-1), token)) {
      texts.push(token);
    } else {
      texts[texts.length - 1] += token;
    }
  }
  return texts.map(text => ({
    text,
    advance: measureText(font, text),
    width: measureText(font, text.trimEnd()),
  }));
}

/** Fills lines of `maxWidth` em with `segments`. A wider segment gets a line of its own. */
export function wrapSegments(segments, maxWidth) {
  const lines = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    if (line && line.advance + segment.width <= maxWidth) {
      line.text += segment.text;
      line.width = line.advance + segment.width;
      line.advance += segment.advance;
    } else {
      lines.push({...segment});
    }
  }
  return lines;
}
