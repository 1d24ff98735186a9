import {useRef, useState} from 'react';
import {clamp} from 'react-native-reanimated';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
export const ZOOM_FACTOR = 2;
// An animation or a pinch ends near a limit, not exactly on it.
const ZOOM_TOLERANCE = 0.02;
const PAN_STEP_FRACTION = 0.5;

/** The distance of one step along an axis, in screen points, shortened to stop at the photo's edge. */
function calculatePanDistance({
  direction,
  offset,
  zoomLevel,
  contentLength,
  viewportLength,
}) {
  const limit = Math.max(0, (contentLength * zoomLevel - viewportLength) / 2);
  const position = offset * zoomLevel;
  const target = position - direction * viewportLength * PAN_STEP_FRACTION;
  // The library ignores a move that passes the edge, even by a rounding error.
  return Math.trunc(position - clamp(target, -limit, limit));
}

/** Drives a ReactNativeZoomableView from buttons. Both sizes are `{width, height}`. */
export function useZoom({viewportSize, contentSize}) {
  const viewRef = useRef(null);
  const transformRef = useRef({zoomLevel: MIN_ZOOM, offsetX: 0, offsetY: 0});
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const [canZoomIn, setCanZoomIn] = useState(true);
  const [canPanHorizontally, setCanPanHorizontally] = useState(false);
  const [canPanVertically, setCanPanVertically] = useState(false);

  // Runs on every frame of a gesture. Boolean states render only when they change.
  function handleTransform(transform) {
    const {zoomLevel} = transform;
    const overflowsViewport = dimension =>
      contentSize[dimension] * (zoomLevel - ZOOM_TOLERANCE) >
      viewportSize[dimension];
    transformRef.current = transform;
    setIsZoomedIn(zoomLevel > MIN_ZOOM + ZOOM_TOLERANCE);
    setCanZoomIn(zoomLevel < MAX_ZOOM - ZOOM_TOLERANCE);
    setCanPanHorizontally(overflowsViewport('width'));
    setCanPanVertically(overflowsViewport('height'));
  }

  function multiplyZoom(factor) {
    const {zoomLevel} = transformRef.current;
    viewRef.current.zoomTo(clamp(zoomLevel * factor, MIN_ZOOM, MAX_ZOOM), {
      x: viewportSize.width / 2,
      y: viewportSize.height / 2,
    });
  }

  /** `x` and `y` are −1, 0 or 1: the side of the photo to bring into view. */
  function panPhoto({x, y}) {
    const {zoomLevel, offsetX, offsetY} = transformRef.current;
    const calculateDistance = (direction, offset, dimension) =>
      calculatePanDistance({
        direction,
        offset,
        zoomLevel,
        contentLength: contentSize[dimension],
        viewportLength: viewportSize[dimension],
      });
    viewRef.current.moveBy(
      calculateDistance(x, offsetX, 'width'),
      calculateDistance(y, offsetY, 'height'),
    );
  }

  return {
    viewRef,
    isZoomedIn,
    canZoomIn,
    canPanHorizontally,
    canPanVertically,
    handleTransform,
    panPhoto,
    zoomIn: () => multiplyZoom(ZOOM_FACTOR),
    zoomOut: () => multiplyZoom(1 / ZOOM_FACTOR),
  };
}
