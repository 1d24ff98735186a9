import {formatUnit, formatValue} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';

const MAX_QUOTED_LENGTH = 40;

function truncateText(text) {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

/** Names the cell or row of one of `parsePointTable`'s errors, and its cause. */
export function ErrorRow({error, columnName}) {
  const {t} = useTranslation('measurements');
  const cause = t(`errors.${error.errorCode}`);
  const location = [
    t('import.row', {rowNumber: error.rowNumber}),
    error.label,
    columnName,
  ].filter(Boolean);
  return (
    <ListRow
      isBold
      icon="alert-circle"
      iconColor="danger"
      title={location.map(truncateText).join(' · ')}
      subtitle={
        error.text
          ? t('import.badCell', {text: truncateText(error.text), cause})
          : cause
      }
    />
  );
}

function getCellStyle(columns) {
  return [styles.value, columns.length <= 2 && styles.wideValue];
}

function TableLine({label, children}) {
  return (
    <View accessible style={styles.row}>
      <Text isBold size="small" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

export function ItemNameRow({columns}) {
  return (
    <TableLine>
      {columns.map(({item}) => (
        <View key={item.id} style={[getCellStyle(columns), styles.headerCell]}>
          <Text
            isBold
            size="caption"
            color="textMuted"
            align="right"
            numberOfLines={2}>
            {item.name}
          </Text>
          <Text size="caption" color="textMuted" align="right">
            {formatUnit(item.unit)}
          </Text>
        </View>
      ))}
    </TableLine>
  );
}

/** An empty cell stays blank, because a dash would read as the next value's minus sign. */
function ValueCell({value, previousValue, style}) {
  return (
    <View style={style}>
      {value !== null && (
        <Text
          isBold={Boolean(previousValue)}
          size="small"
          color={previousValue ? 'warning' : 'textSecondary'}
          align="right">
          {formatValue(value)}
        </Text>
      )}
      {Boolean(previousValue) && (
        <Text
          size="caption"
          color="textMuted"
          align="right"
          style={styles.previousValue}>
          {formatValue(previousValue)}
        </Text>
      )}
    </View>
  );
}

/** A point's design values in `columns`, each above the one that it replaces. More than three wrap onto further lines. */
export function ValueRow({row, columns, previousValueMaps}) {
  return (
    <TableLine label={row.label}>
      {columns.map((column, index) => (
        <ValueCell
          key={column.index}
          value={row.designValues[column.index]}
          previousValue={previousValueMaps[index].get(row.label)}
          style={getCellStyle(columns)}
        />
      ))}
    </TableLine>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
  },
  label: {width: '22%'},
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  value: {width: '33%', paddingLeft: SPACING.xs},
  wideValue: {width: '50%'},
  headerCell: {justifyContent: 'flex-end'},
  previousValue: {textDecorationLine: 'line-through'},
});
