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
import {useSelector} from 'react-redux';

import {
  JudgementBadge,
  JUDGEMENT_TONES,
} from '../../../components/JudgementBadge.js';
import {StatTiles} from '../../../components/StatTiles.js';
import {Text} from '../../../components/Text.js';
import {selectItems} from '../../../store/projects/projectSelectors.js';
import {SPACING, TONES} from '../../../theme/index.js';

const EMPTY_VALUE = '–';

/** One `row` of a blackboard snapshot, compared with its item and point while they exist. */
function RowValues({row, currentItem = row, currentPoint = row}) {
  const {t, i18n} = useTranslation('ledger');
  const {difference, judgement} = evaluatePoint(currentItem, row);
  const standard = formatStandard(row, i18n.language);
  const currentStandard = formatStandard(currentItem, i18n.language);
  const createTile = (name, value, unit) => ({
    title: t(`values.${name}`, {unit: formatUnit(unit)}),
    value: value || EMPTY_VALUE,
  });

  function createValueTile(name, field) {
    const value = formatValue(row[field]);
    const currentValue = formatValue(currentPoint[field]);
    const note =
      currentValue !== value &&
      t('values.current', {value: currentValue || EMPTY_VALUE});
    return {...createTile(name, value, row.unit), note};
  }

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
          {currentStandard !== standard && (
            <Text isBold size="small" color="link">
              {t('values.currentStandard', {
                standard: currentStandard ?? EMPTY_VALUE,
              })}
            </Text>
          )}
        </View>
        <JudgementBadge item={currentItem} point={row} />
      </View>
      <StatTiles
        tiles={[
          createValueTile('design', 'designValue'),
          createValueTile('actual', 'actualValue'),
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

/** The values on the blackboard of a ledger entry's photo, with the current figure beside each outdated one. */
export function BoardValues({entry: {item, photo}}) {
  const items = useSelector(state => selectItems(state, item.workTypeId));
  return photo.blackboardSnapshot.rows.map(row => {
    const isRowPoint = point => point.id === row.pointId;
    const currentItem = items.find(
      ({unit, points}) => unit === row.unit && points.some(isRowPoint),
    );
    return (
      <RowValues
        key={row.pointId}
        row={row}
        currentItem={currentItem}
        currentPoint={currentItem?.points.find(isRowPoint)}
      />
    );
  });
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
