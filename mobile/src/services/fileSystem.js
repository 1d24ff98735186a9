import {encodeUtf8} from '@sokuten/core';
import {Directory, File, FileMode, Paths} from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

// Paths.join leaves these unescaped, and Android's URI parser rejects them.
const UNESCAPED_URI_CHARACTERS = /[[\]^|]/g;

function joinUri(directoryUri, path) {
  return Paths.join(directoryUri, path).replace(
    UNESCAPED_URI_CHARACTERS,
    encodeURIComponent,
  );
}

function createParentDirectory(file) {
  file.parentDirectory.create({intermediates: true, idempotent: true});
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

async function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(uri) {
  const file = new File(uri);
  file.create({intermediates: true, overwrite: true});
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: async bytes => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** Uses a handle because Android's `File.write` ignores a short write to a full disk. */
async function writeFile(uri, content) {
  const writer = await openWriter(uri);
  try {
    await writer.writeBytes(
      typeof content === 'string' ? encodeUtf8(content) : content,
    );
  } finally {
    await writer.close();
  }
}

/** Operations take URIs, create missing parent directories, and ignore a missing entry when they delete or list. */
export function createFileSystem() {
  // Each read of Paths is a native call, and a photo list resolves thousands of paths.
  const documentDirectoryUri = Paths.document.uri;
  const temporaryDirectoryUri = Paths.join(
    Paths.cache.uri,
    TEMPORARY_DIRECTORY_NAME,
  );

  return {
    getDocumentUri: path => joinUri(documentDirectoryUri, path),
    getTemporaryUri: path => joinUri(temporaryDirectoryUri, path),
    deleteTemporaryFiles: async () =>
      deleteEntry(new Directory(temporaryDirectoryUri)),
    getFreeByteCount: async () => Paths.availableDiskSpace,
    exists: async uri => new File(uri).exists,
    getSize: async uri => new File(uri).size,
    readBytes: async uri => new File(uri).bytes(),
    readText: async uri => new File(uri).text(),
    readBase64: async uri => new File(uri).base64(),
    deleteFile: async uri => deleteEntry(new File(uri)),
    deleteDirectory: async uri => deleteEntry(new Directory(uri)),
    openReader,
    openWriter,
    writeFile,

    async listNames(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map(entry => entry.name) : [];
    },

    async moveFile(sourceUri, targetUri) {
      const target = new File(targetUri);
      createParentDirectory(target);
      await new File(sourceUri).move(target, {overwrite: true});
    },

    async copyFile(sourceUri, targetUri) {
      const target = new File(targetUri);
      createParentDirectory(target);
      await new File(sourceUri).copy(target, {overwrite: true});
    },
  };
}
