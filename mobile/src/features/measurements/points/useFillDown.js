import {appendUnit, formatValue} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {pointsUpserted} from '../../../store/projects/itemsSlice.js';

export function listPointsBelow(item, point) {
  return item.points.slice(
    item.points.findIndex(({id}) => id === point.id) + 1,
  );
}

/** The `{value, count}` placeholders of the texts about filling down from `point`. */
export function describeFillDown(item, point) {
  return {
    value: appendUnit(formatValue(point.designValue), item.unit),
    count: listPointsBelow(item, point).length,
  };
}

/** Returns `fillDown(item, point)`, which copies the point's design value to all points below it. */
export function useFillDown(offerUndo) {
  const {t} = useTranslation('measurements');
  const dispatch = useDispatch();
  const {showError} = useErrorHandler();

  return function fillDown(item, point) {
    const {designValue} = point;
    const previousPoints = listPointsBelow(item, point);
    try {
      dispatch(
        pointsUpserted(
          previousPoints.map(({id, itemId}) => ({id, itemId, designValue})),
        ),
      );
      offerUndo({
        description: t('point.filledDown', describeFillDown(item, point)),
        itemId: item.id,
        field: 'designValue',
        value: designValue,
        previousPoints,
      });
    } catch (error) {
      showError(error);
    }
  };
}
