import {View} from 'react-native';

import {createStyles, RADII, SPACING} from '../theme/index.js';
import {ListRow} from './ListRow.js';

const TRACK_WIDTH = 52;

/** A switch whose touch target is the whole row, since a gloved finger misses the platform's own. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
  },
}));
