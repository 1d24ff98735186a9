import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../components/Notice.js';
import {StatTiles} from '../../components/StatTiles.js';
import {SPACING} from '../../theme/index.js';

export const CheckSummary = memo(function CheckSummary({
  entries,
  includedEntries,
}) {
  const {t} = useTranslation('delivery');
  const countIncluded = isCounted => includedEntries.filter(isCounted).length;
  const excludedCount = entries.length - includedEntries.length;
  const truncatedCount = countIncluded(entry => entry.isTruncated);
  return (
    <View style={styles.summary}>
      <StatTiles
        tiles={[
          {title: t('summary.included'), value: includedEntries.length},
          {
            title: t('summary.excluded'),
            value: excludedCount,
            color: excludedCount > 0 ? 'warning' : 'text',
          },
          {
            title: t('summary.representative'),
            value: countIncluded(entry => entry.photo.isRepresentative),
          },
        ]}
      />
      {entries.every(entry => entry.problems.length === 0) && (
        <Notice
          tone="success"
          title={t('passed.title')}
          message={t('passed.message')}
        />
      )}
      {truncatedCount > 0 && (
        <Notice
          title={t('truncated.title', {count: truncatedCount})}
          message={t('truncated.message')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({summary: {gap: SPACING.md}});
