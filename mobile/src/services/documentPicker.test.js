import {getDocumentAsync} from 'expo-document-picker';

import {createDocumentPicker} from './documentPicker.js';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const pickCsvFiles = () =>
  createDocumentPicker().pickFiles({mimeTypes: ['text/csv']});

test('resolves to the picked files', async () => {
  const file = {uri: 'file:///cache/1.csv', name: '設計値.csv', size: 42};
  getDocumentAsync.mockResolvedValue({canceled: false, assets: [file]});

  expect(await pickCsvFiles()).toEqual([file]);
});

test('resolves to an empty list on cancel', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await pickCsvFiles()).toEqual([]);
});
