/** The browser's download stands in for the share sheet. */
export function createPreviewSharing({fileSystem}) {
  return {
    async shareFile({uri, mimeType}) {
      const blob = new Blob([await fileSystem.readBytes(uri)], {
        type: mimeType,
      });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = decodeURIComponent(uri.split('/').pop());
      link.click();
    },
  };
}
