import {getResolution} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {getFontScale} from '../../../components/fitTextSize.js';
import {formatResolution} from '../../../components/ResolutionSheet.js';

// A narrower window, at the default text size, has no room for the full chips.
const MIN_REGULAR_WIDTH = 360;

const LOCATION_ICONS = {
  off: {icon: 'location-outline', iconColor: 'textMuted'},
  searching: {icon: 'locate', iconColor: 'link'},
  unavailable: {icon: 'warning', iconColor: 'warning'},
  fixed: {icon: 'location', iconColor: 'success'},
};

function ResolutionChip({resolutionId, isCompact, isLandscape, onPress}) {
  const {t} = useTranslation('camera');
  const {mode, nominalMegapixels} = getResolution(resolutionId);
  const name = formatResolution(t, resolutionId);
  const isCals = mode === 'cals';
  // With enlarged text, the side panel is too narrow for the whole name.
  const hasFullName = isCals && !(isLandscape && getFontScale() > 1);
  return (
    <Chip
      isSelected
      title={
        hasFullName ? name : t('resolution.megapixels', {nominalMegapixels})
      }
      label={t('resolution.label', {name})}
      icon={!isCals && 'warning'}
      iconColor="warning"
      trailingIcon={!isCompact && 'chevron-down'}
      onPress={onPress}
    />
  );
}

function LocationChip({fixes: {status, accuracy}, isCompact, onPress}) {
  const {t} = useTranslation('camera');
  const hasAccuracy = status === 'fixed' && accuracy !== null;
  const label = hasAccuracy
    ? t('location.accuracy', {accuracy})
    : t(`location.states.${status}`);
  return (
    <Chip
      {...LOCATION_ICONS[status]}
      title={
        hasAccuracy && isCompact
          ? t('location.compactAccuracy', {accuracy})
          : label
      }
      label={label}
      style={styles.shrinkable}
      onPress={onPress}
    />
  );
}

export function StatusChips({camera}) {
  const {width, height, fontScale} = useWindowDimensions();
  const isCompact = Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH;
  return (
    <>
      <ResolutionChip
        resolutionId={camera.options.resolutionId}
        isCompact={isCompact}
        isLandscape={camera.orientation === 'landscape'}
        onPress={() => camera.openPanel('resolution')}
      />
      <LocationChip
        fixes={camera.fixes}
        isCompact={isCompact}
        onPress={() => camera.openPanel('location')}
      />
    </>
  );
}

const styles = StyleSheet.create({shrinkable: {flexShrink: 1}});
