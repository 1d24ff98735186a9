import {
  listBoardItems,
  listStationEntries,
  resolveTemplate,
} from '@sokuten/core';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectCustomBlackboard} from '../store/customBlackboards/customBlackboardsSlice.js';
import {selectIsLicenseActive} from '../store/license/licenseSelectors.js';
import {itemUpdated} from '../store/projects/itemsSlice.js';
import {
  selectItem,
  selectItems,
  selectProject,
  selectWorkType,
} from '../store/projects/projectSelectors.js';
import {workTypeUpdated} from '../store/projects/workTypesSlice.js';
import {useSketchGraphic} from './useSketchGraphic.js';

/**
 * Selects what the board of `{itemId, pointId}` or `{workTypeId, stationLabel}`
 * shows. `owner` is the item or work type that stores the board's settings, and
 * `sketchItem` the item whose sketch the board draws.
 */
export function useBlackboardSubject({
  itemId,
  pointId,
  workTypeId,
  stationLabel,
}) {
  const dispatch = useDispatch();
  const item = useSelector(state => selectItem(state, itemId));
  const workType = useSelector(state =>
    selectWorkType(state, item?.workTypeId ?? workTypeId),
  );
  const project = useSelector(state =>
    selectProject(state, workType.projectId),
  );
  const items = useSelector(state => selectItems(state, workType.id));
  const owner = item ?? workType;
  const customTemplate = useSelector(state =>
    selectCustomBlackboard(state, owner.blackboardTemplateId),
  );
  const isLicenseActive = useSelector(selectIsLicenseActive);

  const entries = useMemo(() => {
    if (item) {
      return [
        {item, point: item.points.find(({id}) => id === pointId) ?? null},
      ];
    }
    return listStationEntries({workType, items, stationLabel});
  }, [item, items, pointId, stationLabel, workType]);

  const stationRowCount = item ? null : listBoardItems(workType, items).length;
  const {template, isCustomTemplateLocked} = useMemo(
    () =>
      resolveTemplate({
        owner,
        customTemplate,
        isLicenseActive,
        stationRowCount,
      }),
    [owner, customTemplate, isLicenseActive, stationRowCount],
  );
  const sketchEntry = entries.find(entry => entry.item.sketchId) ?? entries[0];
  const sketchItem = sketchEntry?.item;
  const sketchGraphic = useSketchGraphic(sketchItem?.sketchId);

  function updateOwner(changes) {
    const ownerUpdated = item ? itemUpdated : workTypeUpdated;
    dispatch(ownerUpdated({id: owner.id, changes}));
  }

  return {
    project,
    workType,
    items,
    owner,
    entries,
    stationRowCount,
    template,
    isCustomTemplateLocked,
    sketchItem,
    sketchGraphic,
    updateOwner,
  };
}
