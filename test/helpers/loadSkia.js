import {JsiSkApi} from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkia.js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

/** Resolves to react-native-skia's `Skia` object on CanvasKit, its WebAssembly build. */
export async function loadSkia(canvasKitOptions) {
  return JsiSkApi(await initializeCanvasKit(canvasKitOptions));
}
