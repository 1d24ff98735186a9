import {normalizeLabel} from '../labels.js';
import {canConvertUnit} from '../units.js';

const UNIT_SUFFIX = /[([](mm|cm|m|m2|m3|%)[)\]]$/;
const IGNORED_NAME_PARTS = /[([][^()[\]]*[)\]]|設計値?|design( value)?/g;
// Sketches name a dimension with a symbol: `幅 w`, `Height h1`, `基準高▽`.
const SYMBOL_SUFFIX = /(▽|\b[a-z]\d?)$/;

/** Returns the unit that a column name states, as in `Width (m)`, or null. */
export function getColumnUnit(columnName) {
  return UNIT_SUFFIX.exec(normalizeLabel(columnName ?? ''))?.[1] ?? null;
}

function parseName(name) {
  const text = normalizeLabel(name).replace(IGNORED_NAME_PARTS, '').trim();
  return {
    word: text.replace(SYMBOL_SUFFIX, '').replace(/[\s_]/g, ''),
    symbol: SYMBOL_SUFFIX.exec(text)?.[1] ?? '',
  };
}

function isSameName(left, right) {
  return left.word === right.word && left.symbol === right.symbol;
}

/** `幅` and `w` both abbreviate `幅 w`, but `幅 w1` does not abbreviate `幅 w2`. */
function isAbbreviatedName(left, right) {
  if (left.word === right.word) {
    return left.word !== '' && (left.symbol === '' || right.symbol === '');
  }
  return left.word === '' && left.symbol !== '' && left.symbol === right.symbol;
}

function matchByName(columnNames, items) {
  const itemIds = columnNames.map(() => null);
  const candidates = items.map(item => ({
    id: item.id,
    ...parseName(item.name),
  }));
  for (const isMatch of [isSameName, isAbbreviatedName]) {
    columnNames.forEach((columnName, index) => {
      const name = parseName(columnName ?? '');
      const matches = candidates.filter(
        candidate =>
          isMatch(name, candidate) && !itemIds.includes(candidate.id),
      );
      if (itemIds[index] === null && matches.length === 1) {
        itemIds[index] = matches[0].id;
      }
    });
  }
  return itemIds;
}

function hasCompatibleUnit(columnName, item) {
  const unit = getColumnUnit(columnName);
  return unit === null || unit === item.unit || canConvertUnit(unit, item.unit);
}

/**
 * Proposes an item id, or null, for each column: by name, or in item order when
 * a table without a header has one column per item. A single column that names
 * no item goes to `defaultItemId`. No item of an incompatible unit is proposed.
 */
export function matchColumns(columnNames, items, defaultItemId = null) {
  const hasHeader = columnNames.some(name => name !== null);
  if (!hasHeader && columnNames.length === items.length) {
    return items.map(item => item.id);
  }
  const fallbackId = columnNames.length === 1 ? defaultItemId : null;
  return matchByName(columnNames, items).map((itemId, index) => {
    const item = items.find(({id}) => id === (itemId ?? fallbackId));
    return item && hasCompatibleUnit(columnNames[index], item) ? item.id : null;
  });
}
