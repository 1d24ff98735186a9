import {createFixTracker} from './createFixTracker.js';

let tracker;

beforeEach(() => {
  jest.useFakeTimers();
  tracker = createFixTracker();
});

function addFix({ageMs = 0} = {}) {
  const fix = {timestamp: Date.now() - ageMs};
  tracker.addFix(fix);
  return fix;
}

test('accepts a fix that is 30 s old at the shutter', async () => {
  const fix = addFix({ageMs: 30_000});

  expect(await tracker.findFix(Date.now())).toBe(fix);
});

test('resolves to null after 10 s when the last fix is older than 30 s', async () => {
  addFix({ageMs: 30_001});
  const fixPromise = tracker.findFix(Date.now());

  jest.advanceTimersByTime(10_000);

  expect(await fixPromise).toBeNull();
});

test('accepts a fix that arrives within 10 s of the shutter', async () => {
  const fixPromise = tracker.findFix(Date.now());

  jest.advanceTimersByTime(9_999);
  const fix = addFix();

  expect(await fixPromise).toBe(fix);
});

test('keeps searching when an old cached fix arrives after the shutter', async () => {
  const fixPromise = tracker.findFix(Date.now());

  addFix({ageMs: 60_000});
  const fix = addFix();

  expect(await fixPromise).toBe(fix);
});

test('ignores a fix that arrives after the app was suspended past the timeout', async () => {
  const fixPromise = tracker.findFix(Date.now());

  jest.setSystemTime(Date.now() + 60_000);
  addFix();

  expect(await fixPromise).toBeNull();
});
