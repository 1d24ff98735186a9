import {useIsFocused} from '@react-navigation/native';
import {NavigationBar} from 'expo-navigation-bar';
import {StatusBar} from 'expo-status-bar';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {CameraProblem} from '../../components/CameraProblem.js';
import {ThemeProvider, THEMES} from '../../theme/index.js';
import {LiveView} from './LiveView.js';
import {ReviewView} from './review/ReviewView.js';
import {useCamera} from './useCamera.js';

function CameraContent({camera, isReviewOnly}) {
  const {review, session} = camera;
  const isLive = !review.draft && !isReviewOnly;
  if (isLive && session.problem) {
    return <CameraProblem session={session} onClose={camera.closeCamera} />;
  }
  return (
    <SafeAreaView style={styles.screen}>
      {isLive && <LiveView camera={camera} />}
      {review.draft && <ReviewView camera={camera} />}
    </SafeAreaView>
  );
}

/**
 * Route params: `{itemId, pointId}`, where a null `pointId` is an overview, or
 * `{workTypeId, stationLabel}`. With `isReviewOnly` it closes after the last unsaved photo.
 */
export function CameraScreen({route: {params}}) {
  const isFocused = useIsFocused();
  const camera = useCamera(params);

  return (
    <ThemeProvider name="navy">
      {isFocused && (
        <>
          <StatusBar
            style="light"
            hidden={camera.orientation === 'landscape'}
          />
          <NavigationBar style="light" />
        </>
      )}
      <CameraContent camera={camera} isReviewOnly={params.isReviewOnly} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: THEMES.navy.colors.background},
});
