import {useState} from 'react';
import {TextInput} from 'react-native';

import {
  createStyles,
  FONTS,
  MAX_FONT_SCALE,
  SIZES,
  TEXT_SIZES,
  useTheme,
} from '../theme/index.js';
import {Field} from './Field.js';
import {Icon} from './Icon.js';
import {InputBox} from './InputBox.js';

/**
 * A labelled TextInput. Never pass `maxLength` or rewrite the text in
 * `onChangeText`: both break kana conversion. Validate on save instead.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={isLabelHidden ? null : label}
      hint={hint}
      error={error}
      style={style}>
      <InputBox
        isFocused={isFocused}
        hasError={Boolean(error)}
        style={trailing && styles.boxWithTrailing}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  boxWithTrailing: {paddingRight: 0},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.large.fontSize,
    includeFontPadding: false,
  },
}));
