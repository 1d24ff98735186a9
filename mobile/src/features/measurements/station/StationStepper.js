import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {SPACING} from '../../../theme/index.js';
import {StationPicker} from './StationPicker.js';

/** The current station between buttons to its neighbours. Its label opens the list of all `stations`. */
export function StationStepper({stations, index, onSelect}) {
  const {t} = useTranslation('measurements');
  const [isPicking, setIsPicking] = useState(false);
  const {label} = stations[index];

  function pickStation(station) {
    setIsPicking(false);
    onSelect(station);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        isFilled
        icon="chevron-back"
        label={t('station.previous')}
        isDisabled={index === 0}
        onPress={() => onSelect(stations[index - 1])}
      />
      <Touchable
        label={t('station.choose')}
        aria-valuetext={label}
        style={styles.station}
        onPress={() => setIsPicking(true)}>
        <Text isBold size="title" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size="small" color="textMuted" />
      </Touchable>
      <IconButton
        isFilled
        icon="chevron-forward"
        label={t('station.next')}
        isDisabled={index === stations.length - 1}
        onPress={() => onSelect(stations[index + 1])}
      />
      {isPicking && (
        <StationPicker
          stations={stations}
          currentIndex={index}
          onPick={pickStation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  station: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: {flexShrink: 1},
});
