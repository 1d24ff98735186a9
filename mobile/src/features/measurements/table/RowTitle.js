import {StyleSheet, View} from 'react-native';

import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {PhotoMark} from './PhotoMark.js';

/** A point's or an item's name. The photo mark precedes `subtitle`, or follows `title` when there is none. */
export function RowTitle({title, subtitle, isPhotographed, size}) {
  const photoMark = isPhotographed && <PhotoMark />;
  return (
    <>
      <View style={[styles.line, styles.shrinkable]}>
        <Text isBold size={size} numberOfLines={1} style={styles.shrinkable}>
          {title}
        </Text>
        {subtitle === null && photoMark}
      </View>
      {subtitle !== null && (
        <View style={styles.line}>
          {photoMark}
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  shrinkable: {flexShrink: 1},
});
