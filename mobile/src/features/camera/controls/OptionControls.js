import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {SPACING} from '../../../theme/index.js';
import {
  FlashButton,
  OrientationButton,
  TimerButton,
  ZoomButton,
} from './OptionButtons.js';
import {StatusChips} from './StatusChips.js';

/** The controls above the frame in portrait, and left of it in landscape. */
export function OptionControls({camera}) {
  const {t} = useTranslation('camera');
  const {options} = camera;
  const closeButton = (
    <IconButton
      isFilled
      icon="close"
      label={t('closeCamera')}
      onPress={camera.closeCamera}
    />
  );

  if (camera.orientation === 'portrait') {
    return (
      <View style={styles.bar}>
        {closeButton}
        <StatusChips camera={camera} />
        <FlashButton options={options} />
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.group}>
        <View style={styles.pair}>
          {closeButton}
          <OrientationButton camera={camera} />
        </View>
        <StatusChips camera={camera} />
      </View>
      <View style={styles.group}>
        <ZoomButton options={options} />
        <View style={styles.pair}>
          <FlashButton options={options} />
          <TimerButton options={options} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  column: {flex: 1, justifyContent: 'space-between'},
  group: {alignItems: 'flex-start', gap: SPACING.sm},
  pair: {flexDirection: 'row', gap: SPACING.sm},
});
