import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/index.js';

/** Lays buttons side by side, and stacks them when their titles do not fit. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: '46%', maxWidth: '100%'},
});
