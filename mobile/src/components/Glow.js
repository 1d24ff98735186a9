import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import {useTheme} from '../theme/index.js';

/** A soft light in the top right corner, for a Screen's `background`. */
export function Glow() {
  const {colors, isDark} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop
              offset={0}
              stopColor={colors.accent}
              stopOpacity={isDark ? 0.3 : 0.14}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="82%" cy={56} r={250} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
