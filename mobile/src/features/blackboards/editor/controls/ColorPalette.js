import {BOARD_COLORS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Touchable} from '../../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../../theme/index.js';

/** The text colours that are legible on `boardColor`. */
export function ColorPalette({boardColor, value, onChange}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('textColor')} style={styles.row}>
      {Object.entries(BOARD_COLORS[boardColor].textColors).map(
        ([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            label={t('coloredText', {color: t(`colors.${name}`)})}
            aria-checked={color === value}
            style={[styles.ring, color === value && styles.selectedRing]}
            onPress={() => onChange(color)}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
          </Touchable>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The row extends into the card's padding, so that six touch targets fit the narrowest phone.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: SIZES.activeBorder,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  swatch: {
    flex: 1,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.textMuted,
  },
}));
