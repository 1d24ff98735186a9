import {formatUnit, getDifferenceUnit} from '../../measurement/index.js';

const COUNT_KEYS = [
  'measuredPointCount',
  'within50PercentCount',
  'within80PercentCount',
];

/** Lists the report's statistics as `{name, value, text}`. The name carries the unit, if there is one. */
export function listStatistics({item, statistics}, texts) {
  const unit = formatUnit(getDifferenceUnit(item));
  return Object.entries(statistics).map(([key, figure]) => {
    const name = texts.statistics[key];
    return {
      ...figure,
      name: COUNT_KEYS.includes(key) ? name : `${name} (${unit})`,
    };
  });
}
