// A table family is one layout in each of its row counts.
import {BLACKBOARD_LIMITS} from '../limits.js';
import {
  defineColumns,
  defineField,
  defineRows,
  defineSketch,
  defineTemplate,
} from './defineTemplate.js';
import {
  COMPACT_HEADER,
  FOOTER,
  HEADER,
  VALUE_KEYS,
  defineTextRow,
  defineTile,
} from './sections.js';

const TABLE_ROW_HEIGHT = 36;
const ROW_COUNTS = [2, 3, 4, 5, 6, 7, 8];

function defineTable(rowCount, valueKeys = VALUE_KEYS) {
  const style = {rowCount, labelPosition: 'above', labelSize: 30};
  return defineColumns([
    defineField('itemName', {...style, fontSize: 16}),
    ...valueKeys.map(key =>
      defineField(key, {
        ...style,
        size: 90,
        align: 'right',
        fontSize: key === 'standard' ? 14 : 18,
      }),
    ),
  ]);
}

/** `minRowCount` is the length below which the table does not shrink for a small station. */
function defineTableTemplate(family, rowCount) {
  const {familyId, minRowCount, header, valueKeys, footer = [FOOTER]} = family;
  const template = defineTemplate({
    id: `${familyId}-${rowCount}`,
    names: family.names,
    width: family.width,
    height: family.heightWithoutRows + rowCount * TABLE_ROW_HEIGHT,
    rows: [...header, defineTable(rowCount, valueKeys), ...footer],
  });
  return {...template, familyId, minRowCount, rowCount};
}

const PLAIN_TABLES = ROW_COUNTS.map(rowCount =>
  defineTableTemplate(
    {
      familyId: 'station-table',
      names: {en: `Table, ${rowCount} rows`, ja: `測点一覧 ${rowCount}行`},
      minRowCount: rowCount,
      heightWithoutRows: 176,
      header: HEADER,
    },
    rowCount,
  ),
);

const EXTENDED_FAMILIES = [
  {
    familyId: 'station-sketch',
    names: {en: 'Table with sketch', ja: '測点一覧 略図付き'},
    minRowCount: 3,
    heightWithoutRows: 262,
    header: [
      defineTextRow('projectName'),
      defineColumns(
        [
          defineRows(
            [
              defineTile('workTypeName'),
              defineTile('pointLabel', {fontSize: 26}),
            ],
            {size: 180},
          ),
          defineSketch(),
        ],
        {size: 154},
      ),
    ],
  },
  {
    familyId: 'station-result',
    names: {en: 'Table with results', ja: '測点一覧 判定付き'},
    minRowCount: 3,
    width: 590,
    heightWithoutRows: 142,
    header: COMPACT_HEADER,
    valueKeys: ['standard', ...VALUE_KEYS, 'judgement'],
  },
  {
    familyId: 'station-witness',
    names: {en: 'Table with witness', ja: '測点一覧 立会'},
    minRowCount: 3,
    heightWithoutRows: 176,
    header: COMPACT_HEADER,
    footer: [defineTextRow('witness'), FOOTER],
  },
];

const EXTENDED_TABLES = EXTENDED_FAMILIES.flatMap(family =>
  ROW_COUNTS.filter(rowCount => rowCount >= family.minRowCount).map(rowCount =>
    defineTableTemplate(family, rowCount),
  ),
);

/** Every family in every row count, shortest first. */
export const TABLE_VARIANTS = [...PLAIN_TABLES, ...EXTENDED_TABLES].map(
  template => ({...template, category: 'table'}),
);

export const TABLE_TEMPLATES = TABLE_VARIANTS.filter(
  ({rowCount, minRowCount}) => rowCount === minRowCount,
);

/** Returns the variant of a built-in table that has a row for each of `itemCount` items, or the longest one. */
export function findTableVariant({familyId, minRowCount}, itemCount) {
  const rowCount = Math.min(
    Math.max(minRowCount, itemCount),
    BLACKBOARD_LIMITS.maxRowCount,
  );
  return TABLE_VARIANTS.find(
    variant => variant.familyId === familyId && variant.rowCount === rowCount,
  );
}
