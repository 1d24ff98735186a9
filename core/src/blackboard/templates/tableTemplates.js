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
// The frame margins, the header, the column titles and the footer.
const HEIGHT_WITHOUT_ROWS = 176;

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

export function getStationTableId(rowCount) {
  return `station-table-${rowCount}`;
}

function describeStationTable(rowCount) {
  return {
    id: getStationTableId(rowCount),
    names: {
      en: `Station table, ${rowCount} rows`,
      ja: `測点一覧 ${rowCount}行`,
    },
    height: HEIGHT_WITHOUT_ROWS + rowCount * TABLE_ROW_HEIGHT,
    rows: [...HEADER, defineTable(rowCount), FOOTER],
  };
}

/** The plain tables, which differ in their number of rows. */
export const STATION_TABLES = [2, 3, 4, 5, 6, 7, 8]
  .map(describeStationTable)
  .map(defineTemplate);

/** Tables with further columns or sections. */
export const EXTENDED_TABLES = [
  {
    id: 'station-sketch',
    names: {en: 'Table with sketch', ja: '測点一覧 略図付き'},
    height: 370,
    rows: [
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
      defineTable(3),
      FOOTER,
    ],
  },
  {
    id: 'station-result',
    names: {en: 'Table with results', ja: '測点一覧 判定付き'},
    width: 590,
    height: 286,
    rows: [
      ...COMPACT_HEADER,
      defineTable(4, ['standard', ...VALUE_KEYS, 'judgement']),
      FOOTER,
    ],
  },
  {
    id: 'station-witness',
    names: {en: 'Table with witness', ja: '測点一覧 立会'},
    height: 320,
    rows: [...COMPACT_HEADER, defineTable(4), defineTextRow('witness'), FOOTER],
  },
].map(defineTemplate);
