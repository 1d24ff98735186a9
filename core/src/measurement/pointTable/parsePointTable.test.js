import {MAX_TABLE_LENGTH, parsePointTable} from './parsePointTable.js';
import {decodeTableFile} from './tableCells.js';

const EXPECTED_ROWS = [
  {label: 'No.0', designValues: ['12.345', '7000']},
  {label: 'No.1', designValues: ['-0.400', '6500']},
];
const HEADER = '測点,基準高,幅\n';
const BODY = 'No.0,12.345,7000\nNo.1,-0.400,6500\n';
const TABLE = HEADER + BODY;

test.each([
  ['commas', TABLE],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['semicolons', TABLE.replaceAll(',', ';')],
  [
    'semicolons and decimal commas',
    '測点;基準高;幅\nNo.0;12,345;7000\nNo.1;-0,400;6500',
  ],
  [
    'tabs and grouped thousands',
    '測点\t基準高\t幅\nNo.0\t12.345\t7,000\nNo.1\t−0.400\t6,500',
  ],
  ['quoted thousands', `${HEADER}"No.0",12.345,"7,000"\nNo.1,-0.400,"6,500"`],
  [
    'full-width characters',
    '測点，基準高，幅\nＮｏ．０，１２．３４５，７０００\nＮｏ．１，－０．４００，６５００',
  ],
  ['a triangle for the minus sign', TABLE.replace('-', '▲ ')],
  ['a byte order mark', `\ufeff${TABLE}`],
  ['Windows line ends', TABLE.replaceAll('\n', '\r\n')],
  ['spaces around cells', TABLE.replaceAll(',', ' ,\u3000')],
  ['empty rows', `\n${TABLE.replaceAll('\n', '\n,,\n\n')}`],
  [
    'empty columns',
    ',測点,,基準高,幅,\n,No.0,,12.345,7000,\n,No.1,,-0.400,6500,',
  ],
  ['a title', `下層路盤工 設計値一覧\n${TABLE}`],
  [
    'titles that hold numbers',
    `工事名,国道18号,舗装工事\n契約番号,412,\n${TABLE}`,
  ],
  ['a title that names stations', `No.0～No.1 下層路盤工,,\n${TABLE}`],
  ['a unit row', `${HEADER},(m),(mm)\n${BODY}`],
  ['a repeated header', TABLE.replace('No.1', `${HEADER}No.1`)],
  [
    'a standard and statistics',
    `${HEADER}規格値,-40,-50\n${BODY}最大値,12.345,7000`,
  ],
  ['a total and a note', `${TABLE}合計,,13500\n※単位に注意,,`],
])('reads a table with %s', (_, text) => {
  expect(parsePointTable(text)).toEqual({
    columnNames: ['基準高', '幅'],
    rows: EXPECTED_ROWS,
    errors: [],
  });
});

test('reads a table without a header', () => {
  expect(parsePointTable(BODY)).toEqual({
    columnNames: [null, null],
    rows: EXPECTED_ROWS,
    errors: [],
  });
});

describe('a saved file', () => {
  const TEXT = '測点,幅\r\nNo.1,３．２００\r\n';
  const CP932_HEX = '91aa935f2c959d0d0a4e6f2e312c825281448251824f824f0d0a';

  test.each([
    ['CP932', Buffer.from(CP932_HEX, 'hex')],
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ])('in %s gives 3.200', (_, bytes) => {
    expect(parsePointTable(decodeTableFile(new Uint8Array(bytes)))).toEqual({
      columnNames: ['幅'],
      rows: [{label: 'No.1', designValues: ['3.200']}],
      errors: [],
    });
  });
});

