import {View} from 'react-native';

import {createStyles, RADII, useTheme} from '../theme/index.js';

const BAR_HEIGHT = 6;

/** `segments` is a list of `{count, color}`, drawn in order as parts of `totalCount`. */
export function ProgressBar({segments, totalCount, label}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const completedCount = segments.reduce(
    (sum, segment) => sum + segment.count,
    0,
  );
  const toPercent = count => (totalCount > 0 ? (count / totalCount) * 100 : 0);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(completedCount))}
      style={styles.track}>
      {segments.map(({count, color}) => (
        <View
          key={color}
          style={{
            width: `${toPercent(count)}%`,
            backgroundColor: colors[color],
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
