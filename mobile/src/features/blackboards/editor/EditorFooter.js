import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {SPACING} from '../../../theme/index.js';

/** Each action is the props of a Button. The primary one takes the remaining width. */
export function EditorFooter({secondaryAction, primaryAction}) {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondaryAction} />
      <Button style={styles.primary} {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  primary: {flex: 1},
});
