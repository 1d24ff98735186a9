import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {ChipGroup} from '../../../components/ChipGroup.js';

const MIN_WIDTH_FOR_FULL_TITLES = 360;

export function FilterChips({counts, filter, onChange}) {
  const {t} = useTranslation('ledger');
  const {width} = useWindowDimensions();
  const context = width < MIN_WIDTH_FOR_FULL_TITLES ? 'narrow' : undefined;
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    title: `${t(`filters.${value}`, {context})} ${count}`,
  }));
  return (
    <ChipGroup
      isScrollable
      label={t('filterLabel')}
      options={options}
      value={filter}
      style={styles.filters}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({filters: {flex: 1}});
