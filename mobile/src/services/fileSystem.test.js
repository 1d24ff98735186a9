import {createMemoryFileSystem} from '../../../test/fakes/createMemoryFileSystem.js';
import {createFileSystem} from './fileSystem.js';

// The phone's service runs on the in-memory native module that expo-file-system ships for tests.

describe.each([
  ['phone', createFileSystem],
  ['fake', createMemoryFileSystem],
])('%s file system', (_, createService) => {
  const fileSystem = createService();
  const directoryUri = fileSystem.getDocumentUri('projects/road');
  const fileUri = fileSystem.getDocumentUri('projects/road/a.json');

  afterEach(() => fileSystem.deleteDirectory(directoryUri));

  test('writes text as UTF-8 into a missing directory', async () => {
    await fileSystem.writeFile(fileUri, '舗装工');

    expect(await fileSystem.readText(fileUri)).toBe('舗装工');
  });

  test('replaces a longer file completely', async () => {
    await fileSystem.writeFile(fileUri, 'longer text');

    await fileSystem.writeFile(fileUri, 'short');

    expect(await fileSystem.readText(fileUri)).toBe('short');
  });

  test('reads a range across two written chunks', async () => {
    const writer = await fileSystem.openWriter(fileUri);
    await writer.writeBytes(new Uint8Array([1, 2]));
    await writer.writeBytes(new Uint8Array([3, 4]));
    await writer.close();

    const reader = await fileSystem.openReader(fileUri);

    expect([...(await reader.readBytes(1, 2))]).toEqual([2, 3]);
  });

  test('moves a file over an existing one', async () => {
    const sourceUri = fileSystem.getTemporaryUri('new.json');
    await fileSystem.writeFile(fileUri, 'old');
    await fileSystem.writeFile(sourceUri, 'new');

    await fileSystem.moveFile(sourceUri, fileUri);

    expect(await fileSystem.readText(fileUri)).toBe('new');
  });

  test('lists the names in a directory', async () => {
    await fileSystem.writeFile(fileUri, '{}');

    expect(await fileSystem.listNames(directoryUri)).toEqual(['a.json']);
  });

  test('lists no names in a missing directory', async () => {
    expect(await fileSystem.listNames(directoryUri)).toEqual([]);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(fileSystem.deleteFile(fileUri)).resolves.toBeUndefined();
  });

  test('deletes temporary files', async () => {
    const temporaryUri = fileSystem.getTemporaryUri('exports/a.zip');
    await fileSystem.writeFile(temporaryUri, 'PK');

    await fileSystem.deleteTemporaryFiles();

    expect(await fileSystem.exists(temporaryUri)).toBe(false);
  });

  test('escapes the characters of a name that a URI parser rejects', () => {
    const uri = fileSystem.getTemporaryUri('[1] #2 50%.csv');

    expect(uri).toMatch(/\/%5B1%5D%20%232%2050%25\.csv$/);
  });
});
