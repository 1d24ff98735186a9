import {DELIVERY_MEDIA} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../components/ChipGroup.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {Text} from '../../components/Text.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {SPACING} from '../../theme/index.js';

export function MediumChoice({capacityByteCount, onChange}) {
  const {t} = useTranslation('delivery');
  const {formatByteCount} = useFormatters();
  const options = DELIVERY_MEDIA.map(medium => ({
    value: medium.capacityByteCount,
    title: `${t(`media.${medium.id}`)} · ${formatByteCount(medium.capacityByteCount)}`,
  }));
  return (
    <View>
      <SectionLabel title={t('media.title')} />
      <ChipGroup
        label={t('media.title')}
        options={options}
        value={capacityByteCount}
        onChange={onChange}
      />
      <Text size="small" color="textMuted" style={styles.hint}>
        {t('media.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({hint: {paddingHorizontal: SPACING.xs}});
