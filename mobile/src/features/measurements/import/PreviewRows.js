import {formatUnit, formatValue} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';

const MAX_QUOTED_LENGTH = 40;

function shortenText(text) {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

/** Names the cell or row of one of `parsePointTable`'s errors, and its cause. */
export function ProblemRow({error, columnName}) {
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
      title={location.map(shortenText).join(' · ')}
      subtitle={
        error.text
          ? t('import.badCell', {text: shortenText(error.text), cause})
          : cause
      }
    />
  );
}

/** A point's design values in `columns`. More than three wrap onto further lines. */
export function ValueRow({row, columns}) {
  return (
    <View accessible style={styles.row}>
      <Text isBold size="small" style={styles.label}>
        {row.label}
      </Text>
      <View style={styles.values}>
        {columns.map(({index, item}) => (
          <Text
            key={index}
            color="textSecondary"
            align="right"
            style={styles.value}>
            {formatValue(row.designValues[index]) || '–'}
            {row.designValues[index] !== null && (
              <Text
                size="caption"
                color="textMuted">{` ${formatUnit(item.unit)}`}</Text>
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  label: {width: '22%'},
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  value: {minWidth: '33%', paddingLeft: SPACING.xs},
});
