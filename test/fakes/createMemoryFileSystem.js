import {concatenateBytes, decodeUtf8, encodeUtf8} from '@sokuten/core';
import {fromByteArray} from 'base64-js';

const DEFAULT_FREE_BYTE_COUNT = 64e9;

function joinUri(directoryUri, path) {
  return [directoryUri, ...path.split('/').map(encodeURIComponent)].join('/');
}

/**
 * The file system service over `files`, a Map from URI to bytes whose methods
 * may be asynchronous. Lower `freeByteCount` to simulate a full disk.
 */
export function createMemoryFileSystem({
  rootUri = 'file:///app',
  files = new Map(),
} = {}) {
  const temporaryDirectoryUri = `${rootUri}/temporary`;

  async function readBytes(uri) {
    const bytes = await files.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: ${uri} does not exist`);
    }
    return bytes.slice();
  }

  async function writeFile(uri, content) {
    const bytes = new Uint8Array(
      typeof content === 'string' ? encodeUtf8(content) : content,
    );
    if (bytes.length > fileSystem.freeByteCount) {
      throw new Error(`ENOSPC: no space left on device for ${uri}`);
    }
    await files.set(uri, bytes);
  }

  async function listUris(directoryUri) {
    return [...(await files.keys())].filter(uri =>
      uri.startsWith(`${directoryUri}/`),
    );
  }

  const fileSystem = {
    files,
    freeByteCount: DEFAULT_FREE_BYTE_COUNT,

    getDocumentUri: path => joinUri(`${rootUri}/documents`, path),
    getTemporaryUri: path => joinUri(temporaryDirectoryUri, path),
    deleteTemporaryFiles: () =>
      fileSystem.deleteDirectory(temporaryDirectoryUri),
    getFreeByteCount: async () => fileSystem.freeByteCount,
    exists: async uri => files.has(uri),
    getSize: async uri => (await readBytes(uri)).length,
    readBytes,
    readText: async uri => decodeUtf8(await readBytes(uri)),
    readBase64: async uri => fromByteArray(await readBytes(uri)),
    writeFile,
    copyFile: async (sourceUri, targetUri) =>
      writeFile(targetUri, await readBytes(sourceUri)),

    async moveFile(sourceUri, targetUri) {
      await files.set(targetUri, await readBytes(sourceUri));
      await files.delete(sourceUri);
    },

    async deleteFile(uri) {
      await files.delete(uri);
    },

    async deleteDirectory(directoryUri) {
      for (const uri of await listUris(directoryUri)) {
        await files.delete(uri);
      }
    },

    async listNames(directoryUri) {
      const uris = await listUris(directoryUri);
      const names = uris.map(
        uri => uri.slice(directoryUri.length + 1).split('/')[0],
      );
      return [...new Set(names)].map(decodeURIComponent);
    },

    async openReader(uri) {
      const bytes = await readBytes(uri);
      return {
        size: bytes.length,
        readBytes: async (offset, length) =>
          bytes.slice(offset, offset + length),
        async close() {},
      };
    },

    async openWriter(uri) {
      const chunks = [];
      return {
        async writeBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close: () => writeFile(uri, concatenateBytes(chunks)),
      };
    },
  };
  return fileSystem;
}
