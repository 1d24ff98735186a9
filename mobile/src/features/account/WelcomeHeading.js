import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Logo} from '../../components/Logo.js';
import {Text} from '../../components/Text.js';
import {useSafeAreaHeight} from '../../hooks/useSafeAreaHeight.js';
import {createStyles, RADII, SPACING} from '../../theme/index.js';

// Below this height the heading shrinks, so that "Skip" stays in view.
const COMPACT_HEIGHT = 700;
const LOGO_SIZE = 76;
const COMPACT_LOGO_SIZE = 32;
const RULE_WIDTH = 64;

export function WelcomeHeading() {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const isCompact = useSafeAreaHeight() < COMPACT_HEIGHT;

  return (
    <View style={[styles.heading, isCompact && styles.compactHeading]}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? COMPACT_LOGO_SIZE : LOGO_SIZE} />
        <Text isBold size="caption" color="textMuted" style={styles.wordmark}>
          SOKUTEN
        </Text>
      </View>
      <Text
        role="heading"
        isBold
        size={isCompact ? 'title' : 'headline'}
        align="center">
        {t('welcome.headline')}
      </Text>
      <View style={styles.rule} />
      <Text
        size={isCompact ? 'small' : 'body'}
        color="textSecondary"
        align="center">
        {t('welcome.benefit')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  heading: {alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.lg},
  compactHeading: {gap: SPACING.sm, marginBottom: SPACING.xs},
  brand: {alignItems: 'center', gap: SPACING.sm},
  compactBrand: {flexDirection: 'row'},
  wordmark: {letterSpacing: 3},
  rule: {
    width: RULE_WIDTH,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
