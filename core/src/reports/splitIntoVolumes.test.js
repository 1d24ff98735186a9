import {buildItem} from '../../../test/helpers/builders.js';
import {splitIntoVolumes} from './splitIntoVolumes.js';

test.each([
  {itemCount: 100, pointCount: 20, expected: [100]},
  {itemCount: 101, pointCount: 1, expected: [100, 1]},
  {itemCount: 9, pointCount: 450, expected: [4, 4, 1]},
])(
  'splits $itemCount items of $pointCount points into $expected',
  ({itemCount, pointCount, expected}) => {
    const item = buildItem({points: Array(pointCount).fill({})});

    const volumes = splitIntoVolumes(Array(itemCount).fill({item}));

    expect(volumes.map(volume => volume.length)).toEqual(expected);
  },
);

test('starts the next file at the 31st distinct sketch', () => {
  const entries = Array.from({length: 31}, (_, index) => ({
    item: buildItem({sketchId: `sketch-${index}`}),
  }));

  const volumes = splitIntoVolumes(entries);

  expect(volumes.map(volume => volume.length)).toEqual([30, 1]);
});
