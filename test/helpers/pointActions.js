import {pointValueEntered} from '../../mobile/src/store/projects/itemsSlice.js';

/** The action that the keypad dispatches for an actual value. */
export function enterActualValue(point, value, mode = 'sheet') {
  return pointValueEntered({
    itemId: point.itemId,
    pointId: point.id,
    field: 'actualValue',
    value,
    mode,
  });
}
