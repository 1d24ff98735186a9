import {formatExportFileName} from './formatExportFileName.js';

test('dates a file that is exported at 08:30 JST on 8 January the 8th', () => {
  jest.useFakeTimers({now: new Date('2027-01-08T08:30:00+09:00')});

  const fileName = formatExportFileName({name: '舗装工', extension: 'csv'});

  expect(fileName).toBe('舗装工 2027-01-08.csv');
});
