import {createClipboard} from '../../mobile/src/services/clipboard.js';
import {createCrypto} from '../../mobile/src/services/crypto.js';
import {createFakeHaptics} from '../../test/fakes/createFakeHaptics.js';
import {createPreviewApi} from './createPreviewApi.js';
import {createPreviewBlackboardFont} from './createPreviewBlackboardFont.js';
import {createPreviewCamera} from './createPreviewCamera.js';
import {createPreviewCrashReporter} from './createPreviewCrashReporter.js';
import {createPreviewDevice} from './createPreviewDevice.js';
import {createPreviewDocumentPicker} from './createPreviewDocumentPicker.js';
import {createPreviewFileSystem} from './createPreviewFileSystem.js';
import {createPreviewImagePicker} from './createPreviewImagePicker.js';
import {createPreviewImageProcessor} from './createPreviewImageProcessor.js';
import {createPreviewKeepAwake} from './createPreviewKeepAwake.js';
import {createPreviewKeyValueStorage} from './createPreviewKeyValueStorage.js';
import {createPreviewLocation} from './createPreviewLocation.js';
import {createPreviewOrientation} from './createPreviewOrientation.js';
import {createPreviewPhotoCompositor} from './createPreviewPhotoCompositor.js';
import {createPreviewPrinter} from './createPreviewPrinter.js';
import {createPreviewSharing} from './createPreviewSharing.js';
import {createPreviewTokenStore} from './createPreviewTokenStore.js';

/** Stand-ins for the browser. `parameters` is the page's URLSearchParams, which set their states. */
export async function createPreviewServices(parameters) {
  const fileSystem = await createPreviewFileSystem();
  const dependencies = {fileSystem, parameters};
  return {
    api: createPreviewApi(dependencies),
    blackboardFont: createPreviewBlackboardFont(dependencies),
    camera: createPreviewCamera(dependencies),
    clipboard: createClipboard(),
    crashReporter: createPreviewCrashReporter(dependencies),
    crypto: createCrypto(),
    device: createPreviewDevice(dependencies),
    documentPicker: createPreviewDocumentPicker(dependencies),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createPreviewImagePicker(dependencies),
    imageProcessor: createPreviewImageProcessor(dependencies),
    keepAwake: createPreviewKeepAwake(dependencies),
    keyValueStorage: createPreviewKeyValueStorage(dependencies),
    location: createPreviewLocation(dependencies),
    orientation: createPreviewOrientation(dependencies),
    photoCompositor: createPreviewPhotoCompositor(dependencies),
    printer: createPreviewPrinter(dependencies),
    sharing: createPreviewSharing(dependencies),
    tokenStore: createPreviewTokenStore(dependencies),
  };
}
