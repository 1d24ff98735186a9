// The structural changes that only a custom blackboard allows. Each function returns a new template.
import {BOARD_COLORS} from './boardColors.js';
import {
  areBoxesOverlapping,
  clampBox,
  FRAME_MARGIN,
  getFrameBox,
  insetBox,
} from './boxes.js';
import {listElements, updateElement} from './elements.js';
import {BLACKBOARD_LIMITS} from './limits.js';
import {
  DEFAULT_BOARD_SIZE,
  DEFAULT_FONT_SIZE,
  LABEL_SIZES,
} from './templates/defineTemplate.js';
import {getBlackboardTerm} from './terms.js';

const NEW_FIELD_SIZE = {width: 224, height: 36};
const NARROW_FIELD_WIDTH = 176;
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

/** Returns the smallest board whose frame still holds every element. */
export function getMinimumBoardSize(template) {
  const elements = listElements(template);
  const rights = elements.map(({x, width}) => x + width + FRAME_MARGIN);
  const bottoms = elements.map(({y, height}) => y + height + FRAME_MARGIN);
  return {
    width: Math.max(BLACKBOARD_LIMITS.minBoardSize, ...rights),
    height: Math.max(BLACKBOARD_LIMITS.minBoardSize, ...bottoms),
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

function listUsedBoxes({fields, sketchBox}) {
  return sketchBox ? [...fields, sketchBox] : fields;
}

/** Returns the topmost free box of `size`, if any. */
function findFreeBox(template, size) {
  const frame = getFrameBox(template);
  const usedBoxes = listUsedBoxes(template);
  const lefts = [frame.x, ...usedBoxes.map(box => box.x + box.width)];
  const tops = [frame.y, ...usedBoxes.map(box => box.y + box.height)];
  return tops
    .flatMap(y => lefts.map(x => clampBox({x, y, ...size}, frame)))
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .find(box => !usedBoxes.some(usedBox => areBoxesOverlapping(box, usedBox)));
}

/** Returns a free box of the first of `sizes` that fits. On a full board it centres the first. */
function findNewBox(template, sizes) {
  const freeBox = sizes.map(size => findFreeBox(template, size)).find(Boolean);
  return freeBox ?? centerInFrame(template, sizes[0]);
}

function addField(template, identity) {
  const {width} = FULL_WIDTH_FIELD_KEYS.includes(identity.key)
    ? getFrameBox(template)
    : NEW_FIELD_SIZE;
  const field = {
    ...identity,
    ...findNewBox(template, [
      {...NEW_FIELD_SIZE, width},
      {...NEW_FIELD_SIZE, width: NARROW_FIELD_WIDTH},
    ]),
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

/** Adds a rule across the frame, along the first field edge where it crosses no field, or else in the centre. */
export function addRule(template, {key, isVertical}) {
  const frame = getFrameBox(template);
  const [position, thickness] = isVertical ? ['x', 'width'] : ['y', 'height'];
  const centeredRule = centerInFrame(template, {...frame, [thickness]: 0});
  const usedBoxes = listUsedBoxes(template);
  const parallelRules = template.rules.filter(rule => rule[thickness] === 0);
  const ruledPositions = [
    frame[position] + frame[thickness],
    ...parallelRules.map(rule => rule[position]),
  ];
  const freeRule = usedBoxes
    .map(box => ({...centeredRule, [position]: box[position] + box[thickness]}))
    .filter(rule => !ruledPositions.includes(rule[position]))
    .find(rule => !usedBoxes.some(box => areBoxesOverlapping(rule, box)));
  return {
    ...template,
    rules: [...template.rules, {key, ...(freeRule ?? centeredRule)}],
  };
}

export function addSketchBox(template) {
  return {...template, sketchBox: findNewBox(template, [NEW_SKETCH_SIZE])};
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
