import {Skia} from '@shopify/react-native-skia';
import {compositePhoto, renderDisplayList} from '@sokuten/core';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';

/** Runs Skia on one background runtime, whose queue takes one job at a time. */
export function createPhotoCompositor() {
  let runtime = null;

  function runWorklet(worklet, request) {
    runtime ??= createWorkletRuntime({
      name: 'photoCompositor',
      enableEventLoop: false,
    });
    return runOnRuntimeAsync(runtime, worklet, Skia, request);
  }

  return {
    compositePhoto: request => runWorklet(compositePhoto, request),
    renderDisplayList: request => runWorklet(renderDisplayList, request),
  };
}
