import {shareAsync} from 'expo-sharing';

import {createSharing} from './sharing.js';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

test('offers the file with its MIME type', async () => {
  await createSharing().shareFile({uri: 'file:///a.csv', mimeType: 'text/csv'});

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
  });
});
