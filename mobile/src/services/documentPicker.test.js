import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {copyAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';

import {createDocumentPicker} from './documentPicker.js';
import {createFileSystem} from './fileSystem.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-file-system/legacy', () => ({copyAsync: jest.fn()}));

const DOCUMENTS = [
  {uri: 'content://drive/document/msf%3A1', name: '設計値.csv', text: 'No.0'},
  {uri: 'content://drive/document/msf%3A2', name: '設計値.csv', text: 'No.1'},
];

const fileSystem = createFileSystem();

async function pickDocument({uri, name, text}, {copyToCacheDirectory}) {
  if (!copyToCacheDirectory) {
    return {uri, name};
  }
  const cacheUri = fileSystem.getTemporaryUri(`DocumentPicker/${text}.csv`);
  await fileSystem.writeFile(cacheUri, text);
  return {uri: cacheUri, name};
}

/** Like Android's `copyAsync`, it does not create the target's directory. */
async function copyDocument({from, to}) {
  if (!new File(to).parentDirectory.exists) {
    throw new Error(`ENOENT: ${to}`);
  }
  await fileSystem.writeFile(to, DOCUMENTS.find(({uri}) => uri === from).text);
}

function pickCsvFiles() {
  return createDocumentPicker({fileSystem}).pickFiles({
    mimeTypes: ['text/csv'],
    allowsMultiple: true,
  });
}

beforeEach(() => {
  copyAsync.mockImplementation(copyDocument);
  getDocumentAsync.mockImplementation(async options => ({
    canceled: false,
    assets: await Promise.all(
      DOCUMENTS.map(document => pickDocument(document, options)),
    ),
  }));
});

afterEach(() => fileSystem.deleteTemporaryFiles());

test('resolves to a separate copy of each document', async () => {
  const files = await pickCsvFiles();

  const texts = await Promise.all(
    files.map(file => fileSystem.readText(file.uri)),
  );
  expect(texts).toEqual(['No.0', 'No.1']);
});

test('keeps the name of a document', async () => {
  const [file] = await pickCsvFiles();

  expect(file.name).toBe('設計値.csv');
});

test('lets the picker copy on iOS only', async () => {
  await pickCsvFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({copyToCacheDirectory: Platform.OS === 'ios'}),
  );
});

test('resolves to an empty list on cancel', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await pickCsvFiles()).toEqual([]);
});
