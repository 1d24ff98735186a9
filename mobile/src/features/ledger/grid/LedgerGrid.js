import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Text} from '../../../components/Text.js';
import {useServices} from '../../../hooks/useServices.js';
import {verifyPhotos} from '../../../store/photos/verifyPhotos.js';
import {SPACING} from '../../../theme/index.js';
import {PhotoTile} from './PhotoTile.js';
import {TILE_GAP} from './useLedgerGrid.js';

// In screen heights. Each mounted tile holds a decoded bitmap.
const RENDERED_WINDOW_SIZE = 5;

function ItemHeading({row: {item, entries}, height, selection}) {
  const {t} = useTranslation('ledger');
  const action = entries.every(selection.isSelected) ? 'clear' : 'selectAll';
  return (
    <View style={[styles.itemHeading, {height}]}>
      <Text
        role="heading"
        isBold
        size="large"
        numberOfLines={1}
        style={styles.itemName}>
        {item.name}
      </Text>
      {selection.isActive ? (
        <Button
          variant="link"
          title={t(`selection.${action}`)}
          label={t(`selection.${action}Of`, {name: item.name})}
          onPress={() => selection.toggleEntries(entries)}
        />
      ) : (
        <Text size="small" color="textMuted">
          {t('photoCount', {count: entries.length})}
        </Text>
      )}
    </View>
  );
}

const PhotoRow = memo(function PhotoRow({row, height, ...tileProps}) {
  return (
    <View style={[styles.photoRow, {height}]}>
      {row.entries.map(entry => (
        <PhotoTile key={entry.photo.id} entry={entry} {...tileProps} />
      ))}
    </View>
  );
});

/** `grid` comes from `useLedgerGrid`. `headingActions` are the links beside the first work type. */
export function LedgerGrid({
  ref,
  grid,
  selection,
  headingActions,
  onOpenPhoto,
}) {
  const dispatch = useDispatch();
  const {crashReporter} = useServices();
  // A tile that fails to load gets its warning without waiting for "Check all".
  const verifyPhoto = useCallback(
    photo =>
      dispatch(verifyPhotos({photos: [photo]})).catch(error =>
        crashReporter.recordError(error),
      ),
    [dispatch, crashReporter],
  );

  function renderRow({item: row, index}) {
    const height = grid.heights[row.type];
    if (row.type === 'workType') {
      return (
        <SectionLabel
          isCaseKept
          title={row.workType.name}
          actions={index === 0 ? headingActions : []}
          style={[styles.workTypeHeading, {height}]}
        />
      );
    }
    if (row.type === 'item') {
      return <ItemHeading row={row} height={height} selection={selection} />;
    }
    return (
      <PhotoRow
        row={row}
        height={height}
        width={grid.tileWidth}
        selection={selection}
        onOpen={onOpenPhoto}
        onLoadError={verifyPhoto}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      data={grid.rows}
      renderItem={renderRow}
      getItemLayout={(rows, index) => ({
        index,
        offset: grid.offsets[index],
        length: grid.heights[rows[index].type],
      })}
      windowSize={RENDERED_WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  workTypeHeading: {paddingHorizontal: 0},
  itemHeading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  itemName: {flex: 1},
  photoRow: {flexDirection: 'row', gap: TILE_GAP},
});
