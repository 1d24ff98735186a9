import {StyleSheet, View} from 'react-native';

import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {PhotoMark} from './PhotoMark.js';

/** A point's or an item's name, with a camera once it is photographed. */
export function RowTitle({title, isPhotographed, size}) {
  return (
    <View style={styles.row}>
      <Text isBold size={size} numberOfLines={1} style={styles.text}>
        {title}
      </Text>
      {isPhotographed && <PhotoMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
});
