import {View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Divider} from './Divider.js';

/** One row of a virtualized list. Consecutive segments look like one ListCard. */
export function CardSegment({isFirst, isLast, style, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: SIZES.border,
    borderRightWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
