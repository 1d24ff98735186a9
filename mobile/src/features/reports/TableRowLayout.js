import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme/index.js';
import {CELL_GAP, NUMBER_COLUMNS, ROW_PADDING} from './tableLayout.js';

/** Arranges the cells of a row or of the header. `layout` is a result of `layoutTable`. */
export function TableRowLayout({layout, style, ...cells}) {
  const {columnWidths, isStacked} = layout;

  function renderCell(column) {
    return (
      <View
        key={column}
        style={[styles.cell, {flexBasis: columnWidths[column]}]}>
        {cells[column]}
      </View>
    );
  }

  if (isStacked) {
    return (
      <View style={[styles.row, style]}>
        <View style={styles.line}>
          <View style={styles.stackedLabel}>{cells.label}</View>
          {cells.result}
        </View>
        <View style={[styles.line, styles.stackedNumbers]}>
          {NUMBER_COLUMNS.map(renderCell)}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.row, style]}>
      <View style={styles.line}>
        <View style={[styles.label, {flexBasis: columnWidths.label}]}>
          {cells.label}
        </View>
        {NUMBER_COLUMNS.map(renderCell)}
        {renderCell('result')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  line: {flexDirection: 'row', alignItems: 'center', columnGap: CELL_GAP},
  label: {flexGrow: 1},
  cell: {flexGrow: 1, alignItems: 'flex-end'},
  stackedLabel: {flex: 1},
  stackedNumbers: {flexWrap: 'wrap'},
});
