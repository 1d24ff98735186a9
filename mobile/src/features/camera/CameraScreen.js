import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {CameraProblem} from '../../components/CameraProblem.js';
import {ThemeProvider, THEMES} from '../../theme/index.js';
import {LiveView} from './LiveView.js';
import {ReviewView} from './review/ReviewView.js';
import {useCamera} from './useCamera.js';

/** Route params: `{itemId, pointId}`, where a null `pointId` is an overview, or `{workTypeId, stationLabel}`. */
export function CameraScreen({route}) {
  const isFocused = useIsFocused();
  const camera = useCamera(route.params);
  const {review, session} = camera;

  return (
    <ThemeProvider name="navy">
      {isFocused && (
        <StatusBar style="light" hidden={camera.orientation === 'landscape'} />
      )}
      {session.problem && !review.draft ? (
        <CameraProblem session={session} onClose={camera.closeCamera} />
      ) : (
        <SafeAreaView style={styles.screen}>
          {review.draft ? (
            <ReviewView camera={camera} />
          ) : (
            <LiveView camera={camera} />
          )}
        </SafeAreaView>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: THEMES.navy.colors.background},
});
