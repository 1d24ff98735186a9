/** Set `nextImage` to the `{content, mimeType}` that the user picks next. Left null, the user cancels. */
export function createFakeImagePicker({fileSystem}) {
  let imageCount = 0;

  const imagePicker = {
    nextImage: null,

    async pickImage() {
      if (!imagePicker.nextImage) {
        return null;
      }
      const {content, mimeType} = imagePicker.nextImage;
      imageCount += 1;
      const uri = fileSystem.getTemporaryUri(`picked-images/${imageCount}`);
      await fileSystem.writeFile(uri, content);
      return {uri, mimeType};
    },
  };
  return imagePicker;
}
