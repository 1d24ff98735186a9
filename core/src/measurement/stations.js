import {
  compareParsedLabels,
  compareStationLabels,
  normalizeLabel,
  parseLabel,
} from './labels.js';

/**
 * Inserts the new labels of the Set `itemKeys` into `orderedKeys`: each before the next
 * label that both lists share, and there in station order.
 */
export function mergeLabelOrders(orderedKeys, itemKeys) {
  const indexByKey = new Map(orderedKeys.map((key, index) => [key, index]));
  const mergedKeys = [];
  let index = 0;

  function precedesKey(key) {
    if (indexByKey.has(key)) {
      return index <= indexByKey.get(key);
    }
    const orderedKey = orderedKeys[index];
    return (
      !itemKeys.has(orderedKey) && compareStationLabels(orderedKey, key) <= 0
    );
  }

  for (const key of itemKeys) {
    while (index < orderedKeys.length && precedesKey(key)) {
      mergedKeys.push(orderedKeys[index]);
      index += 1;
    }
    if (!indexByKey.has(key)) {
      mergedKeys.push(key);
    }
  }
  return mergedKeys.concat(orderedKeys.slice(index));
}

/**
 * Groups the points of one work type's sorted `items` by label, as
 * `[{label, entries: [{item, point}]}]`, in the order that the user gave the points.
 */
export function listStations(items) {
  const stationsByKey = new Map();
  let orderedKeys = [];
  for (const item of items) {
    const itemKeys = new Set();
    for (const point of item.points) {
      const key = normalizeLabel(point.label);
      if (!stationsByKey.has(key)) {
        stationsByKey.set(key, {label: point.label, entries: []});
      }
      stationsByKey.get(key).entries.push({item, point});
      itemKeys.add(key);
    }
    if (stationsByKey.size > orderedKeys.length) {
      orderedKeys = mergeLabelOrders(orderedKeys, itemKeys);
    }
  }
  return orderedKeys.map(key => stationsByKey.get(key));
}

/**
 * Returns `points` in station order. A label such as BC1 states no distance, so
 * it stays behind the numbered station that it follows.
 */
export function sortByStation(points) {
  const groups = [];
  for (const point of points) {
    const position = parseLabel(point.label);
    const previousGroup = groups.at(-1);
    if (!position.isChainage && previousGroup?.position.isChainage) {
      previousGroup.points.push(point);
    } else {
      groups.push({position, points: [point]});
    }
  }
  return groups
    .sort((left, right) => compareParsedLabels(left.position, right.position))
    .flatMap(group => group.points);
}
