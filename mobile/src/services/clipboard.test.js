import {createClipboard} from './clipboard.js';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'No.1\t3.200\r\n',
}));

test('reads copied cells with their tabs and line breaks', async () => {
  expect(await createClipboard().readText()).toBe('No.1\t3.200\r\n');
});
