import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {SIZES, SPACING} from '../../../theme/index.js';

/** The name keeps its letter case, since it may hold a symbol or a unit such as t=150 mm. */
export function WorkTypeHeading({workType, hasItems, onOpenMenu}) {
  const {id: workTypeId, name} = workType;
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        isBold
        color="textSecondary"
        numberOfLines={2}
        style={styles.name}>
        {name}
      </Text>
      {hasItems && (
        <Chip
          icon="git-commit-outline"
          iconColor="link"
          title={t('detail.byStation')}
          accessibilityHint={name}
          onPress={() => navigation.navigate('Station', {workTypeId})}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        color="textMuted"
        label={t('actionsFor', {name})}
        onPress={() => onOpenMenu(workType)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingRight: SIZES.border,
  },
  name: {flex: 1, paddingHorizontal: SPACING.xs},
});
