import {createClipboard} from '../../mobile/src/services/clipboard.js';
import {createCrypto} from '../../mobile/src/services/crypto.js';
import {createFakeHaptics} from '../../test/fakes/createFakeHaptics.js';
import {createFakeKeepAwake} from '../../test/fakes/createFakeKeepAwake.js';
import {createFakeOrientation} from '../../test/fakes/createFakeOrientation.js';
import {createPreviewApi} from './createPreviewApi.js';
import {createPreviewBlackboardFont} from './createPreviewBlackboardFont.js';
import {createPreviewCamera} from './createPreviewCamera.js';
import {createPreviewCrashReporter} from './createPreviewCrashReporter.js';
import {createPreviewDevice} from './createPreviewDevice.js';
import {createPreviewDocumentPicker} from './createPreviewDocumentPicker.js';
import {createPreviewFileSystem} from './createPreviewFileSystem.js';
import {createPreviewImagePicker} from './createPreviewImagePicker.js';
import {createPreviewImageProcessor} from './createPreviewImageProcessor.js';
import {createPreviewKeyValueStorage} from './createPreviewKeyValueStorage.js';
import {createPreviewLocation} from './createPreviewLocation.js';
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
    blackboardFont: createPreviewBlackboardFont(),
    camera: createPreviewCamera(dependencies),
    clipboard: createClipboard(),
    crashReporter: createPreviewCrashReporter(),
    crypto: createCrypto(),
    device: createPreviewDevice(dependencies),
    documentPicker: createPreviewDocumentPicker(dependencies),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createPreviewImagePicker(dependencies),
    imageProcessor: createPreviewImageProcessor(dependencies),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createPreviewKeyValueStorage(dependencies),
    location: createPreviewLocation(dependencies),
    orientation: createFakeOrientation(),
    photoCompositor: createPreviewPhotoCompositor(),
    printer: createPreviewPrinter(dependencies),
    sharing: createPreviewSharing(dependencies),
    tokenStore: createPreviewTokenStore(),
  };
}
