import {createPhoneApi} from './api/createPhoneApi.js';
import {createBlackboardFont} from './blackboardFont.js';
import {createCamera} from './camera.js';
import {createClipboard} from './clipboard.js';
import {createCrashReporter} from './crashReporter.js';
import {createCrypto} from './crypto.js';
import {createDevice} from './device.js';
import {createDocumentPicker} from './documentPicker.js';
import {createFileSystem} from './fileSystem.js';
import {createHaptics} from './haptics.js';
import {createImagePicker} from './imagePicker.js';
import {createImageProcessor} from './imageProcessor.js';
import {createKeepAwake} from './keepAwake.js';
import {createKeyValueStorage} from './keyValueStorage.js';
import {createLocation} from './location.js';
import {createOrientation} from './orientation.js';
import {createPhotoCompositor} from './photoCompositor.js';
import {createPrinter} from './printer.js';
import {createSharing} from './sharing.js';
import {createTokenStore} from './tokenStore.js';

export function createPhoneServices() {
  const fileSystem = createFileSystem();
  return {
    api: createPhoneApi(),
    blackboardFont: createBlackboardFont(),
    camera: createCamera(),
    clipboard: createClipboard(),
    crashReporter: createCrashReporter(),
    crypto: createCrypto(),
    device: createDevice(),
    documentPicker: createDocumentPicker({fileSystem}),
    fileSystem,
    haptics: createHaptics(),
    imagePicker: createImagePicker(),
    imageProcessor: createImageProcessor(),
    keepAwake: createKeepAwake(),
    keyValueStorage: createKeyValueStorage(),
    location: createLocation(),
    orientation: createOrientation(),
    photoCompositor: createPhotoCompositor(),
    printer: createPrinter(),
    sharing: createSharing(),
    tokenStore: createTokenStore(),
  };
}
