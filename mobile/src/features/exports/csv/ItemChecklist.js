import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';

import {CardSegment} from '../../../components/CardSegment.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {SPACING} from '../../../theme/index.js';

const INITIAL_ROW_COUNT = 20;

/** `sections` is `[{workType, data: items}]`. `onChange(items, isSelected)` reports a choice. */
export function ItemChecklist({sections, header, isSelected, onChange}) {
  const {t} = useTranslation('exports');

  function renderLabel(name, items) {
    const areAllSelected = items.every(isSelected);
    const action = {
      title: t(areAllSelected ? 'csv.clear' : 'csv.selectAll'),
      label: t(areAllSelected ? 'csv.clearOf' : 'csv.selectAllOf', {name}),
      onPress: () => onChange(items, !areAllSelected),
    };
    return <SectionLabel isCaseKept title={name} actions={[action]} />;
  }

  function renderItem({item, index, section}) {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === section.data.length - 1}>
        <ChoiceRow
          title={item.name}
          value={t('rowCount', {count: item.points.length})}
          isChecked={isSelected(item)}
          onPress={() => onChange([item], !isSelected(item))}
        />
      </CardSegment>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={item => item.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({section}) =>
        renderLabel(section.workType.name, section.data)
      }
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
