import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {Logo} from '../../../components/Logo.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';

const LOGO_SIZE = 36;

export function ListTitle() {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Logo size={LOGO_SIZE} />
      <Text role="heading" isBold size="headline" style={styles.title}>
        {t('list.title')}
      </Text>
      <IconButton
        isFilled
        icon="settings-outline"
        label={t('projectTabs.ProjectSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1},
});
