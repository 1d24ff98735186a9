import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {useTileGrid} from '../../../hooks/useTileGrid.js';
import {
  selectItem,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {CategoryList} from './CategoryList.js';
import {CategorySheet} from './CategorySheet.js';
import {PickerControls} from './PickerControls.js';
import {isPackSketch} from './pickerSketches.js';
import {SketchPreviewSheet} from './SketchPreviewSheet.js';
import {SketchTile} from './SketchTile.js';
import {useSketchPicker} from './useSketchPicker.js';

function EmptyState({query}) {
  const {t} = useTranslation('sketches', {
    keyPrefix: query ? 'noMatch' : 'noUserSketches',
  });
  return (
    <StateView
      icon={query ? 'search' : 'images-outline'}
      title={t('title')}
      message={t('message')}
    />
  );
}

/** The route's params are the target of `useSketchTarget`. */
export function SketchPickerScreen({route: {params: target}}) {
  const {t} = useTranslation('sketches');
  const item = useSelector(state => selectItem(state, target.itemId));
  const workType = useSelector(state =>
    selectWorkType(state, item?.workTypeId),
  );
  const picker = useSketchPicker();
  const {columnCount, tileWidth} = useTileGrid();
  const listRef = useRef(null);
  const [previewedSketch, setPreviewedSketch] = useState(null);
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);

  const isSketchLocked = sketch => isPackSketch(sketch) && !picker.isSignedIn;
  const categoryAction = {
    icon: 'list',
    label: t('showCategories'),
    onPress: () => setIsCategorySheetOpen(true),
  };

  function selectCategory(categoryId) {
    setIsCategorySheetOpen(false);
    picker.changeFilter(categoryId);
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={item && `${workType.name} · ${item.name}`}
          action={picker.hasPack && categoryAction}
        />
      }>
      <FlatList
        // FlatList cannot change numColumns while mounted.
        key={columnCount}
        ref={listRef}
        data={picker.sketches}
        numColumns={columnCount}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <PickerControls picker={picker} item={item} target={target} />
        }
        ListEmptyComponent={<EmptyState query={picker.query} />}
        ListFooterComponent={
          !picker.hasPack &&
          !picker.isFiltered && <CategoryList categories={picker.categories} />
        }
        renderItem={({item: sketch}) => (
          <SketchTile
            sketch={sketch}
            width={tileWidth}
            isAttached={sketch.id === item?.sketchId}
            isLocked={isSketchLocked(sketch)}
            onPress={setPreviewedSketch}
          />
        )}
      />
      {previewedSketch && (
        <SketchPreviewSheet
          sketch={previewedSketch}
          isLocked={isSketchLocked(previewedSketch)}
          target={target}
          onClose={() => setPreviewedSketch(null)}
        />
      )}
      {isCategorySheetOpen && (
        <CategorySheet
          categories={picker.categories}
          packSketches={picker.packSketches}
          onSelect={selectCategory}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
  row: {gap: SPACING.md, marginTop: SPACING.md},
});
