import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton.js';
import {ShutterButton} from '../../../components/ShutterButton.js';
import {SPACING} from '../../../theme/index.js';
import {LastPhotoButton} from './LastPhotoButton.js';
import {OrientationButton, TimerButton} from './OptionButtons.js';
import {SubjectStepper} from './SubjectStepper.js';

/** The controls below the frame in portrait, and right of it in landscape. */
export function ShutterControls({camera}) {
  const {t} = useTranslation('camera');
  const {shutter} = camera;
  const isCountingDown = shutter.remainingSeconds !== null;

  const toolsButton = (
    <IconButton
      isFilled
      icon="easel-outline"
      label={t('board.tools')}
      onPress={() => camera.openPanel('tools')}
    />
  );
  const shutterButton = (
    <ShutterButton
      label={t(isCountingDown ? 'timer.stop' : 'takePhoto')}
      icon={isCountingDown && 'stop'}
      isBusy={shutter.isCapturing}
      isDisabled={!shutter.isEnabled}
      onPress={shutter.pressShutter}
    />
  );

  if (camera.orientation === 'portrait') {
    return (
      <View style={styles.column}>
        <SubjectStepper camera={camera} />
        <View style={styles.bar}>
          <LastPhotoButton camera={camera} />
          <TimerButton options={camera.options} />
          {shutterButton}
          <OrientationButton camera={camera} />
          {toolsButton}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <SubjectStepper camera={camera} />
      <View style={styles.centeredRow}>{shutterButton}</View>
      <View style={styles.centeredRow}>
        <LastPhotoButton camera={camera} />
        {toolsButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  centeredRow: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
