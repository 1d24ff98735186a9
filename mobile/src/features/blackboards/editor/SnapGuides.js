import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {createStyles, SIZES} from '../../../theme/index.js';

export const NO_GUIDES = {x: null, y: null};

/** Draws the edges that a dragged element is aligned with. `guides` is a shared `{x, y}` in board units. */
export function SnapGuides({guides, scale}) {
  const styles = useStyles();
  const verticalStyle = useAnimatedStyle(() => {
    const {x} = guides.get();
    return {
      opacity: x === null ? 0 : 1,
      transform: [{translateX: (x ?? 0) * scale}],
    };
  });
  const horizontalStyle = useAnimatedStyle(() => {
    const {y} = guides.get();
    return {
      opacity: y === null ? 0 : 1,
      transform: [{translateY: (y ?? 0) * scale}],
    };
  });

  return (
    <View style={styles.layer}>
      <Animated.View style={[styles.guide, styles.vertical, verticalStyle]} />
      <Animated.View
        style={[styles.guide, styles.horizontal, horizontalStyle]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
  },
  guide: {position: 'absolute', backgroundColor: colors.accent},
  vertical: {left: -SIZES.border, width: SIZES.activeBorder, height: '100%'},
  horizontal: {top: -SIZES.border, width: '100%', height: SIZES.activeBorder},
}));
