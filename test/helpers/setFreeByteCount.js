/** Sets the free space that the preview's file system reports. */
export function setFreeByteCount(page, byteCount) {
  return page.evaluate(freeByteCount => {
    window.preview.services.fileSystem.freeByteCount = freeByteCount;
  }, byteCount);
}
