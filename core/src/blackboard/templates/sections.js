// The sections that several templates share.
import {
  DEFAULT_FONT_SIZE,
  defineColumns,
  defineField,
  defineRows,
} from './defineTemplate.js';

export const ROW_HEIGHT = 34;
export const VALUE_KEYS = ['designValue', 'actualValue', 'difference'];

/** A label and its text in two ruled cells. */
export function defineCell(key, options) {
  return defineField(key, {hasDivider: true, ...options});
}

export function defineTextRow(key, options) {
  return defineCell(key, {size: ROW_HEIGHT, ...options});
}

/** Two labelled texts side by side. */
export function definePairRow(leftKey, rightKey) {
  return defineColumns(
    [
      defineCell(leftKey, {fontSize: 17}),
      defineCell(rightKey, {fontSize: 17, size: 156, labelSize: 60}),
    ],
    {size: ROW_HEIGHT},
  );
}

/** A text without its label. */
export function defineText(key, options) {
  return defineField(key, {labelPosition: 'none', ...options});
}

/** A centred value under its label. */
export function defineTile(key, options) {
  return defineField(key, {
    labelPosition: 'above',
    align: 'center',
    ...options,
  });
}

export function defineTileRow(keys, {size, fontSize = DEFAULT_FONT_SIZE} = {}) {
  return defineColumns(
    keys.map(key => defineTile(key, {fontSize})),
    {size},
  );
}

export function defineValueRow(key, options) {
  const fontSize = key === 'standard' ? 16 : 24;
  return defineField(key, {align: 'right', fontSize, ...options});
}

/** The item's name over its values, without rules between them. */
export function defineValueList(keys = ['standard', ...VALUE_KEYS]) {
  return defineRows(
    [
      defineText('itemName', {fontSize: 18, size: ROW_HEIGHT}),
      ...keys.map(key => defineValueRow(key)),
    ],
    {isRuled: false},
  );
}

export const HEADER = [
  defineTextRow('projectName'),
  defineTextRow('workTypeName'),
  defineTextRow('pointLabel'),
];

export const COMPACT_HEADER = [
  defineTextRow('projectName'),
  definePairRow('workTypeName', 'pointLabel'),
];

export const FOOTER = defineColumns(
  [
    defineText('date', {size: 100, fontSize: 14}),
    defineText('contractor', {fontSize: 14, align: 'right'}),
  ],
  {size: 28, isRuled: false},
);
