import {Camera, CameraView} from 'expo-camera';
import Constants from 'expo-constants';
import {manufacturer, modelName} from 'expo-device';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {watchDeviceRotation} from './deviceRotation.js';

// expo-camera does not report the maximum zoom ratio, so a level is only about 1×, 2× or 4×.
const {zoomValues, viewProps, pictureOptions} = Platform.select({
  ios: {
    // `zoom` is the exponent of the maximum ratio.
    zoomValues: [0, 0.14, 0.28],
    // Without this prop, a phone that points at the ground counts as portrait.
    viewProps: {responsiveOrientationWhenOrientationLocked: true},
    pictureOptions: {exif: true},
  },
  android: {
    // `zoom` is a fraction of the maximum ratio.
    zoomValues: [0, 0.3, 0.55],
    // The default is the sensor's largest size, which can exhaust memory when it is decoded.
    viewProps: {ratio: '4:3', pictureSize: '4096x3072'},
    pictureOptions: {},
  },
});

// The back sensor of an iPhone is upright when the top of the phone points left.
const DEVICE_QUARTER_TURNS_BY_EXIF_ORIENTATION = {6: 0, 1: 1, 8: 2, 3: 3};

/**
 * The live image, which fills its parent. `flashMode` is 'off', 'auto', 'on' or
 * 'torch', and `zoomLevel` is 0, 1 or 2. After `onReady`, `ref.takePicture()`
 * resolves to `{uri, deviceQuarterTurns}`, or to null without a result.
 * `deviceQuarterTurns` is the counterclockwise rotation from portrait that the
 * camera assumed, or null when it is unknown.
 */
function Viewfinder({ref, flashMode, zoomLevel, onReady, onError}) {
  const cameraViewRef = useRef(null);
  const sensedQuarterTurnsRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (Platform.OS === 'android') {
      return watchDeviceRotation(quarterTurns => {
        sensedQuarterTurnsRef.current = quarterTurns;
      });
    }
  }, []);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const sensedQuarterTurns = sensedQuarterTurnsRef.current;
      const picture = await cameraViewRef.current.takePictureAsync({
        skipProcessing: true,
        quality: 1,
        ...pictureOptions,
      });
      // iOS resolves without a uri when it cannot write the file.
      if (!picture?.uri) {
        return null;
      }
      const taggedQuarterTurns =
        DEVICE_QUARTER_TURNS_BY_EXIF_ORIENTATION[picture.exif?.Orientation];
      return {
        uri: picture.uri,
        deviceQuarterTurns: taggedQuarterTurns ?? sensedQuarterTurns,
      };
    },
  }));

  function handleCameraReady() {
    setIsReady(true);
    onReady();
  }

  const isTorchMode = flashMode === 'torch';
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      flash={isTorchMode ? 'off' : flashMode}
      // iOS turns the torch off when the capture session starts.
      enableTorch={isTorchMode && isReady}
      zoom={zoomValues[zoomLevel]}
      animateShutter={false}
      style={StyleSheet.absoluteFill}
      onCameraReady={handleCameraReady}
      onMountError={({message}) => onError(new Error(message))}
      {...viewProps}
    />
  );
}

async function hasPermission() {
  const {granted} = await Camera.getCameraPermissionsAsync();
  return granted;
}

/** On Android even a request for a granted permission pauses the activity, which the app sees as going to the background. */
async function requestPermission() {
  if (await hasPermission()) {
    return true;
  }
  const {granted} = await Camera.requestCameraPermissionsAsync();
  return granted;
}

export function createCamera() {
  return {
    Viewfinder,
    deviceInfo: {
      make: manufacturer ?? 'Unknown',
      model: modelName ?? 'Unknown',
      software: `Sokuten ${Constants.expoConfig?.version}`,
    },
    hasPermission,
    requestPermission,
  };
}
