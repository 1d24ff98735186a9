import {loadBlackboardFont} from '../../../../test/helpers/loadBlackboardFont.js';
import {fitQuantity, fitText} from './fitText.js';

const font = loadBlackboardFont();

function buildStyle({width = 200, height = 200, align = 'left'} = {}) {
  return {box: {x: 0, y: 0, width, height}, maxFontSize: 20, align};
}

function listLines(text, options) {
  return fitText(font, text, buildStyle(options)).map(run => run.text);
}

describe('fitText', () => {
  test('keeps maxFontSize for text that fits', () => {
    expect(fitText(font, 'Subbase', buildStyle())).toMatchObject([
      {fontSize: 20},
    ]);
  });

  test.each([
    ['wraps English between words', 'Subbase course', ['Subbase', 'course']],
    [
      'wraps Japanese between characters',
      '道路改良舗装工事',
      ['道路改良舗', '装工事'],
    ],
    [
      'starts no line with a closing mark',
      '道路改良工、舗装',
      ['道路改良', '工、舗装'],
    ],
    [
      'ends no line with an opening bracket',
      '道路改良（夜間）',
      ['道路改良', '（夜間）'],
    ],
    ['keeps a number on one line', '延長は1234.567', ['延長は', '1234.567']],
    ['keeps typed line breaks', 'A\r\nB', ['A', 'B']],
    ['returns no line for white space', ' \n ', []],
  ])('%s', (_, text, expectedLines) => {
    expect(listLines(text, {width: 100})).toEqual(expectedLines);
  });

  test('shrinks a word that is wider than the box', () => {
    const [run] = fitText(font, 'No.120+15.500', buildStyle({width: 60}));

    expect(run.text).toBe('No.120+15.500');
    expect(run.width).toBeLessThanOrEqual(60);
  });

  test('keeps every character of long text in a small box', () => {
    const text = '舗装修繕'.repeat(30);

    expect(listLines(text, {width: 16, height: 16}).join('')).toBe(text);
  });

  test.each([
    ['left', 0],
    ['center', 80],
    ['right', 160],
  ])('aligns %s', (align, expectedX) => {
    const [run] = fitText(font, '測点', buildStyle({align}));

    expect(run.x).toBe(expectedX);
  });
});

describe('fitQuantity', () => {
  const quantity = {text: '−123456.7891', unitText: ' mm'};

  test('shrinks a long number without cutting it', () => {
    const [numberRun, unitRun] = fitQuantity(
      font,
      quantity,
      buildStyle({width: 60}),
    );

    expect(numberRun.text).toBe('−123456.7891');
    expect(unitRun.x + unitRun.width).toBeCloseTo(60);
  });

  test('sets the unit smaller than the number', () => {
    const [numberRun, unitRun] = fitQuantity(font, quantity, buildStyle());

    expect(unitRun.fontSize).toBeLessThan(numberRun.fontSize);
  });
});
