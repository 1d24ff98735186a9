import {formatUnit, formatValue, getDifferenceUnit} from '@sokuten/core';

export const EMPTY_VALUE = '–';

/** Converts the report's rows to the texts of the table on screen. */
export function buildTableRows(report, t) {
  return report.rows.map(({point, difference, judgement, pendingReason}) => ({
    point,
    judgement,
    label: point.label,
    design: formatValue(point.designValue) || EMPTY_VALUE,
    actual: formatValue(point.actualValue) || EMPTY_VALUE,
    difference: difference.text || EMPTY_VALUE,
    result: t(`measurements:judgement.${pendingReason ?? judgement}`),
  }));
}

export function getColumnUnits(item) {
  const unit = formatUnit(item.unit);
  return {
    design: unit,
    actual: unit,
    difference: formatUnit(getDifferenceUnit(item)),
  };
}
