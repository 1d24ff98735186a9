import {useNavigation} from '@react-navigation/native';
import {listStations, normalizeLabel} from '@sokuten/core';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {
  selectItem,
  selectItems,
  selectWorkType,
} from '../../store/projects/projectSelectors.js';

// A step is one thing to photograph: `{label, entries: [{item, point}], params}`.

function listItemSteps(item) {
  return [null, ...item.points].map(point => ({
    label: point?.label ?? null,
    entries: [{item, point}],
    params: {pointId: point?.id ?? null},
  }));
}

function listStationSteps(items) {
  return listStations(items).map(station => ({
    ...station,
    params: {stationLabel: station.label},
  }));
}

function findStepIndex(steps, {pointId = null, stationLabel}) {
  if (stationLabel === undefined) {
    const index = steps.findIndex(step => step.params.pointId === pointId);
    // A deleted point falls back to the overview, as its board does.
    return Math.max(index, 0);
  }
  const normalizedLabel = normalizeLabel(stationLabel);
  return steps.findIndex(
    step => normalizeLabel(step.label) === normalizedLabel,
  );
}

/** Each item's photos are in the order of their saving, so only the last of each is compared. */
function findLastPhoto(items) {
  const photos = items.flatMap(item => item.photos.slice(-1));
  return photos
    .sort((left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt))
    .at(-1);
}

/**
 * What the route's `params` photograph: a point, an item's overview (`label` is
 * null, one step before its first point) or a station.
 */
export function useSubject(params) {
  const navigation = useNavigation();
  const item = useSelector(state => selectItem(state, params.itemId));
  const workType = useSelector(state =>
    selectWorkType(state, item?.workTypeId ?? params.workTypeId),
  );
  const items = useSelector(state => selectItems(state, workType.id));
  const steps = useMemo(
    () => (item ? listItemSteps(item) : listStationSteps(items)),
    [item, items],
  );
  const index = useMemo(() => findStepIndex(steps, params), [steps, params]);
  const overviewCount = item ? 1 : 0;

  return {
    projectId: workType.projectId,
    name: (item ?? workType).name,
    isStation: !item,
    label: steps[index].label,
    entries: steps[index].entries,
    number: index + 1 - overviewCount,
    total: steps.length - overviewCount,
    lastPhoto: findLastPhoto(items),
    canStep: offset => steps[index + offset] !== undefined,
    stepBy: offset => navigation.setParams(steps[index + offset].params),
  };
}
