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
  VALUE_KEYS,
  defineCell,
  defineTextRow,
  defineTile,
  defineTileRow,
  defineValueList,
} from './sections.js';

/** Boards with the entries that one kind of work records. */
export const TRADE_TEMPLATES = [
  {
    id: 'reinforcement',
    names: {en: 'Reinforcement', ja: '配筋'},
    height: 310,
    rows: [
      ...COMPACT_HEADER,
      defineTileRow(['member', 'barSize', 'barCount', 'cover'], {size: 60}),
      defineColumns([defineSketch({size: 176}), defineValueList(VALUE_KEYS)]),
      FOOTER,
    ],
  },
  {
    id: 'pavement-core',
    names: {en: 'Pavement core', ja: '舗装コア'},
    rows: [
      ...COMPACT_HEADER,
      defineColumns([
        defineRows([defineTile('coreNo'), defineTile('mixture')]),
        defineValueList(VALUE_KEYS),
      ]),
      defineTileRow(['reading1', 'reading2', 'reading3', 'reading4'], {
        size: 60,
        fontSize: 24,
      }),
      FOOTER,
    ],
  },
  {
    id: 'pile',
    names: {en: 'Pile', ja: '杭'},
    height: 380,
    rows: [
      ...COMPACT_HEADER,
      defineColumns([
        defineRows(
          ['pileNo', 'pileType', 'pileDiameter', 'pileLength'].map(key =>
            defineCell(key),
          ),
        ),
        defineSketch({size: 176}),
      ]),
      defineTextRow('itemName'),
      defineTileRow(VALUE_KEYS, {size: 66, fontSize: 26}),
      FOOTER,
    ],
  },
  {
    id: 'buried-pipe',
    names: {en: 'Buried pipe', ja: '管布設'},
    height: 330,
    rows: [
      ...COMPACT_HEADER,
      defineTextRow('pipeSection'),
      defineTextRow('pipeType'),
      defineColumns([defineValueList(), defineSketch({size: 176})]),
      FOOTER,
    ],
  },
  {
    id: 'fill-layer',
    names: {en: 'Fill layer', ja: '盛土・転圧'},
    rows: [
      ...HEADER,
      defineColumns([
        defineRows(
          ['layerNo', 'material', 'roller', 'passCount'].map(key =>
            defineCell(key, {fontSize: 17}),
          ),
        ),
        defineValueList(VALUE_KEYS),
      ]),
      FOOTER,
    ],
  },
].map(defineTemplate);
