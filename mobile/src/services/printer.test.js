import {printAsync, printToFileAsync} from 'expo-print';

import {createPrinter} from './printer.js';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({
    uri: 'file:///cache/Print/1.pdf',
    numberOfPages: 1,
  })),
}));

function printPage(orientation) {
  return createPrinter().printToPdf({html: '<p>No.0</p>', orientation});
}

test.each([
  ['portrait', {width: 595, height: 842}],
  ['landscape', {width: 842, height: 595}],
])('prints %s on A4', async (orientation, size) => {
  await printPage(orientation);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining(size),
  );
});

test('ignores the font scale of the phone', async () => {
  await printPage('portrait');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({textZoom: 100}),
  );
});

test('resolves to the URI of the PDF', async () => {
  expect(await printPage('portrait')).toEqual({
    uri: 'file:///cache/Print/1.pdf',
  });
});

describe('when the web view is destroyed', () => {
  const neverSettle = () => new Promise(() => {});

  beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
  afterEach(() => jest.useRealTimers());

  test('retries a job that fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('ERR_PDF_WRITE'));

    expect(await printPage('portrait')).toHaveProperty('uri');
  });

  test('retries a job that never settles', async () => {
    printToFileAsync.mockImplementationOnce(neverSettle);

    const pdfPromise = printPage('portrait');
    await jest.runAllTimersAsync();

    expect(await pdfPromise).toHaveProperty('uri');
  });

  test('rejects when the retry also times out', async () => {
    printToFileAsync
      .mockImplementationOnce(neverSettle)
      .mockImplementationOnce(neverSettle);

    const errorPromise = printPage('portrait').catch(error => error);
    await jest.runAllTimersAsync();

    expect((await errorPromise).message).toMatch('timed out');
  });
});

describe('the print dialog', () => {
  function openDialogFailingWith(code) {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(code), {code}));
    return createPrinter().openPrintDialog({
      uri: 'file:///form.pdf',
      orientation: 'landscape',
    });
  }

  test('resolves when the user closes it', async () => {
    await expect(
      openDialogFailingWith('ERR_PRINT_INCOMPLETE'),
    ).resolves.toBeUndefined();
  });

  test('rejects when printing fails', async () => {
    await expect(
      openDialogFailingWith('ERR_PRINTING_JOB_FAILED'),
    ).rejects.toThrow();
  });
});
