import {buildItem, buildWorkType} from '../../../test/helpers/builders.js';
import {listStationEntries} from './stationEntries.js';

const items = [
  buildItem({id: 'width', points: [{label: 'No.1'}, {label: 'No.2'}]}),
  buildItem({id: 'height', points: [{label: 'ＮＯ．１'}]}),
  buildItem({id: 'length', points: [{label: 'No.1'}]}),
];

function listEntries(stationLabel, stationItemIds = null) {
  return listStationEntries({
    workType: buildWorkType({stationItemIds}),
    items,
    stationLabel,
  });
}

const getItemIds = entries => entries.map(({item}) => item.id);

test('matches the label in any character width and letter case', () => {
  expect(getItemIds(listEntries('No.1'))).toEqual([
    'width',
    'height',
    'length',
  ]);
});

test('omits an item that has no point at the station', () => {
  expect(getItemIds(listEntries('No.2'))).toEqual(['width']);
});

test('lists the chosen items in the work type’s order', () => {
  expect(getItemIds(listEntries('No.1', ['length', 'width']))).toEqual([
    'width',
    'length',
  ]);
});

test('lists the station’s own items where it has none of the chosen ones', () => {
  expect(getItemIds(listEntries('No.2', ['height']))).toEqual(['width']);
});

test('lists rows without points for an unknown station', () => {
  expect(listEntries('No.9').map(({point}) => point)).toEqual([
    null,
    null,
    null,
  ]);
});
