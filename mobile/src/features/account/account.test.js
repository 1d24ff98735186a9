import {act, fireEvent, screen} from '@testing-library/react-native';

import {LICENSES, LOGINS} from '../../../../dev/logins.js';
import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {
  setLicenseStatus,
  signInAs,
} from '../../../../test/helpers/accountActions.js';
import {
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {advanceTime, renderApp} from '../../../../test/helpers/renderApp.js';
import {selectLicense} from '../../store/license/licenseSelectors.js';

let app;

const getRouteName = () => app.navigationRef.getCurrentRoute().name;
const getLicense = () => selectLicense(app.store.getState());
const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function submitCredentials({email, password}, buttonName) {
  fillField('Email', email);
  fillField('Password', password);
  await pressButtons(buttonName);
}

async function returnToForeground() {
  act(() => app.services.device.setAppState('active'));
  await advanceTime();
}

describe('on a fresh install', () => {
  const newLogin = {email: 'sato@example.com', password: 'long enough'};

  beforeEach(async () => {
    app = await renderApp({settings: {hasSeenWelcome: false}});
  });

  test('"Skip" opens the project list', async () => {
    await pressButtons('Skip');

    expect(getRouteName()).toBe('ProjectList');
  });

  test('"Skip" is stored for the next launch', async () => {
    await pressButtons('Skip');

    expect(app.store.getState().settings.hasSeenWelcome).toBe(true);
  });

  test('registering opens the project list', async () => {
    await submitCredentials(newLogin, 'Create account');

    expect(getRouteName()).toBe('ProjectList');
  });

  test('each invalid field shows its own error', async () => {
    await submitCredentials(
      {email: 'sato@', password: 'short'},
      'Create account',
    );

    expect(
      screen.getByText('Enter an email such as name@example.com.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('a wrong password is explained', async () => {
    await pressControls('tab', 'Sign in');

    await submitCredentials({...LOGINS.engineer, password: 'wrong'}, 'Sign in');

    expect(
      screen.getByText('The email or the password is wrong.'),
    ).toBeOnTheScreen();
  });

  test('registering offline shows the offline error', async () => {
    app.services.api.failure = 'offline';

    await submitCredentials(newLogin, 'Create account');

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  test('a call over 10 s fails with a retry message', async () => {
    app.services.api.delayMs = 11_000;

    await submitCredentials(newLogin, 'Create account');
    await advanceTime(10_000);

    expect(
      screen.getByText('The server took too long to answer. Try again.'),
    ).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('returns to the screen that asked for it', async () => {
    app = await renderApp({route: ['Settings']});
    await pressButtons('Sign in');

    await submitCredentials(LOGINS.engineer, 'Sign in');

    expect(getRouteName()).toBe('Settings');
  });

  test.each([
    ['Link key', 'account'],
    ['Not now', 'phone'],
  ])(
    'offers to link the phone’s key, which "%s" leaves on the %s',
    async (answer, expectedOwner) => {
      app = await renderApp({
        actions: [setLicenseStatus('active')],
        route: ['Welcome', {mode: 'signIn'}],
      });
      await submitCredentials(LOGINS.unlicensed, 'Sign in');

      await pressButtons(answer);

      expect(getLicense().owner).toBe(expectedOwner);
    },
  );

  test('gives the crash reporter the user’s id', async () => {
    app = await renderApp({actions: [signInAs('engineer')]});

    expect(app.services.crashReporter.userId).toBe(
      app.store.getState().account.user.id,
    );
  });
});

test('a 401 tells the user that they were signed out', async () => {
  app = await renderApp({actions: [signInAs('engineer')]});
  app.services.api.failure = 'unauthorized';

  await returnToForeground();

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});

describe('the license', () => {
  test('is rechecked at launch', async () => {
    const services = createFakeServices();
    services.api.updateLicense(LICENSES.active.key, {isRevoked: true});

    app = await renderApp({services, actions: [setLicenseStatus('active')]});

    expect(getLicense().status).toBe('invalid');
  });

  test('is rechecked on return to the foreground', async () => {
    app = await renderApp({actions: [setLicenseStatus('expired')]});
    app.services.api.updateLicense(LICENSES.expired.key, {
      expiresAt: LICENSES.active.expiresAt,
    });

    await returnToForeground();

    expect(getLicense().status).toBe('active');
  });

  test('locks on day 31 although the app never left the foreground', async () => {
    app = await renderApp({actions: [setLicenseStatus('active')]});
    jest.setSystemTime(getLicense().lockTime);

    await advanceTime(60 * 60 * 1000);

    expect(getLicense().status).toBe('overdue');
  });

  test('shows the end of its offline period after a key is entered', async () => {
    app = await renderApp({route: ['Settings']});
    jest.setSystemTime(new Date('2027-01-08T08:30:00+09:00'));
    await pressButtons('License key: None');

    fillField('License key', 'test active');
    await pressButtons('Activate');

    expect(
      screen.getByText('Works offline until 7 Feb 2027'),
    ).toBeOnTheScreen();
  });

  test('explains a mistyped key', async () => {
    app = await renderApp({route: ['License']});

    fillField('License key', 'TEST-ACTIVF');
    await pressButtons('Activate');

    expect(screen.getByText(/This key is not valid/)).toBeOnTheScreen();
  });

  test('is unlocked by "Check now" when it is overdue', async () => {
    const services = createFakeServices();
    services.api.failure = 'offline';
    app = await renderApp({
      services,
      actions: [setLicenseStatus('overdue')],
      route: ['License'],
    });
    services.api.failure = null;

    await pressButtons('Check now');

    expect(getLicense().status).toBe('active');
  });

  test('can be replaced by another key', async () => {
    app = await renderApp({
      actions: [setLicenseStatus('active')],
      route: ['License'],
    });
    await pressButtons('Enter another key');

    fillField('New license key', LICENSES.otherCompany.key);
    await pressButtons('Activate');

    expect(getLicense().key).toBe('TESTOTHER');
  });

  test('can be removed from the phone', async () => {
    app = await renderApp({
      actions: [setLicenseStatus('active')],
      route: ['License'],
    });

    await pressButtons('Remove');
    await pressButtons('Remove');

    expect(getLicense().status).toBe('none');
  });
});
