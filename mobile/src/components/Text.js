import {StyleSheet, Text as NativeText} from 'react-native';

import {FONTS, MAX_FONT_SCALE, TEXT_SIZES, useTheme} from '../theme/index.js';

/** `size` names an entry of TEXT_SIZES and `color` a theme colour. */
export function Text({
  size = 'body',
  color = 'text',
  isBold = false,
  align,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isBold ? styles.bold : styles.regular,
        TEXT_SIZES[size],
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
