import {
  evaluatePoint,
  formatDifference,
  formatStandard,
  formatUnit,
  formatValue,
  getDifferenceUnit,
} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  JudgementBadge,
  JUDGEMENT_TONES,
} from '../../../components/JudgementBadge.js';
import {StatTiles} from '../../../components/StatTiles.js';
import {Text} from '../../../components/Text.js';
import {SPACING, TONES} from '../../../theme/index.js';

const EMPTY_VALUE = '–';

/** One `row` of a blackboard snapshot: its item, standard and result above its values. */
export function BoardValues({row}) {
  const {t, i18n} = useTranslation('ledger');
  const {difference, judgement} = evaluatePoint(row, row);
  const standard = formatStandard(row, i18n.language);
  const createTile = (name, value, unit) => ({
    title: t(`values.${name}`, {unit: formatUnit(unit)}),
    value: value || EMPTY_VALUE,
  });

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text isBold style={styles.name}>
            {row.itemName}
          </Text>
          {standard && (
            <Text size="small" color="textMuted">
              {t('values.standard', {standard})}
            </Text>
          )}
        </View>
        <JudgementBadge item={row} point={row} />
      </View>
      <StatTiles
        tiles={[
          createTile('design', formatValue(row.designValue), row.unit),
          createTile('actual', formatValue(row.actualValue), row.unit),
          {
            ...createTile(
              'difference',
              formatDifference(row, difference),
              getDifferenceUnit(row),
            ),
            color: TONES[JUDGEMENT_TONES[judgement]].color,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: {flexShrink: 1},
});
