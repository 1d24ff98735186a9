import {useIsFocused} from '@react-navigation/native';
import {planPhotoGeometry} from '@sokuten/core';
import {NavigationBar} from 'expo-navigation-bar';
import {StatusBar} from 'expo-status-bar';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {CameraProblem} from '../../components/CameraProblem.js';
import {Header} from '../../components/Header.js';
import {PhotoFrame} from '../../components/PhotoFrame.js';
import {Screen} from '../../components/Screen.js';
import {ShutterButton} from '../../components/ShutterButton.js';
import {Text} from '../../components/Text.js';
import {Viewfinder} from '../../components/Viewfinder.js';
import {useCameraSession} from '../../hooks/useCameraSession.js';
import {useTask} from '../../hooks/useTask.js';
import {prepareSketchImage} from '../../store/sketches/prepareSketchImage.js';
import {SPACING, ThemeProvider} from '../../theme/index.js';
import {QUARTER_TURN_DEGREES} from './crop/cropGeometry.js';

const PORTRAIT_FRAME = {widthPx: 3, heightPx: 4};

function SketchCamera({navigation, route}) {
  const {t} = useTranslation('sketches');
  const dispatch = useDispatch();
  const session = useCameraSession();
  const task = useTask();

  async function captureSketch({signal}) {
    const {uri, ...capture} = await session.capture();
    const {quarterTurns} = planPhotoGeometry({
      ...capture,
      frameSize: PORTRAIT_FRAME,
    });
    const rotationDegrees = quarterTurns * QUARTER_TURN_DEGREES;
    const image = await dispatch(prepareSketchImage({uri, rotationDegrees}));
    if (!signal.aborted) {
      navigation.navigate('SketchCrop', {
        image,
        source: 'camera',
        target: route.params.target,
      });
    }
  }

  if (session.problem) {
    return (
      <CameraProblem session={session} onClose={() => navigation.goBack()} />
    );
  }
  return (
    <Screen header={<Header title={t('sketchCamera')} />}>
      <PhotoFrame orientation="portrait">
        {() => <Viewfinder session={session} />}
      </PhotoFrame>
      <View style={styles.controls}>
        <Text size="small" color="textMuted" align="center">
          {t('camera.hint')}
        </Text>
        <ShutterButton
          label={t('camera.shutter')}
          isBusy={task.isRunning}
          isDisabled={!session.isReady}
          onPress={() => task.run(captureSketch)}
        />
      </View>
    </Screen>
  );
}

/** Photographs a paper drawing. Like the main camera, it is dark in both themes. */
export function SketchCameraScreen(props) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider name="navy">
      {isFocused && <StatusBar style="light" />}
      {isFocused && <NavigationBar style="light" />}
      <SketchCamera {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', gap: SPACING.md, padding: SPACING.lg},
});
