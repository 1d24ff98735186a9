import {getResolution} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {formatResolution} from '../../../components/ResolutionSheet.js';

const LOCATION_ICONS = {
  off: {icon: 'location-outline', iconColor: 'textMuted'},
  searching: {icon: 'locate', iconColor: 'link'},
  unavailable: {icon: 'warning', iconColor: 'warning'},
  fixed: {icon: 'location', iconColor: 'success'},
};

function ResolutionChip({resolutionId, onPress}) {
  const {t} = useTranslation('camera');
  const {mode, nominalMegapixels} = getResolution(resolutionId);
  const name = formatResolution(t, resolutionId);
  const isCals = mode === 'cals';
  return (
    <Chip
      isSelected
      title={isCals ? name : t('resolution.megapixels', {nominalMegapixels})}
      label={t('resolution.label', {name})}
      icon={!isCals && 'warning'}
      iconColor="warning"
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

function LocationChip({fixes: {status, accuracy}, onPress}) {
  const {t} = useTranslation('camera');
  const hasAccuracy = status === 'fixed' && accuracy !== null;
  return (
    <Chip
      {...LOCATION_ICONS[status]}
      title={
        hasAccuracy
          ? t('location.accuracy', {accuracy})
          : t(`location.states.${status}`)
      }
      style={styles.shrinkable}
      onPress={onPress}
    />
  );
}

export function StatusChips({camera}) {
  return (
    <>
      <ResolutionChip
        resolutionId={camera.options.resolutionId}
        onPress={() => camera.openPanel('resolution')}
      />
      <LocationChip
        fixes={camera.fixes}
        onPress={() => camera.openPanel('location')}
      />
    </>
  );
}

const styles = StyleSheet.create({shrinkable: {flexShrink: 1}});
