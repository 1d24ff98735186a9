import {
  canConvertUnit,
  formatUnit,
  formatValue,
  getColumnUnit,
} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {Notice} from '../../../components/Notice.js';
import {OptionSheet} from '../../../components/OptionSheet.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';

function UnitNotice({column: {name, item}}) {
  const {t} = useTranslation('measurements');
  const unit = getColumnUnit(name);
  if (!item || unit === null || unit === item.unit) {
    return null;
  }
  const placeholders = {
    columnName: name,
    columnUnit: formatUnit(unit),
    itemName: item.name,
    itemUnit: formatUnit(item.unit),
  };
  const isConverted = canConvertUnit(unit, item.unit);
  return (
    <Notice
      tone={isConverted ? 'info' : 'warning'}
      message={t(
        isConverted ? 'import.unitConverted' : 'import.unitMismatch',
        placeholders,
      )}
      style={styles.notice}
    />
  );
}

/** Lists `columns`, each `{index, name, item, sampleRow}`, and lets the user choose each one's item. */
export function ColumnMatcher({columns, items, onMatch}) {
  const {t} = useTranslation('measurements');
  const [openColumn, setOpenColumn] = useState(null);
  const options = [
    ...items.map(item => ({
      value: item.id,
      title: item.name,
      subtitle: formatUnit(item.unit),
    })),
    {value: null, title: t('import.skipColumn')},
  ];

  function renderColumn(column) {
    const itemName = column.item?.name ?? t('import.skipColumn');
    const {sampleRow} = column;
    return (
      <ListRow
        key={column.index}
        hasChevron
        title={column.name}
        subtitle={
          sampleRow &&
          `${sampleRow.label}: ${formatValue(sampleRow.designValues[column.index])}`
        }
        aria-valuetext={itemName}
        trailing={
          <Text
            isBold
            color={column.item ? 'link' : 'textMuted'}
            align="right"
            numberOfLines={2}
            style={styles.itemName}>
            {itemName}
          </Text>
        }
        onPress={() => setOpenColumn(column)}
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('import.columns')} />
      <ListCard>{columns.map(renderColumn)}</ListCard>
      {columns.map(column => (
        <UnitNotice key={column.index} column={column} />
      ))}
      {openColumn && (
        <OptionSheet
          title={openColumn.name}
          options={options}
          value={openColumn.item?.id ?? null}
          onChange={itemId => onMatch(openColumn.index, itemId)}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  itemName: {maxWidth: '50%'},
  notice: {marginTop: SPACING.sm},
});
