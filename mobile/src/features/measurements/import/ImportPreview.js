import {convertColumnUnits, listColumnRows, matchColumns} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {CardSegment} from '../../../components/CardSegment.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {StatTiles} from '../../../components/StatTiles.js';
import {SPACING} from '../../../theme/index.js';
import {usePointMerge} from '../points/usePointMerge.js';
import {ColumnMatcher} from './ColumnMatcher.js';
import {ItemNameRow, ErrorRow, ValueRow} from './PreviewRows.js';

/** Shows what importing `table` into `items` would change, and imports it on request. */
export function ImportPreview({header, table, items, defaultItemId}) {
  const {t} = useTranslation('measurements');
  const [itemIds, setItemIds] = useState(() =>
    matchColumns(table.columnNames, items, defaultItemId),
  );
  const columnItems = itemIds.map(id => items.find(item => item.id === id));
  const convertedTable = convertColumnUnits(
    table,
    columnItems.map(item => item?.unit),
  );
  const columns = table.columnNames.map((name, index) => ({
    index,
    name: name ?? t('import.unnamedColumn', {number: index + 1}),
    item: columnItems[index],
    rows: listColumnRows(convertedTable, index),
    sampleRow: table.rows.find(row => row.designValues[index] !== null),
  }));
  const matchedColumns = columns.filter(column => column.item);
  const errors = table.errors.filter(
    ({columnIndex}) => columnIndex === null || itemIds[columnIndex] !== null,
  );
  const {addedCount, changedCount, previousValueMaps, limitError, applyMerges} =
    usePointMerge(matchedColumns);
  const hasChanges = addedCount + changedCount > 0;

  /** An item takes one column, so its previous column is released. */
  function matchColumn(columnIndex, itemId) {
    const nextIds = itemIds.map(id => (id === itemId ? null : id));
    nextIds[columnIndex] = itemId;
    setItemIds(nextIds);
  }

  function renderStatus() {
    if (limitError !== null) {
      return <Notice tone="danger" message={limitError} />;
    }
    if (matchedColumns.length === 0) {
      return <Notice message={t('import.noMatches')} />;
    }
    return hasChanges ? null : <Notice message={t('import.noChanges')} />;
  }

  function renderRow({item: row, index, section}) {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === section.data.length - 1}>
        {section.key === 'errors' ? (
          <ErrorRow error={row} columnName={columns[row.columnIndex]?.name} />
        ) : (
          <>
            {index === 0 && matchedColumns.length > 0 && (
              <ItemNameRow columns={matchedColumns} />
            )}
            <ValueRow
              row={row}
              columns={matchedColumns}
              previousValueMaps={previousValueMaps}
            />
          </>
        )}
      </CardSegment>
    );
  }

  const sections = [
    {
      key: 'errors',
      title: t('import.problems', {count: errors.length}),
      data: errors,
    },
    {
      key: 'rows',
      title: t('import.rowCount', {count: table.rows.length}),
      data: convertedTable.rows,
    },
  ];
  const tiles = [
    {
      title: t('import.added'),
      value: addedCount,
      color: addedCount > 0 ? 'success' : 'text',
    },
    {
      title: t('import.changed'),
      value: changedCount,
      color: changedCount > 0 ? 'warning' : 'text',
    },
    {
      title: t('import.skipped'),
      value: errors.length,
      color: errors.length > 0 ? 'danger' : 'text',
    },
  ];
  const footer = (
    <>
      {renderStatus()}
      <Button
        icon="download-outline"
        title={t(errors.length > 0 ? 'import.submitRest' : 'import.submit')}
        isDisabled={!hasChanges || limitError !== null}
        onPress={() => applyMerges(t('import.done'))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SectionList
        sections={sections.filter(section => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View>
            <StatTiles tiles={tiles} style={styles.tiles} />
            {changedCount > 0 && <Notice message={t('import.keepsActuals')} />}
            <ColumnMatcher
              columns={columns}
              items={items}
              onMatch={matchColumn}
            />
          </View>
        }
        renderSectionHeader={({section}) => (
          <SectionLabel title={section.title} style={styles.sectionLabel} />
        )}
        renderItem={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  tiles: {marginBottom: SPACING.sm},
  sectionLabel: {marginTop: SPACING.sm},
});
