import {useCallback, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {SIZES} from '../../../theme/index.js';

/**
 * Returns `listProps` that keep a row in view, together with its neighbours
 * when they fit. `rowLayout` is the row's `{offset, length}`, or undefined.
 * `scrollToRow()` scrolls back to it.
 */
export function useRowVisibility({offset, length} = {}) {
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  const scrollToRow = useCallback(() => {
    if (offset === undefined || viewportHeight === 0) {
      return;
    }
    const margin = Math.min(SIZES.control, (viewportHeight - length) / 2);
    const minimumOffset = offset + length + margin - viewportHeight;
    const maximumOffset = Math.max(0, offset - margin);
    const targetOffset = Math.min(
      maximumOffset,
      Math.max(minimumOffset, scrollOffsetRef.current),
    );
    const distance = Math.abs(targetOffset - scrollOffsetRef.current);
    if (distance > 0) {
      listRef.current.scrollToOffset({
        offset: targetOffset,
        animated: !isMotionReduced && distance < viewportHeight,
      });
    }
  }, [offset, length, viewportHeight, isMotionReduced]);

  useEffect(scrollToRow, [scrollToRow]);

  const listProps = {
    ref: listRef,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
  return {listProps, scrollToRow};
}
