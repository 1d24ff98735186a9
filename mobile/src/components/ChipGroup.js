import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/index.js';
import {Chip} from './Chip.js';

/**
 * One choice among `options`, a list of `{value, title}`. The chips wrap, or
 * with `isScrollable` scroll in one line that brings its own screen gutter.
 */
export function ChipGroup({
  label,
  options,
  value,
  isScrollable = false,
  style,
  onChange,
}) {
  const chips = options.map(option => (
    <Chip
      key={option.value}
      role="radio"
      title={option.title}
      aria-checked={option.value === value}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (isScrollable) {
    return (
      <View role="radiogroup" aria-label={label} style={style}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}>
          {chips}
        </ScrollView>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.wrapping, style]}>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  line: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
