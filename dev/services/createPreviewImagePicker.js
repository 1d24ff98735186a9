import {createFakeImagePicker} from '../../test/fakes/createFakeImagePicker.js';
import {chooseFiles} from './chooseFiles.js';

function getMimeType(fileName) {
  return /\.png$/i.test(fileName) ? 'image/png' : 'image/jpeg';
}

export function createPreviewImagePicker({fileSystem}) {
  const imagePicker = createFakeImagePicker({fileSystem});
  return {
    async pickImage() {
      const [file] = await chooseFiles({
        mimeTypes: ['image/jpeg', 'image/png'],
      });
      imagePicker.nextImage = file && {
        content: file.content,
        mimeType: getMimeType(file.name),
      };
      return imagePicker.pickImage();
    },
  };
}