test.each([
  ['起点,1\nNo.1,2\nBC1,3\nEP,4', ['起点', 'No.1', 'BC1', 'EP']],
  ['Pile,Depth\n1,12.5\n2,12.5', ['1', '2']],
  ['Width,Point\n7000,Left pier\n7000,Right pier', ['Left pier', 'Right pier']],
  ['Point,Width\n"=""1-2""",7000', ['1-2']],
  ['Point,Width\nNo.0,7000\nNo.1,', ['No.0', 'No.1']],
  ['測点,幅,備考\nBP,500,No.0\nEP,520,No.5', ['BP', 'EP']],
  ['No.1,500\nNo.2,510\nEP,520,No.2と同じ', ['No.1', 'No.2', 'EP']],
  ['測点,幅\n起点,\nNo.1,500\n終点,', ['起点', 'No.1', '終点']],
])('finds in %j the labels %j', (text, expected) => {
  expect(parsePointTable(text).rows.map(row => row.label)).toEqual(expected);
});

test('reads an empty cell and a dash as no design value', () => {
  const {rows} = parsePointTable(`${TABLE}No.2,,―`);

  expect(rows[2].designValues).toEqual([null, null]);
});

test('names a bad cell and keeps the rest of its row', () => {
  const {rows, errors} = parsePointTable(`${TABLE}\nNo.2,12.5,70O0`);

  expect(rows[2].designValues).toEqual(['12.5', null]);
  expect(errors).toEqual([
    {
      errorCode: 'decimalNotANumber',
      rowNumber: 5,
      label: 'No.2',
      columnIndex: 1,
      text: '70O0',
    },
  ]);
});

test.each(['No.0', 'BP'])(
  'does not take %s with a bad cell for the header',
  label => {
    const {errors} = parsePointTable(`${label},#REF!\nNo.1,7000`);

    expect(errors).toMatchObject([{rowNumber: 1, text: '#REF!'}]);
  },
);

test('does not guess whether (0.425) is negative', () => {
  const {errors} = parsePointTable(`${TABLE}No.2,(0.425),7000`);

  expect(errors).toMatchObject([{errorCode: 'tableParenthesizedNumber'}]);
});

test('does not guess whether 7.000 beside decimal commas is seven thousand', () => {
  const {errors} = parsePointTable('No.0;12,345;7.000');

  expect(errors).toMatchObject([
    {errorCode: 'tableAmbiguousNumber', text: '7.000'},
  ]);
});

test.each([
  [',12.5,7000', 'tableMissingLabel'],
  ['ｎｏ．０,12.5,7000', 'tableDuplicateLabel'],
  [`${'長'.repeat(41)},12.5,7000`, 'tableLabelTooLong'],
  ['No.2,12.5,7,000', 'tableExtraCells'],
])('leaves out the row %j with %s', (row, errorCode) => {
  expect(parsePointTable(TABLE + row)).toMatchObject({
    rows: EXPECTED_ROWS,
    errors: [{errorCode, rowNumber: 4, columnIndex: null}],
  });
});

test.each([
  ['blank text', ' \n\t\n', 'tableEmpty'],
  ['a sentence', 'See you at the site at eight', 'tableNoValues'],
  ['a header alone', HEADER, 'tableNoValues'],
  ['values without labels', '12.345\t7000\n12.400\t7000', 'tableNoValues'],
  ['stations along a row', '測点,No.0,No.1\n幅,7000,7000', 'tableTransposed'],
  [
    'two blocks side by side',
    '測点,幅,測点,幅\nNo.1,500,No.3,520\nNo.2,510,No.4,530',
    'tableSideBySide',
  ],
  [
    'unquoted thousands without a header',
    'No.1,6,500\nNo.2,7,000',
    'tableSplitNumber',
  ],
  ['an unclosed quotation mark', `${HEADER}"${BODY}`, 'tableUnbalancedQuote'],
  ['binary data', 'PK\u0003\u0004\0\0', 'tableNotText'],
  ['too much text', '1'.repeat(MAX_TABLE_LENGTH + 1), 'tableTooLarge'],
  ['too many columns', `No.0${',1'.repeat(101)}`, 'tableTooLarge'],
])('rejects %s', (_, text, errorCode) => {
  expect(parsePointTable(text)).toMatchObject({
    rows: [],
    errors: [{errorCode}],
  });
});
