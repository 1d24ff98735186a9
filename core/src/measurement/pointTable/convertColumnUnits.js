import {canConvertUnit, convertLength} from '../units.js';
import {getColumnUnit} from './matchColumns.js';

/**
 * Converts each column of a parsed `table` from the unit that its name states to
 * its entry in `targetUnits`. A column that cannot be converted is unchanged.
 */
export function convertColumnUnits(table, targetUnits) {
  const sourceUnits = table.columnNames.map(getColumnUnit);

  function convertValue(value, index) {
    return value !== null &&
      canConvertUnit(sourceUnits[index], targetUnits[index])
      ? convertLength(value, sourceUnits[index], targetUnits[index])
      : value;
  }

  const rows = table.rows.map(row => ({
    ...row,
    designValues: row.designValues.map(convertValue),
  }));
  return {...table, rows};
}
