// A built-in template is written as a tree of blocks. A block's `size` is its
// length along its parent's axis; blocks without one share what is left.
import {BOARD_COLORS, changeBoardColor} from '../boardColors.js';
import {getFrameBox} from '../boxes.js';
import {getBlackboardTerm} from '../terms.js';

const {white: PLAIN_COLOR, yellow: MEASURED_COLOR} =
  BOARD_COLORS.green.textColors;
const MEASURED_FIELD_KEYS = ['actualValue', 'difference', 'judgement'];

const VERTICAL_AXIS = {position: 'y', length: 'height'};
const HORIZONTAL_AXIS = {position: 'x', length: 'width'};

/** The default `labelSize` of each `labelPosition`: a width on the left, a height above. */
export const LABEL_SIZES = {left: 92, above: 24, none: 0};
export const LABEL_POSITIONS = Object.keys(LABEL_SIZES);
export const DEFAULT_BOARD_SIZE = {width: 400, height: 300};
export const DEFAULT_FONT_SIZE = 19;

export function defineRows(children, options) {
  return {
    type: 'group',
    axis: VERTICAL_AXIS,
    isRuled: true,
    children,
    ...options,
  };
}

export function defineColumns(children, options) {
  return {
    type: 'group',
    axis: HORIZONTAL_AXIS,
    isRuled: true,
    children,
    ...options,
  };
}

export function defineSketch(options) {
  return {type: 'sketch', ...options};
}

/** `hasDivider` adds a rule between a label on the left and its value. */
export function defineField(
  key,
  {size, hasDivider, labelPosition = 'left', ...style} = {},
) {
  const field = {
    key,
    label: getBlackboardTerm(key, 'en'),
    labelKey: key,
    labelPosition,
    labelSize: LABEL_SIZES[labelPosition],
    fontSize: DEFAULT_FONT_SIZE,
    color: MEASURED_FIELD_KEYS.includes(key) ? MEASURED_COLOR : PLAIN_COLOR,
    align: 'left',
    ...style,
  };
  return {type: 'field', size, hasDivider, field};
}

function divideBox({axis, children}, box) {
  const fixedLength = children.reduce((sum, {size = 0}) => sum + size, 0);
  const flexibleCount = children.filter(child => !child.size).length;
  const flexibleLength = (box[axis.length] - fixedLength) / flexibleCount;
  let position = box[axis.position];

  return children.map(({size = flexibleLength}) => {
    const start = Math.round(position);
    position += size;
    return {
      ...box,
      [axis.position]: start,
      [axis.length]: Math.round(position) - start,
    };
  });
}

function layoutGroup(group, box) {
  const boxes = divideBox(group, box);
  const parts = group.children.map((child, index) =>
    layoutBlock(child, boxes[index]),
  );
  const separators = group.isRuled
    ? boxes.slice(1).map(childBox => ({...childBox, [group.axis.length]: 0}))
    : [];
  return {
    fields: parts.flatMap(part => part.fields),
    rules: [...separators, ...parts.flatMap(part => part.rules)],
    sketchBox: parts.find(part => part.sketchBox)?.sketchBox ?? null,
  };
}

function layoutBlock(block, box) {
  if (block.type === 'group') {
    return layoutGroup(block, box);
  }
  if (block.type === 'sketch') {
    return {fields: [], rules: [], sketchBox: box};
  }
  const divider = {...box, x: box.x + block.field.labelSize, width: 0};
  return {
    fields: [{...block.field, ...box}],
    rules: block.hasDivider ? [divider] : [],
    sketchBox: null,
  };
}

/** Resolves `rows`, the blocks from top to bottom, into a template with absolute positions. */
export function defineTemplate({
  id,
  names,
  width = DEFAULT_BOARD_SIZE.width,
  height = DEFAULT_BOARD_SIZE.height,
  boardColor = 'green',
  rows,
}) {
  const {fields, rules, sketchBox} = layoutBlock(
    defineRows(rows),
    getFrameBox({width, height}),
  );
  const template = {
    id,
    source: 'builtin',
    name: names.en,
    localizedNames: names,
    width,
    height,
    boardColor: 'green',
    textColor: PLAIN_COLOR,
    fields,
    rules: rules.map((rule, index) => ({key: `rule-${index}`, ...rule})),
    sketchBox,
  };
  return changeBoardColor(template, boardColor);
}
