import {insetBox} from '../boxes.js';
import {listFieldValues} from '../fieldValues.js';
import {getFieldLabel} from '../terms.js';
import {fitQuantity, fitText} from './fitText.js';

const LABEL_FONT_SIZE = 15;
const HORIZONTAL_PADDING = 8;
const VERTICAL_PADDING = 2.5;
// These limits leave room for the value in a field of any size.
const MAX_PADDING_RATIO = 0.1;
const MAX_LABEL_RATIO = 0.6;

function padCell(box) {
  return insetBox(
    box,
    Math.min(HORIZONTAL_PADDING, box.width * MAX_PADDING_RATIO),
    Math.min(VERTICAL_PADDING, box.height * MAX_PADDING_RATIO),
  );
}

function splitField({x, y, width, height, labelPosition, labelSize}) {
  if (labelPosition === 'none') {
    return {labelBox: null, valueBox: {x, y, width, height}};
  }
  if (labelPosition === 'left') {
    const labelWidth = Math.min(labelSize, width * MAX_LABEL_RATIO);
    return {
      labelBox: {x, y, width: labelWidth, height},
      valueBox: {x: x + labelWidth, y, width: width - labelWidth, height},
    };
  }
  const labelHeight = Math.min(labelSize, height * MAX_LABEL_RATIO);
  return {
    labelBox: {x, y, width, height: labelHeight},
    valueBox: {x, y: y + labelHeight, width, height: height - labelHeight},
  };
}

/** Returns the field height at which one line of its font size needs no shrinking. */
export function getSingleLineHeight({fontSize, labelPosition, labelSize}) {
  const labelHeight = labelPosition === 'above' ? labelSize : 0;
  return labelHeight + fontSize + 2 * VERTICAL_PADDING;
}

function splitIntoCells(box, cellCount) {
  const height = box.height / cellCount;
  return Array.from({length: cellCount}, (_, index) => ({
    ...box,
    y: box.y + index * height,
    height,
  }));
}

function fitLabel(field, labelBox, {font, language}) {
  return fitText(font, getFieldLabel(field, language), {
    box: padCell(labelBox),
    maxFontSize: Math.min(LABEL_FONT_SIZE, field.fontSize),
    align: field.labelPosition === 'left' ? 'left' : field.align,
  });
}

function fitValue(field, value, {font, cell}) {
  const style = {
    box: padCell(cell),
    maxFontSize: field.fontSize,
    align: field.align,
  };
  return 'unitText' in value
    ? fitQuantity(font, value, style)
    : fitText(font, value.text, style);
}

/**
 * Lays out a field's label and values as `{textRuns, rules}`. A table column has
 * a `rowCount`; with more values than that, its rows share the height, so that
 * none is dropped.
 */
export function layoutField(field, context) {
  const {font, template} = context;
  const {labelBox, valueBox} = splitField(field);
  const values = listFieldValues(field, context);
  const cells = splitIntoCells(
    valueBox,
    Math.max(values.length, field.rowCount ?? 1),
  );
  const labelRuns = labelBox ? fitLabel(field, labelBox, context) : [];
  const valueRuns = values.flatMap((value, index) =>
    fitValue(field, value, {font, cell: cells[index]}),
  );
  const tagRuns = (runs, tags) =>
    runs.map(run => ({...run, ...tags, fieldKey: field.key}));

  return {
    textRuns: [
      ...tagRuns(labelRuns, {color: template.textColor, isLabel: true}),
      ...tagRuns(valueRuns, {color: field.color, isLabel: false}),
    ],
    rules: field.rowCount ? cells.map(cell => ({...cell, height: 0})) : [],
  };
}
