import readExcelFile from 'read-excel-file/node';

import {
  captureSharedFile,
  expect,
  openApp,
  tapButton,
  test,
} from '../helpers/preview.js';

test('the workbook of the whole project has a sheet for each item, offline', async ({
  page,
}) => {
  await openApp(page, {
    sample: '',
    offline: '',
    route: ['Project', {projectId: 'road', screen: 'Report'}],
  });

  await tapButton(page, 'Share Excel');
  const workbook = await captureSharedFile(page, () =>
    tapButton(page, 'Whole project'),
  );

  const sheets = await readExcelFile(workbook.bytes);
  expect(sheets.map(({sheet}) => sheet)).toEqual([
    '1 Subbase course Elevation ▽',
    '2 Subbase course Width w',
    '3 Subbase course Thickness t',
    '4 Side ditch Elevation ▽',
    '5 Side ditch Height h',
  ]);
});
