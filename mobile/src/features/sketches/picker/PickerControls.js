import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SearchField} from '../../../components/SearchField.js';
import {SketchPackDownload} from '../../../components/SketchPackDownload.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {AttachedSketchRow} from './AttachedSketchRow.js';
import {CategoryChips} from './CategoryChips.js';
import {PackLock} from './PackLock.js';
import {SourceButtons} from './SourceButtons.js';
import {USER_FILTER} from './useSketchPicker.js';

function Filters({picker}) {
  const {t} = useTranslation('sketches');
  const {hasPack, packSketchCount: sketchCount} = picker;

  return (
    <>
      <SearchField
        label={hasPack ? t('search', {sketchCount}) : t('searchWithoutPack')}
        value={picker.query}
        onChangeText={picker.changeQuery}
      />
      <CategoryChips
        categories={hasPack ? picker.categories : []}
        filter={picker.filter}
        onChange={picker.changeFilter}
      />
    </>
  );
}

function PackStatus({picker}) {
  return picker.isSignedIn ? (
    <SketchPackDownload />
  ) : (
    <PackLock sketchCount={picker.packSketchCount} />
  );
}

/** Everything above the grid. `item` is absent when the sketch is for a new work type. */
export function PickerControls({picker, item, target}) {
  const {t} = useTranslation('sketches');
  const hasFilters =
    picker.hasPack || picker.hasUserSketches || picker.isFiltered;
  const matchCount = picker.sketches.length;

  return (
    <View style={styles.controls}>
      {item && <AttachedSketchRow item={item} />}
      <SourceButtons target={target} />
      {hasFilters && <Filters picker={picker} />}
      {picker.filter !== USER_FILTER && <PackStatus picker={picker} />}
      {picker.isFiltered && matchCount > 0 && (
        <Text aria-live="polite" size="small" color="textMuted">
          {t('sketchCount', {count: matchCount})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({controls: {gap: SPACING.md}});
