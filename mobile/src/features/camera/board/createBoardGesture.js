// The gesture covers the whole frame, so that the second finger of a pinch may
// land outside a small board. Its callbacks run on the UI thread.
import {
  BOARD_CORNERS,
  dragPlacementCorner,
  movePlacement,
  scalePlacement,
} from '@sokuten/core';
import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

const CORNERS = Object.values(BOARD_CORNERS);
const HANDLE_TOUCH_RADIUS = 30;
// A gloved tap slides a little.
const TAP_TOLERANCE = 8;

/** Converts a position on the frame, in points, to fractions of the board. */
function convertToBoardPosition({x, y}, placement, frame) {
  'worklet';
  return {
    x: (x / frame.width - placement.x) / placement.width,
    y: (y / frame.height - placement.y) / placement.height,
  };
}

/** Returns `{corner, isOnBoard}` for a touch. `corner` is null away from the handles. */
function hitTestBoard(touch, placement, frame) {
  'worklet';
  const {x, y} = convertToBoardPosition(touch, placement, frame);
  const boardWidth = placement.width * frame.width;
  const boardHeight = placement.height * frame.height;
  const touchedCorner = CORNERS.find(
    corner =>
      Math.hypot((x - corner.x) * boardWidth, (y - corner.y) * boardHeight) <=
      HANDLE_TOUCH_RADIUS,
  );
  return {
    corner: touchedCorner ?? null,
    isOnBoard: x >= 0 && x <= 1 && y >= 0 && y <= 1,
  };
}

/** `touchTarget` is a shared value that holds the hit test of the current drag's first touch. */
export function createBoardGesture({
  board,
  frame,
  touchTarget,
  isLocked,
  onTap,
}) {
  const {limits, livePlacement, storePlacement} = board;

  function commitPlacement() {
    'worklet';
    scheduleOnRN(storePlacement, livePlacement.get());
  }

  const pan = Gesture.Pan()
    .withTestId('board-pan')
    .enabled(!isLocked)
    .averageTouches(true)
    .minDistance(TAP_TOLERANCE)
    .onBegin(event => {
      touchTarget.set(hitTestBoard(event, livePlacement.get(), frame));
    })
    .onChange(event => {
      const {corner, isOnBoard} = touchTarget.get();
      const offset = {
        x: event.changeX / frame.width,
        y: event.changeY / frame.height,
      };
      const isPinching = event.numberOfPointers > 1;
      if (corner && !isPinching) {
        livePlacement.set(
          dragPlacementCorner(livePlacement.get(), {corner, offset}, limits),
        );
      } else if (isOnBoard || isPinching) {
        livePlacement.set(movePlacement(livePlacement.get(), offset));
      }
    })
    .onEnd(commitPlacement);

  const pinch = Gesture.Pinch()
    .withTestId('board-pinch')
    .enabled(!isLocked)
    .onChange(({focalX, focalY, scaleChange}) => {
      const placement = livePlacement.get();
      const anchor = convertToBoardPosition(
        {x: focalX, y: focalY},
        placement,
        frame,
      );
      livePlacement.set(
        scalePlacement(placement, {factor: scaleChange, anchor}, limits),
      );
    })
    .onEnd(commitPlacement);

  const tap = Gesture.Tap()
    .withTestId('board-tap')
    .maxDistance(TAP_TOLERANCE)
    .onEnd((event, isRecognized) => {
      if (
        isRecognized &&
        hitTestBoard(event, livePlacement.get(), frame).isOnBoard
      ) {
        scheduleOnRN(onTap);
      }
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
