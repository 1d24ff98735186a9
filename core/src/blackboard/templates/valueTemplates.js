import {
  defineColumns,
  defineRows,
  defineSketch,
  defineTemplate,
} from './defineTemplate.js';
import {
  COMPACT_HEADER,
  FOOTER,
  HEADER,
  ROW_HEIGHT,
  VALUE_KEYS,
  defineText,
  defineTextRow,
  defineTile,
  defineTileRow,
  defineValueList,
  defineValueRow,
} from './sections.js';

const ITEM_TITLE = defineText('itemName', {size: ROW_HEIGHT, align: 'center'});

/** Boards for one measured value. */
export const VALUE_TEMPLATES = [
  {
    id: 'sketch-left',
    names: {en: 'Sketch left', ja: '略図 左'},
    rows: [
      ...HEADER,
      defineColumns([defineSketch({size: 176}), defineValueList()]),
      FOOTER,
    ],
  },
  {
    id: 'values-only',
    names: {en: 'Values only', ja: '数値のみ'},
    rows: [...HEADER, defineValueList(), FOOTER],
  },
  {
    id: 'whiteboard',
    names: {en: 'Whiteboard', ja: 'ホワイトボード'},
    boardColor: 'white',
    rows: [
      ...COMPACT_HEADER,
      defineTextRow('itemName'),
      defineColumns([
        defineRows(
          ['standard', ...VALUE_KEYS].map(key =>
            defineValueRow(key, {hasDivider: true}),
          ),
        ),
        defineSketch({size: 156}),
      ]),
      FOOTER,
    ],
  },
  {
    id: 'large-figures',
    names: {en: 'Large figures', ja: '大きな数値'},
    rows: [
      ...COMPACT_HEADER,
      ITEM_TITLE,
      ...VALUE_KEYS.map(key =>
        defineValueRow(key, {fontSize: 44, hasDivider: true}),
      ),
      FOOTER,
    ],
  },
  {
    id: 'sketch-right',
    names: {en: 'Sketch right', ja: '略図 右'},
    rows: [
      ...HEADER,
      defineColumns([defineValueList(), defineSketch({size: 176})]),
      FOOTER,
    ],
  },
  {
    id: 'sketch-above',
    names: {en: 'Sketch above', ja: '略図 上'},
    height: 380,
    rows: [
      ...COMPACT_HEADER,
      defineSketch(),
      ITEM_TITLE,
      defineTileRow(VALUE_KEYS, {size: 60, fontSize: 26}),
      FOOTER,
    ],
  },
  {
    id: 'large-sketch',
    names: {en: 'Large sketch', ja: '大きな略図'},
    height: 320,
    rows: [
      ...COMPACT_HEADER,
      defineColumns([
        defineSketch(),
        defineRows(
          [
            defineText('itemName', {align: 'center', fontSize: 17}),
            ...VALUE_KEYS.map(key => defineTile(key, {fontSize: 22})),
          ],
          {size: 116},
        ),
      ]),
      FOOTER,
    ],
  },
  {
    id: 'design-and-actual',
    names: {en: 'Design and actual', ja: '設計・実測 対比'},
    rows: [
      ...HEADER,
      ITEM_TITLE,
      defineTileRow(['designValue', 'actualValue'], {fontSize: 42}),
      defineValueRow('difference', {size: ROW_HEIGHT}),
      FOOTER,
    ],
  },
  {
    id: 'close-up',
    names: {en: 'Close-up', ja: '接写用'},
    width: 300,
    height: 225,
    rows: [
      defineText('projectName', {
        size: ROW_HEIGHT,
        align: 'center',
        fontSize: 17,
      }),
      defineColumns(
        [
          defineText('pointLabel', {size: 110, align: 'center'}),
          defineText('itemName', {align: 'center'}),
        ],
        {size: 40},
      ),
      defineTile('actualValue', {fontSize: 62}),
      defineValueRow('designValue', {size: ROW_HEIGHT}),
    ],
  },
  {
    id: 'wide',
    names: {en: 'Wide strip', ja: '横長'},
    width: 720,
    height: 146,
    rows: [
      defineColumns([
        defineRows([...HEADER, FOOTER]),
        defineRows(
          [
            ITEM_TITLE,
            defineTileRow(VALUE_KEYS, {fontSize: 26}),
            defineValueRow('standard', {size: 28}),
          ],
          {size: 366},
        ),
      ]),
    ],
  },
  {
    id: 'tall',
    names: {en: 'Tall', ja: '縦長'},
    width: 300,
    height: 440,
    rows: [...HEADER, defineSketch({size: 144}), defineValueList(), FOOTER],
  },
].map(defineTemplate);
