// The structural changes that only a custom blackboard allows. Each function returns a new template.
import {BOARD_COLORS} from './boardColors.js';
import {areBoxesOverlapping, clampBox, getFrameBox, insetBox} from './boxes.js';
import {updateElement} from './elements.js';
import {
  DEFAULT_BOARD_SIZE,
  DEFAULT_FONT_SIZE,
  LABEL_SIZES,
} from './templates/defineTemplate.js';
import {getBlackboardTerm} from './terms.js';

const NEW_FIELD_SIZE = {width: 224, height: 36};
const NEW_SKETCH_SIZE = {width: 160, height: 120};
const FIRST_COLUMN = {rowCount: 3, labelSize: 30, height: 138};
const NEW_COLUMN_WIDTH = 96;
const FULL_WIDTH_FIELD_KEYS = ['projectName', 'workTypeName', 'contractor'];

export const BLANK_TEMPLATE = {
  ...DEFAULT_BOARD_SIZE,
  boardColor: 'green',
  textColor: BOARD_COLORS.green.textColors.white,
  fields: [],
  rules: [],
  sketchBox: null,
};

export function createCustomTemplate(sourceTemplate, {id, name}) {
  const {width, height, boardColor, textColor, fields, rules, sketchBox} =
    sourceTemplate;
  return {
    id,
    source: 'custom',
    name,
    width,
    height,
    boardColor,
    textColor,
    fields,
    rules,
    sketchBox,
  };
}

function centerInFrame(template, {width, height}) {
  const frame = getFrameBox(template);
  const {x, y} = insetBox(
    frame,
    (frame.width - width) / 2,
    (frame.height - height) / 2,
  );
  return clampBox({x: Math.round(x), y: Math.round(y), width, height}, frame);
}

/** Returns the topmost free box of `size`, or the centred one on a full board. */
function findFreeBox(template, size) {
  const frame = getFrameBox(template);
  const usedBoxes = [...template.fields, template.sketchBox].filter(Boolean);
  const lefts = [frame.x, ...usedBoxes.map(box => box.x + box.width)];
  const tops = [frame.y, ...usedBoxes.map(box => box.y + box.height)];
  const freeBox = tops
    .flatMap(y => lefts.map(x => clampBox({x, y, ...size}, frame)))
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .find(box => !usedBoxes.some(usedBox => areBoxesOverlapping(box, usedBox)));
  return freeBox ?? centerInFrame(template, size);
}

function addField(template, identity) {
  const {width} = FULL_WIDTH_FIELD_KEYS.includes(identity.key)
    ? getFrameBox(template)
    : NEW_FIELD_SIZE;
  const field = {
    ...identity,
    ...findFreeBox(template, {...NEW_FIELD_SIZE, width}),
    labelPosition: 'left',
    labelSize: LABEL_SIZES.left,
    fontSize: DEFAULT_FONT_SIZE,
    color: template.textColor,
    align: 'left',
  };
  return {...template, fields: [...template.fields, field]};
}

/** `key` is an entry of BOUND_FIELD_KEYS that the template does not have yet. */
export function addBoundField(template, key) {
  return addField(template, {
    key,
    labelKey: key,
    label: getBlackboardTerm(key, 'en'),
  });
}

export function addManualField(template, {key, label}) {
  return addField(template, {key, labelKey: null, label});
}

export function addRule(template, {key, isVertical}) {
  const {width, height} = getFrameBox(template);
  const size = isVertical ? {width: 0, height} : {width, height: 0};
  return {
    ...template,
    rules: [...template.rules, {key, ...centerInFrame(template, size)}],
  };
}

export function addSketchBox(template) {
  return {...template, sketchBox: findFreeBox(template, NEW_SKETCH_SIZE)};
}

export function renameField(template, field, label) {
  return updateElement(template, field, {label, labelKey: null});
}

/** A label above the value adds its own height to the field. */
export function changeLabelPosition(template, field, labelPosition) {
  const getLabelHeight = position =>
    position === 'above' ? LABEL_SIZES.above : 0;
  return updateElement(template, field, {
    labelPosition,
    labelSize: LABEL_SIZES[labelPosition],
    height:
      field.height +
      getLabelHeight(labelPosition) -
      getLabelHeight(field.labelPosition),
  });
}

/** Turns a row field into a table column, to the right of the template's other columns. */
export function convertToColumn(template, field) {
  const [lastColumn] = template.fields
    .filter(({rowCount}) => rowCount)
    .sort((first, second) => second.x - first.x);
  const {height, labelSize, rowCount} = lastColumn ?? FIRST_COLUMN;
  return updateElement(template, field, {
    x: lastColumn ? lastColumn.x + lastColumn.width : field.x,
    y: (lastColumn ?? field).y,
    width: NEW_COLUMN_WIDTH,
    height,
    labelPosition: 'above',
    labelSize,
    rowCount,
  });
}

export function convertToSingleValue(template, field) {
  return updateElement(template, field, {
    ...NEW_FIELD_SIZE,
    labelPosition: 'left',
    labelSize: LABEL_SIZES.left,
    rowCount: null,
  });
}

export function changeTableRowCount(template, rowCount) {
  return {
    ...template,
    fields: template.fields.map(field =>
      field.rowCount ? {...field, rowCount} : field,
    ),
  };
}
