import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {PhotoTile} from './PhotoTile.js';
import {TILE_GAP} from './useLedgerGrid.js';

// In screen heights. Each mounted tile holds a decoded bitmap.
const RENDERED_WINDOW_SIZE = 5;

function ItemHeading({row: {item, entries, length}, selection}) {
  const {t} = useTranslation('ledger');
  const action = entries.every(selection.isSelected) ? 'clear' : 'selectAll';
  return (
    <View style={[styles.itemHeading, {height: length}]}>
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

const PhotoRow = memo(function PhotoRow({row, ...tileProps}) {
  return (
    <View style={[styles.photoRow, {height: row.length}]}>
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
  function renderRow({item: row}) {
    if (row.type === 'workType') {
      return (
        <SectionLabel
          title={row.workType.name}
          actions={row.index === 0 ? headingActions : []}
          style={[styles.workTypeHeading, {height: row.length}]}
        />
      );
    }
    if (row.type === 'item') {
      return <ItemHeading row={row} selection={selection} />;
    }
    return (
      <PhotoRow
        row={row}
        width={grid.tileWidth}
        selection={selection}
        onOpen={onOpenPhoto}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      data={grid.rows}
      renderItem={renderRow}
      getItemLayout={(rows, index) => rows[index]}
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
