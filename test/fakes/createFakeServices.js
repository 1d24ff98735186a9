import {randomUUID} from 'node:crypto';

import {computeSha256} from '../helpers/buildSavedPhoto.js';
import {createFakeApi} from './createFakeApi.js';
import {createFakeBlackboardFont} from './createFakeBlackboardFont.js';
import {createFakeCamera} from './createFakeCamera.js';
import {createFakeClipboard} from './createFakeClipboard.js';
import {createFakeCrashReporter} from './createFakeCrashReporter.js';
import {createFakeDevice} from './createFakeDevice.js';
import {createFakeDocumentPicker} from './createFakeDocumentPicker.js';
import {createFakeHaptics} from './createFakeHaptics.js';
import {createFakeImagePicker} from './createFakeImagePicker.js';
import {createFakeImageProcessor} from './createFakeImageProcessor.js';
import {createFakeKeepAwake} from './createFakeKeepAwake.js';
import {createFakeLocation} from './createFakeLocation.js';
import {createFakeOrientation} from './createFakeOrientation.js';
import {createFakePhotoCompositor} from './createFakePhotoCompositor.js';
import {createFakePrinter} from './createFakePrinter.js';
import {createFakeSharing} from './createFakeSharing.js';
import {createFakeTokenStore} from './createFakeTokenStore.js';
import {createMemoryFileSystem} from './createMemoryFileSystem.js';
import {createMemoryStorage} from './createMemoryStorage.js';

/** In-memory services. Pass another set's `keyValueStorage` and `fileSystem` to simulate a restart. */
export function createFakeServices({
  fileSystem = createMemoryFileSystem(),
  ...overrides
} = {}) {
  return {
    api: createFakeApi({fileSystem}),
    blackboardFont: createFakeBlackboardFont(),
    camera: createFakeCamera({fileSystem}),
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    crypto: {createUuid: randomUUID, computeSha256},
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker({fileSystem}),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker({fileSystem}),
    imageProcessor: createFakeImageProcessor({fileSystem}),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createMemoryStorage(),
    location: createFakeLocation(),
    orientation: createFakeOrientation(),
    photoCompositor: createFakePhotoCompositor(),
    printer: createFakePrinter({fileSystem}),
    sharing: createFakeSharing({fileSystem}),
    tokenStore: createFakeTokenStore(),
    ...overrides,
  };
}
