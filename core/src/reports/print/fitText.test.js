import {shortenLabel} from './fitText.js';

test.each([
  ['No.3 左', 'No.3 左'],
  ['No.12+15.500 左側路肩端部', 'No.12+15.500'],
  ['Left abutment pile 12', '…nt pile 12'],
])('shortens the label %s to %s', (label, expected) => {
  expect(shortenLabel(label, 12)).toBe(expected);
});
