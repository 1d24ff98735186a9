import {appendUnit, formatValue} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {Text} from '../../../components/Text.js';

function formatMeasurement(value, unit) {
  return value === null ? '–' : appendUnit(formatValue(value), unit);
}

/** One entry of `listValueDifferences`, with the phone's value above the backup's. */
export function DifferenceRow({difference}) {
  const {t} = useTranslation('exports');
  const {workTypeName, itemName, pointLabel, field} = difference;
  const localText = formatMeasurement(
    difference.localValue,
    difference.localUnit,
  );
  const backupText = formatMeasurement(
    difference.backupValue,
    difference.backupUnit,
  );
  return (
    <ListRow
      title={[pointLabel, t(`restore.fields.${field}`)]
        .filter(Boolean)
        .join(' · ')}
      subtitle={`${workTypeName} · ${itemName}`}
      trailing={
        <View style={styles.values}>
          <Text isBold>{localText}</Text>
          <Text size="small" color="textMuted">
            {t('restore.backupValue', {value: backupText})}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({values: {alignItems: 'flex-end'}});
