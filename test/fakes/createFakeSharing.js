/** Records each shared file in `sharedFiles` as `{uri, name, mimeType, bytes}`. */
export function createFakeSharing({fileSystem}) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({uri, mimeType}) {
      const name = decodeURIComponent(uri.split('/').pop());
      sharedFiles.push({
        uri,
        name,
        mimeType,
        bytes: await fileSystem.readBytes(uri),
      });
    },
  };
}
