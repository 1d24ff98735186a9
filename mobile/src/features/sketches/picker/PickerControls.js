import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/ChipGroup.js';
import {SearchField} from '../../../components/SearchField.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {SketchPackDownload} from '../../../components/SketchPackDownload.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {AttachedSketchRow} from './AttachedSketchRow.js';
import {PackLock} from './PackLock.js';
import {SourceButtons} from './SourceButtons.js';
import {ALL_FILTER, USER_FILTER} from './useSketchPicker.js';

function CategoryChips({picker}) {
  const {t, i18n} = useTranslation('sketches');
  const categories = picker.hasPack ? picker.categories : [];
  const category = categories.find(({id}) => id === picker.filter);
  const options = [
    {value: ALL_FILTER, title: t('all')},
    {value: USER_FILTER, title: t('mine')},
    ...categories.map(({id, name}) => ({
      value: id,
      title: name[i18n.language],
    })),
  ];

  return (
    <View style={styles.categories}>
      <ChipGroup
        isScrollable
        label={t('category')}
        options={options}
        value={picker.filter}
        style={styles.chips}
        onChange={picker.changeFilter}
      />
      {category && (
        <SectionLabel
          title={category.name[i18n.language]}
          trailing={
            <Text size="small" color="textMuted">
              {t('sketchCount', {count: category.sketchCount})}
            </Text>
          }
        />
      )}
    </View>
  );
}

/** Everything above the grid. `item` is absent when the sketch is for a new work type. */
export function PickerControls({picker, item, target}) {
  const {t} = useTranslation('sketches');
  const {hasPack, packSketchCount: sketchCount} = picker;

  return (
    <View style={styles.controls}>
      {item && <AttachedSketchRow item={item} />}
      <SourceButtons target={target} />
      {picker.isSignedIn ? (
        <SketchPackDownload />
      ) : (
        <PackLock sketchCount={sketchCount} />
      )}
      {(hasPack || picker.hasUserSketches || picker.isFiltered) && (
        <>
          <SearchField
            label={
              hasPack ? t('search', {sketchCount}) : t('searchWithoutPack')
            }
            value={picker.query}
            onChangeText={picker.changeQuery}
          />
          <CategoryChips picker={picker} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.md},
  // A chip's touch target is taller than its pill.
  categories: {marginVertical: -SPACING.xs},
  chips: {marginHorizontal: -SPACING.lg},
});
