/** Returns a Map from `getKey(value)` to the values with that key, in input order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

export function sortBySortOrder(records) {
  return [...records].sort((left, right) => left.sortOrder - right.sortOrder);
}
