import {Buffer} from 'node:buffer';

import {screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {
  pressButtons,
  pressControls,
} from '../../../../../test/helpers/controls.js';
import {listPointValues} from '../../../../../test/helpers/measurementScreens.js';
import {renderApp} from '../../../../../test/helpers/renderApp.js';

const workTypeId = 'subbase';
const FILE_TEXT = '測点,幅\r\nNo.1,３．２００\r\n';
const FILE_CP932_HEX = '91aa935f2c959d0d0a4e6f2e312c825281448251824f824f0d0a';

function renderImport() {
  const items = [
    {id: 'width', name: '幅 w', unit: 'm'},
    {id: 'thickness', name: '厚さ t'},
  ];
  return renderApp({
    projectData: buildProjectData({workTypes: [{id: workTypeId, items}]}),
    route: ['ImportPoints', {workTypeId}],
  });
}

async function pasteTable(text) {
  const app = await renderImport();
  app.services.clipboard.text = text;
  await pressButtons('Paste cells');
  return app;
}

const listDesignValues = (store, itemId) =>
  listPointValues(store, itemId, 'designValue');

test.each([
  ['CP932', Buffer.from(FILE_CP932_HEX, 'hex')],
  ['UTF-8', Buffer.from(FILE_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${FILE_TEXT}`)],
])('imports ３．２００ from a file in %s as 3.200', async (_, bytes) => {
  const {services, store} = await renderImport();
  services.documentPicker.nextFiles = [
    {name: '設計値.csv', content: new Uint8Array(bytes)},
  ];

  await pressButtons('Open CSV file', 'Import');

  expect(listDesignValues(store, 'width')).toEqual(['3.200']);
});

test('matches pasted columns to items by name', async () => {
  const {store} = await pasteTable('測点\t厚さ\t幅\nNo.0\t200\t7.000');

  await pressButtons('Import');

  expect(listDesignValues(store, 'thickness')).toEqual(['200']);
  expect(listDesignValues(store, 'width')).toEqual(['7.000']);
});

test('imports a column into the item that the user chooses', async () => {
  const {store} = await pasteTable('Point\tDepth\nNo.0\t200');

  await pressButtons('Depth');
  await pressControls('radio', '厚さ t');
  await pressButtons('Import');

  expect(listDesignValues(store, 'thickness')).toEqual(['200']);
});

test('names a bad cell before anything changes', async () => {
  const {store} = await pasteTable('測点\t厚さ\nNo.0\t200\nNo.1\t2O0');

  expect(screen.getByText('Row 3 · No.1 · 厚さ')).toBeVisible();
  expect(screen.getByText(/“2O0”: This is not a number/)).toBeVisible();
  expect(listDesignValues(store, 'thickness')).toEqual([]);
});

test('converts a column in mm for an item in m', async () => {
  const {store} = await pasteTable('測点\t幅(mm)\nNo.0\t7000');

  await pressButtons('Import');

  expect(listDesignValues(store, 'width')).toEqual(['7.000']);
});

test.each([
  ['nothing', '', /Copy the cells/],
  ['a table without point names', '測点,幅\n,7.000', /point name is missing/],
])('says what is wrong after pasting %s', async (_, text, expected) => {
  await pasteTable(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});
