import {encodeUtf8} from '@sokuten/core';

import {SAMPLE_SKETCHES} from '../../features/sketches/packSummary.js';
import {createApiClient} from './createApiClient.js';

const baseUrl = 'https://sokuten.example';
const UPLOAD_REPLY = {status: 201, text: '{"id": "1", "status": "done"}'};

beforeEach(() => jest.useFakeTimers());

const waitForever = () => new Promise(() => {});
const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Advances time by `durationMs` and resolves to 'pending', 'resolved' or the error's code. */
async function getOutcomeAfter(durationMs, promise) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    error => (outcome = error.code),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

describe('a JSON call', () => {
  const validateKey = fetch =>
    createApiClient({baseUrl, fetch}).license.validate({key: 'KEY'});

  test.each([
    [9_999, 'pending'],
    [10_000, 'requestTimeout'],
  ])('without a reply for %i ms is %s', async (durationMs, expectedOutcome) => {
    expect(await getOutcomeAfter(durationMs, validateKey(waitForever))).toBe(
      expectedOutcome,
    );
  });

  test('times out when the headers arrive but the body does not', async () => {
    const fetch = async () => ({status: 200, text: waitForever});

    expect(await getOutcomeAfter(10_000, validateKey(fetch))).toBe(
      'requestTimeout',
    );
  });

  test('is aborted when it times out', async () => {
    const fetch = jest.fn(waitForever);

    await getOutcomeAfter(10_000, validateKey(fetch));

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('reports an unreachable server as offline', async () => {
    const fetch = () => Promise.reject(new TypeError('Network request failed'));

    await expect(validateKey(fetch)).rejects.toMatchObject({code: 'offline'});
  });

  test.each([200, 502])(
    'reports an HTML page with status %i as serverError',
    async status => {
      const fetch = async () => ({
        status,
        text: async () => '<html>Hotel Wi-Fi</html>',
      });

      await expect(validateKey(fetch)).rejects.toMatchObject({
        code: 'serverError',
        status,
      });
    },
  );
});

describe('the pack download', () => {
  const pack = {version: 1, sketches: SAMPLE_SKETCHES};
  const bytes = encodeUtf8(JSON.stringify(pack));
  // One byte into the first Japanese character.
  const splitIndex = bytes.findIndex(byte => byte > 0x7f) + 1;
  const chunks = [bytes.slice(0, splitIndex), bytes.slice(splitIndex)];

  function downloadChunks(sentChunks, chunkDelayMs) {
    const iterator = sentChunks.values();
    const reader = {
      read: () => waitForDuration(chunkDelayMs).then(() => iterator.next()),
    };
    const fetch = async () => ({
      ok: true,
      status: 200,
      headers: new Map(),
      body: {getReader: () => reader},
    });
    return createApiClient({baseUrl, fetch}).sketches.downloadPack({
      token: 'token',
    });
  }

  test('may take over 10 s while it makes progress', async () => {
    expect(await getOutcomeAfter(30_000, downloadChunks(chunks, 9_000))).toBe(
      'resolved',
    );
  });

  test('decodes a character that is split between chunks', async () => {
    const download = downloadChunks(chunks, 0);
    await jest.runAllTimersAsync();

    expect((await download).pack).toEqual(pack);
  });

  test('rejects a truncated pack', async () => {
    expect(await getOutcomeAfter(10, downloadChunks([chunks[0]], 0))).toBe(
      'serverError',
    );
  });
});

describe('an upload', () => {
  /** Reports each of `sentByteCounts`, out of 3 bytes, 9 s after the last, and then awaits `getReply()`. */
  function uploadSlowly({sentByteCounts, getReply, signal}) {
    async function uploadFile({onProgress}) {
      for (const sentByteCount of sentByteCounts) {
        await waitForDuration(9_000);
        onProgress({sentByteCount, totalByteCount: 3});
      }
      return getReply();
    }
    return createApiClient({baseUrl, uploadFile}).exports.upload({
      token: 'token',
      uri: 'file:///1.zip',
      signal,
    });
  }

  test('may take over 10 s while it makes progress', async () => {
    const upload = uploadSlowly({
      sentByteCounts: [1, 2, 3],
      getReply: () => UPLOAD_REPLY,
    });

    expect(await getOutcomeAfter(27_000, upload)).toBe('resolved');
  });

  test('fails after 10 s without progress', async () => {
    const upload = uploadSlowly({sentByteCounts: [1], getReply: waitForever});

    expect(await getOutcomeAfter(19_000, upload)).toBe('requestTimeout');
  });

  test.each([
    [59_000, 'pending'],
    [60_000, 'requestTimeout'],
  ])(
    'without a reply for %i ms after the last byte is %s',
    async (durationMs, expectedOutcome) => {
      const upload = uploadSlowly({sentByteCounts: [3], getReply: waitForever});

      expect(await getOutcomeAfter(9_000 + durationMs, upload)).toBe(
        expectedOutcome,
      );
    },
  );

  test('is canceled by its signal', async () => {
    const controller = new AbortController();
    const upload = uploadSlowly({
      sentByteCounts: [],
      getReply: waitForever,
      signal: controller.signal,
    });

    controller.abort();

    await expect(upload).rejects.toMatchObject({code: 'canceled'});
  });
});
