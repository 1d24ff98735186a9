import {StyleSheet, Text as NativeText} from 'react-native';

import {
  FONTS,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  useFontScale,
  useTheme,
} from '../theme/index.js';

/** `size` names an entry of TEXT_SIZES and `color` a theme colour. */
export function Text({
  size = 'body',
  color = 'text',
  isBold = false,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier);
  const {fontSize, lineHeight} = TEXT_SIZES[size];
  return (
    <NativeText
      // Android's own scaling limits the font size but not the line height.
      allowFontScaling={false}
      accessibilityLiveRegion={liveRegion}
      lineBreakStrategyIOS="standard"
      style={[
        isBold ? styles.bold : styles.regular,
        {fontSize: fontSize * scale, lineHeight: lineHeight * scale},
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

// Android's font padding is about half a line for Noto Sans JP.
const styles = StyleSheet.create({
  regular: {fontFamily: FONTS.regular, includeFontPadding: false},
  bold: {fontFamily: FONTS.bold, includeFontPadding: false},
});
