import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, TONES, useTheme} from '../theme/index.js';
import {Icon} from './Icon.js';

const LARGE_DIAMETER = 88;

export function IconCircle({icon, tone = 'neutral', isLarge = false}) {
  const {colors} = useTheme();
  const diameter = isLarge ? LARGE_DIAMETER : SIZES.touchTarget;
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[TONES[tone].tint],
        },
      ]}>
      <Icon
        name={icon}
        size={isLarge ? 'hero' : 'large'}
        color={TONES[tone].color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
