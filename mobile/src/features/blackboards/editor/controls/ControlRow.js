import {StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/Text.js';
import {SIZES, SPACING} from '../../../../theme/index.js';

/** A title with its controls at the right, or beneath it when they do not fit. */
export function ControlRow({title, children}) {
  return (
    <View style={styles.row}>
      <Text>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  controls: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
