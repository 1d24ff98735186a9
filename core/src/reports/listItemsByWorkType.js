import {groupBy, sortBySortOrder} from '../common/index.js';

/** Pairs each item with its work type, as `[{workType, item}]` in document order. */
export function listItemsByWorkType({workTypes, items}) {
  const itemsByWorkTypeId = groupBy(
    sortBySortOrder(items),
    item => item.workTypeId,
  );
  return sortBySortOrder(workTypes).flatMap(workType =>
    (itemsByWorkTypeId.get(workType.id) ?? []).map(item => ({workType, item})),
  );
}
