import {LICENSES, LOGINS} from '../../../../dev/logins.js';
import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {signInAs} from '../../../../test/helpers/accountActions.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {signOutUser} from '../account/accountThunks.js';
import {flushStore} from '../persistence/flushStore.js';
import {syncSketchPack} from '../sketches/syncSketchPack.js';
import {selectLicense} from './licenseSelectors.js';
import {keyRemoved} from './licenseSlice.js';
import {enterLicenseKey, recheckLicense} from './licenseThunks.js';

const START_TIME = Date.parse('2027-01-08T08:30:00+09:00');
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const ACTIVE_KEY = LICENSES.active.key;

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME, advanceTimers: true});
  ({services, store} = await createTestStore());
});

const getStatus = () => selectLicense(store.getState()).status;
const enterKey = key => store.dispatch(enterLicenseKey(key));
const enterRefusedKey = key => expect(enterKey(key)).rejects.toThrow();

function recheckOnDay(dayCount, failure = null) {
  jest.setSystemTime(START_TIME + dayCount * MS_PER_DAY);
  services.api.failure = failure;
  return store.dispatch(recheckLicense());
}

async function getAccountKey(login) {
  const {user} = await services.api.auth.login(login);
  return user.licenseKey;
}

test.each([
  ['MISTYPED', 'invalid'],
  [LICENSES.expired.key, 'expired'],
])(
  'the refused first key %s sets the status %s',
  async (key, expectedStatus) => {
    await enterRefusedKey(key);

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('a phone whose clock is a year ahead keeps a license that was just checked', async () => {
  const serverResult = await services.api.license.validate({key: ACTIVE_KEY});
  jest
    .spyOn(services.api.license, 'validate')
    .mockResolvedValueOnce(serverResult);
  jest.setSystemTime(START_TIME + 365 * MS_PER_DAY);
  await enterKey(ACTIVE_KEY);

  await recheckOnDay(366, 'offline');

  expect(getStatus()).toBe('active');
});

test('a mistyped key is forgotten once the account has a key', async () => {
  await store.dispatch(signInAs('unlicensed'));
  await enterRefusedKey('MISTYPED');
  await enterKey(ACTIVE_KEY);

  await store.dispatch(signOutUser());

  expect(getStatus()).toBe('none');
});

describe('a key entered while signed out', () => {
  beforeEach(() => enterKey(ACTIVE_KEY));

  test.each([
    [29, 'active'],
    [31, 'overdue'],
  ])('on day %i offline is %s', async (dayCount, expectedStatus) => {
    await recheckOnDay(dayCount, 'offline');

    expect(getStatus()).toBe(expectedStatus);
  });

  test('stays locked when the clock is set back and the app restarts', async () => {
    await recheckOnDay(31, 'offline');
    await store.dispatch(flushStore());
    ({services, store} = await createTestStore({
      services: createFakeServices({keyValueStorage: services.keyValueStorage}),
    }));

    await recheckOnDay(1, 'offline');

    expect(getStatus()).toBe('overdue');
  });

  test('unlocks again at the next successful check', async () => {
    await recheckOnDay(31, 'offline');

    await recheckOnDay(32);

    expect(getStatus()).toBe('active');
  });

  test('recovers online from a clock that was set far ahead', async () => {
    await recheckOnDay(3650, 'offline');

    await recheckOnDay(1);

    expect(getStatus()).toBe('active');
  });

  test.each(['serverError', 'rateLimited'])(
    'is not refused by %s',
    async failure => {
      await recheckOnDay(1, failure);

      expect(getStatus()).toBe('active');
    },
  );

  test('becomes invalid when it is revoked', async () => {
    services.api.updateLicense(ACTIVE_KEY, {isRevoked: true});

    await recheckOnDay(1);

    expect(getStatus()).toBe('invalid');
  });

  test.each(['MISTYPED', LICENSES.expired.key])(
    'is not discarded by the new key %s',
    async key => {
      await enterRefusedKey(key);

      expect(getStatus()).toBe('active');
    },
  );

  test('is not restored by a recheck that ends after its removal', async () => {
    const pendingRecheck = recheckOnDay(1);
    store.dispatch(keyRemoved('phone'));
    await pendingRecheck;

    expect(getStatus()).toBe('none');
  });

  test('is not recorded on an account by signing in and rechecking', async () => {
    await store.dispatch(signInAs('unlicensed'));

    await recheckOnDay(1);

    expect(await getAccountKey(LOGINS.unlicensed)).toBeNull();
  });

  test('stays in force beside an account’s expired key', async () => {
    await store.dispatch(signInAs('expired'));

    expect(getStatus()).toBe('active');
  });

  test('stays on the phone after signing out', async () => {
    await store.dispatch(signInAs('unlicensed'));

    await store.dispatch(signOutUser());

    expect(getStatus()).toBe('active');
  });
});

describe('the account’s key', () => {
  beforeEach(() => store.dispatch(signInAs('engineer')));

  test('comes to the phone on sign-in', () => {
    expect(getStatus()).toBe('active');
  });

  test('is replaced by a key that the user enters', async () => {
    await enterKey(LICENSES.otherCompany.key);

    expect(await getAccountKey(LOGINS.engineer)).toBe('TESTOTHER');
  });

  test('leaves the phone on sign-out', async () => {
    await store.dispatch(signOutUser());

    expect(getStatus()).toBe('none');
  });

  test('stays in force after a 401', async () => {
    services.api.failure = 'unauthorized';

    await store.dispatch(syncSketchPack());

    expect(getStatus()).toBe('active');
  });

  test('does not pass to the next account on the phone', async () => {
    await store.dispatch(signInAs('unlicensed'));

    expect(getStatus()).toBe('none');
  });
});
