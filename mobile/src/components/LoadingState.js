import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACING, useTheme} from '../theme/index.js';
import {Text} from './Text.js';

export function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <Text color="textMuted" align="center">
        {t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
