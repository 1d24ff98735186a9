import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {CardSegment} from '../../components/CardSegment.js';
import {JudgementBadge} from '../../components/JudgementBadge.js';
import {Text} from '../../components/Text.js';
import {Touchable} from '../../components/Touchable.js';
import {SIZES, SPACING} from '../../theme/index.js';
import {
  buildTableRows,
  measureColumnWidths,
  NUMBER_COLUMNS,
} from './tableRows.js';

/** On a narrow screen the values move under the label. */
function RowLayout({columnWidths, style, ...cells}) {
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.label, {flexBasis: columnWidths.label}]}>
        {cells.label}
      </View>
      <View style={styles.values}>
        {[...NUMBER_COLUMNS, 'result'].map(column => (
          <View
            key={column}
            style={[styles.cell, {minWidth: columnWidths[column]}]}>
            {cells[column]}
          </View>
        ))}
      </View>
    </View>
  );
}

function HeaderRow({columnWidths}) {
  const {t} = useTranslation('reports');
  const renderTitle = column => (
    <Text isBold size="caption" color="textMuted">
      {t(`columns.${column}`)}
    </Text>
  );
  return (
    <CardSegment isFirst style={styles.segment}>
      <RowLayout
        columnWidths={columnWidths}
        style={styles.headerRow}
        label={renderTitle('point')}
        design={renderTitle('design')}
        actual={renderTitle('actual')}
        difference={renderTitle('difference')}
        result={renderTitle('result')}
      />
    </CardSegment>
  );
}

/** The scrolling form: `summary`, then a row for each point. */
export function ReportTable({report, summary, onPressPoint}) {
  const {t} = useTranslation('reports');
  const rows = useMemo(() => buildTableRows(report, t), [report, t]);
  const columnWidths = useMemo(() => measureColumnWidths(rows, t), [rows, t]);

  function renderRow({item: row, index}) {
    return (
      <CardSegment isLast={index === rows.length - 1} style={styles.segment}>
        <Touchable
          label={t('rowLabel', row)}
          onPress={() => onPressPoint(row.point)}>
          <RowLayout
            columnWidths={columnWidths}
            label={<Text isBold>{row.label}</Text>}
            design={<Text color="textSecondary">{row.design}</Text>}
            actual={<Text isBold>{row.actual}</Text>}
            difference={
              <Text isBold color={row.judgement === 'fail' ? 'danger' : 'text'}>
                {row.difference}
              </Text>
            }
            result={<JudgementBadge item={report.item} point={row.point} />}
          />
        </Touchable>
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.point.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {summary}
          <HeaderRow columnWidths={columnWidths} />
        </>
      }
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  segment: {paddingHorizontal: 0},
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  headerRow: {minHeight: SIZES.chip},
  label: {flexGrow: 1},
  values: {
    flexGrow: 4,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cell: {alignItems: 'flex-end', marginLeft: SPACING.xs},
});
