import {createFakeDocumentPicker} from '../../test/fakes/createFakeDocumentPicker.js';
import {chooseFiles} from './chooseFiles.js';

export function createPreviewDocumentPicker({fileSystem}) {
  const documentPicker = createFakeDocumentPicker({fileSystem});
  return {
    async pickFiles(options) {
      documentPicker.nextFiles = await chooseFiles(options);
      return documentPicker.pickFiles();
    },
  };
}
