import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {SIZES, SPACING} from '../../../theme/index.js';
import {ALL_FILTER, USER_FILTER} from './useSketchPicker.js';

/** The filters in one line, which scrolls to the selected one: the category sheet can select a chip that is out of view. */
export function CategoryChips({categories, filter, onChange}) {
  const {t, i18n} = useTranslation('sketches');
  const scrollViewRef = useRef(null);
  const offsetsByFilterRef = useRef({});
  const options = [
    {value: ALL_FILTER, title: t('all')},
    {value: USER_FILTER, title: t('userSketches')},
    ...categories.map(({id, name}) => ({
      value: id,
      title: name[i18n.language],
    })),
  ];

  useEffect(() => {
    const chipOffset = offsetsByFilterRef.current[filter] ?? 0;
    // Enough of the previous chip stays in view to be tapped.
    const x = Math.max(0, chipOffset - 2 * SIZES.touchTarget);
    scrollViewRef.current.scrollTo({x});
  }, [filter]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.line}>
      {options.map(({value, title}) => (
        <Chip
          key={value}
          role="radio"
          title={title}
          aria-checked={value === filter}
          isSelected={value === filter}
          onLayout={event => {
            offsetsByFilterRef.current[value] = event.nativeEvent.layout.x;
          }}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  scrollView: {marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs},
  line: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
