import {useState} from 'react';
import {View} from 'react-native';

import {createStyles} from '../theme/index.js';

const ASPECT_RATIOS = {landscape: 4 / 3, portrait: 3 / 4};

/**
 * The largest 4:3 or 3:4 frame that fits the free space, centred in it.
 * `children` is a function of the frame's `{width, height}`.
 */
export function PhotoFrame({orientation, children}) {
  const styles = useStyles();
  const aspectRatio = ASPECT_RATIOS[orientation];
  // Any non-zero size serves until the first layout, and lets the camera start at once.
  const [space, setSpace] = useState({width: 1, height: 1});
  const width = Math.min(space.width, space.height * aspectRatio);
  const frame = {width, height: width / aspectRatio};

  function updateSpace({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setSpace(layout);
    }
  }

  return (
    <View style={styles.space} onLayout={updateSpace}>
      <View testID="photo-frame" style={[styles.frame, frame]}>
        {children(frame)}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  space: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
