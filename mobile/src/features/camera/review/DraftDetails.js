import {getResolution} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {formatResolution} from '../../../components/ResolutionSheet.js';
import {Text} from '../../../components/Text.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {SPACING} from '../../../theme/index.js';
import {ResultBadge} from '../ResultBadge.js';
import {getDraftGeometry} from './draftGeometry.js';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

function DetailRow({icon, color = 'textSecondary', text}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.shrinkable}>
        {text}
      </Text>
    </View>
  );
}

function describeLocation({fixes, review}, t) {
  const {fix} = review.draft;
  if (fix) {
    const coordinates = [fix.latitude, fix.longitude];
    return {
      text: coordinates
        .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
        .join(', '),
    };
  }
  if (fixes.status === 'off') {
    return {text: t('review.locationOff')};
  }
  return review.isLocating
    ? {text: t('review.locating'), color: 'link'}
    : {text: t('review.noFix'), color: 'warning'};
}

export function DraftDetails({camera}) {
  const {t} = useTranslation('camera');
  const {formatDateTime} = useFormatters();
  const {draft} = camera.review;
  const {pointLabel, rows, workTypeName} = draft.snapshot;
  const {widthPx, heightPx} = getDraftGeometry(draft);

  return (
    <View style={styles.details}>
      <View style={styles.titles}>
        <View style={styles.row}>
          <Text
            role="heading"
            isBold
            size="title"
            numberOfLines={1}
            style={styles.shrinkable}>
            {pointLabel ?? t('subject.overview')}
          </Text>
          <ResultBadge rows={rows} />
        </View>
        <Text size="small" color="textMuted" numberOfLines={1}>
          {[workTypeName, ...rows.map(row => row.itemName)].join(' · ')}
        </Text>
      </View>
      {getResolution(draft.resolutionId).mode === 'standard' && (
        <DetailRow
          icon="warning-outline"
          color="warning"
          text={t('resolution.unsuitable')}
        />
      )}
      <DetailRow
        icon="image-outline"
        text={`${widthPx} × ${heightPx} · ${formatResolution(t, draft.resolutionId)}`}
      />
      <DetailRow icon="location-outline" {...describeLocation(camera, t)} />
      <DetailRow icon="time-outline" text={formatDateTime(draft.takenAt)} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {gap: SPACING.xs},
  titles: {marginBottom: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  shrinkable: {flexShrink: 1},
});
