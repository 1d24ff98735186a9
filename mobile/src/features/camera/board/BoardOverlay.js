import {BOARD_CORNERS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {Blackboard} from '../../../components/Blackboard.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {createBoardGesture} from './createBoardGesture.js';

const HANDLE_DIAMETER = SPACING.lg;

function CornerHandle({board: {livePlacement, placement}, corner, frame}) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const {x, y, width, height} = livePlacement.get() ?? placement;
    return {
      transform: [
        {translateX: (x + corner.x * width) * frame.width},
        {translateY: (y + corner.y * height) * frame.height},
      ],
    };
  });
  return <Animated.View style={[styles.handle, positionStyle]} />;
}

/** The board over the live image. `board` is the result of `useBoardPlacement`. */
export function BoardOverlay({board, displayList, frame, isLocked, onTap}) {
  const {t} = useTranslation('camera');
  const styles = useStyles();
  const touchTarget = useSharedValue(null);
  const {livePlacement, placement} = board;

  // The outer view scales a frame-wide board to the live width. The inner one is
  // drawn at the stored width, for sharpness, and scaled up to the frame's. So
  // a gesture changes only a transform, and a commit causes no jump.
  const liveStyle = useAnimatedStyle(() => {
    const {x, y, width} = livePlacement.get() ?? placement;
    return {
      transform: [
        {translateX: x * frame.width},
        {translateY: y * frame.height},
        {scale: width},
      ],
    };
  });
  const frameWideSize = {
    width: frame.width,
    aspectRatio: displayList.width / displayList.height,
  };
  const innerStyle = {transform: [{scale: 1 / placement.width}]};

  return (
    <GestureDetector
      gesture={createBoardGesture({
        board,
        frame,
        touchTarget,
        isLocked,
        onTap,
      })}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          accessible
          role="button"
          aria-label={t('board.label')}
          accessibilityHint={t('board.hint')}
          accessibilityActions={[{name: 'activate'}]}
          style={[styles.layer, frameWideSize, liveStyle]}
          onAccessibilityAction={onTap}>
          <View style={[styles.layer, innerStyle]}>
            {!isLocked && <View style={styles.outline} />}
            <Blackboard
              displayList={displayList}
              width={placement.width * frame.width}
            />
          </View>
        </Animated.View>
        {!isLocked &&
          Object.entries(BOARD_CORNERS).map(([name, corner]) => (
            <CornerHandle
              key={name}
              board={board}
              corner={corner}
              frame={frame}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  layer: {position: 'absolute', transformOrigin: 'left top'},
  outline: {
    position: 'absolute',
    inset: -SIZES.activeBorder,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.accent,
  },
  handle: {
    position: 'absolute',
    left: -HANDLE_DIAMETER / 2,
    top: -HANDLE_DIAMETER / 2,
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    borderRadius: RADII.pill,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.accent,
    backgroundColor: colors.text,
  },
}));
