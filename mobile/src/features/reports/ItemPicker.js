import {evaluatePoint, formatStandard, groupBy} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';

import {Badge} from '../../components/Badge.js';
import {Card} from '../../components/Card.js';
import {ChoiceRow} from '../../components/ChoiceRow.js';
import {Icon} from '../../components/Icon.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {Sheet} from '../../components/Sheet.js';
import {Text} from '../../components/Text.js';
import {RADII, SIZES, SPACING} from '../../theme/index.js';

function ItemRow({item, isChecked, onPress}) {
  const {t, i18n} = useTranslation('reports');
  const {points} = item;
  const measuredPoints = points.filter(point => point.actualValue !== null);
  const failedPoints = points.filter(
    point => evaluatePoint(item, point).judgement === 'fail',
  );
  return (
    <ChoiceRow
      role="radio"
      title={item.name}
      subtitle={formatStandard(item, i18n.language)}
      trailing={
        <>
          {failedPoints.length > 0 && (
            <Badge
              tone="danger"
              title={t('projects:failedCount', {count: failedPoints.length})}
            />
          )}
          <Text
            size="small"
            color="textMuted">{`${measuredPoints.length} / ${points.length}`}</Text>
        </>
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

function ItemSheet({entries, currentItemId, onSelect, onClose}) {
  const {t} = useTranslation('reports');
  const sections = [...groupBy(entries, entry => entry.workType)].map(
    ([workType, data]) => ({
      key: workType.id,
      title: workType.name,
      data,
    }),
  );

  return (
    <Sheet title={t('chooseItem')} isScrollable={false} onClose={onClose}>
      <SectionList
        sections={sections}
        keyExtractor={entry => entry.item.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({section}) => (
          <SectionLabel isCaseKept title={section.title} />
        )}
        renderItem={({item: entry}) => (
          <ItemRow
            item={entry.item}
            isChecked={entry.item.id === currentItemId}
            onPress={() => onSelect(entry.item.id)}
          />
        )}
      />
    </Sheet>
  );
}

/** Chooses one of `entries`, the project's `[{workType, item}]`. */
export function ItemPicker({
  entries,
  currentEntry: {workType, item},
  onChange,
}) {
  const {t} = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(itemId) {
    setIsOpen(false);
    onChange(itemId);
  }

  return (
    <>
      <Card
        label={t('chooseItem')}
        accessibilityHint={`${workType.name}, ${item.name}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}>
        <Text isBold numberOfLines={1} style={styles.workType}>
          {workType.name}
        </Text>
        <Text isBold>·</Text>
        <Text isBold numberOfLines={1} style={styles.item}>
          {item.name}
        </Text>
        <Icon name="chevron-down" />
      </Card>
      {isOpen && (
        <ItemSheet
          entries={entries}
          currentItemId={item.id}
          onSelect={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADII.control,
  },
  workType: {flexShrink: 1},
  item: {flexGrow: 1, flexShrink: 1, minWidth: '35%'},
  list: {paddingHorizontal: SPACING.lg},
});
