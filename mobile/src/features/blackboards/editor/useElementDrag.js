import {getFrameBox} from '@sokuten/core';
import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {NO_GUIDES} from './SnapGuides.js';
import {createSnapAxes, snapToAxis} from './snapping.js';

const MIN_DRAG_DISTANCE = 6;

/**
 * Drags `element` on the UI thread and hands the editor its position on release.
 * `position`, `isDragging` and `guides` are shared values; `scale` is points per board unit.
 */
export function useElementDrag({editor, element, scale, guides}) {
  const {x, y, key} = element;
  const position = useSharedValue({x, y});
  const isDragging = useSharedValue(false);
  const axes = createSnapAxes(
    element,
    editor.elements,
    getFrameBox(editor.template),
  );

  useEffect(() => {
    position.set({x, y});
  }, [position, x, y]);

  function commitPosition(droppedPosition) {
    editor.selectElement(key);
    editor.changeElement(element, droppedPosition);
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${key}`)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({translationX, translationY}) => {
      const horizontal = snapToAxis(x + translationX / scale, axes.x);
      const vertical = snapToAxis(y + translationY / scale, axes.y);
      isDragging.set(true);
      position.set({x: horizontal.start, y: vertical.start});
      guides.set({x: horizontal.edge, y: vertical.edge});
    })
    .onEnd(() => {
      isDragging.set(false);
      guides.set(NO_GUIDES);
      scheduleOnRN(commitPosition, position.get());
    });

  return {gesture, position, isDragging};
}
