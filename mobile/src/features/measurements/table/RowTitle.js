import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {ICON_SIZES, SPACING} from '../../../theme/index.js';

export const PHOTO_MARK_WIDTH = ICON_SIZES.small + SPACING.xs;

/** A point's or an item's name, with a camera once it is photographed. */
export function RowTitle({title, isPhotographed, style, ...textProps}) {
  const {t} = useTranslation('measurements');
  return (
    <View style={[styles.row, style]}>
      <Text isBold style={styles.text} {...textProps}>
        {title}
      </Text>
      {isPhotographed && (
        <View accessible role="img" aria-label={t('photoStatus.current')}>
          <Icon name="camera" size="small" color="link" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flexShrink: 1},
});
