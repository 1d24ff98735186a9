import {fireEvent, screen} from '@testing-library/react-native';

import {LOGINS} from '../../../../dev/logins.js';
import {signInAs} from '../../../../test/helpers/accountActions.js';
import {
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';

let app;

beforeEach(async () => {
  app = await renderApp({actions: [signInAs('engineer')], route: ['Settings']});
});

const getSettings = () => app.store.getState().settings;

async function deleteAccount(password) {
  await pressButtons('Delete account');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButtons('Delete my account');
}

test('changes the default resolution', async () => {
  await pressButtons('Default resolution');

  await pressControls('radio', 'CALS 3 MP');

  expect(getSettings().defaultResolutionId).toBe('cals-3');
});

test('turns location on', async () => {
  await pressControls('switch', /location/i);

  expect(screen.getByRole('switch', {name: /location/i})).toBeChecked();
});

test('changes the theme', async () => {
  await pressControls('radio', 'Daylight');

  expect(getSettings().theme).toBe('daylight');
});

test('changes the language at once', async () => {
  await pressButtons('Language');

  await pressControls('radio', '日本語');

  expect(screen.getByRole('heading', {name: '設定'})).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  await pressButtons('Sign out');

  await pressButtons('Sign out');

  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
});

test('deletes the account with its password', async () => {
  await deleteAccount(LOGINS.engineer.password);

  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
});

test('refuses to delete the account with a wrong password', async () => {
  await deleteAccount('wrong');

  expect(screen.getByText('The password is wrong.')).toBeOnTheScreen();
});

test('says in About that the tamper check is not certified', async () => {
  await pressButtons('About Sokuten');

  expect(screen.getByText(/not certified by J-COMSIA/)).toBeOnTheScreen();
});
