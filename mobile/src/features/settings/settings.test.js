import {fireEvent, screen} from '@testing-library/react-native';

import {LOGINS} from '../../../../dev/logins.js';
import {signInAs} from '../../../../test/helpers/accountActions.js';
import {advanceTime, renderApp} from '../../../../test/helpers/renderApp.js';

let app;

beforeEach(async () => {
  app = await renderApp({actions: [signInAs('engineer')], route: ['Settings']});
});

const getSettings = () => app.store.getState().settings;

async function pressControl(name, role = 'button') {
  await app.user.press(screen.getByRole(role, {name}));
  await advanceTime();
}

async function deleteAccount(password) {
  await pressControl('Delete account');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Delete my account');
}

test('changes the default resolution', async () => {
  await pressControl('Default resolution');

  await pressControl('CALS 3 MP', 'radio');

  expect(getSettings().defaultResolutionId).toBe('cals-3');
});

test('turns location on', async () => {
  await pressControl(/location/i, 'switch');

  expect(screen.getByRole('switch', {name: /location/i})).toBeChecked();
});

test('changes the theme', async () => {
  await pressControl('Daylight', 'radio');

  expect(getSettings().theme).toBe('daylight');
});

test('changes the language at once', async () => {
  await pressControl('Language');

  await pressControl('日本語', 'radio');

  expect(screen.getByRole('heading', {name: '設定'})).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  await pressControl('Sign out');

  await pressControl('Sign out');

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
  await pressControl('About Sokuten');

  expect(screen.getByText(/not certified by J-COMSIA/)).toBeOnTheScreen();
});
