import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';
import {IconButton} from './IconButton.js';
import {Text} from './Text.js';

/** The centred title that names the current context. `action` is the props of an IconButton. */
export function Header({title, subtitle, action, onBack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          isBold
          size="large"
          align="center"
          numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="small" color="textMuted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  titles: {flex: 1, paddingBottom: SPACING.xs},
  action: {width: SIZES.touchTarget},
});
