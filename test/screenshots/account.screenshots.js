import {LICENSES, LOGINS} from '../../dev/logins.js';
import {sessionExpired} from '../../mobile/src/store/account/accountSlice.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {fillField, tapTab, waitForText} from './screenActions.js';

defineScreenshots('welcome', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({license: 'active'});
  await saveScreenshot('welcome');

  await fillField(page, t('account:email'), 'sato@');
  await tapButton(page, t('account:welcome.submit.register'));
  await saveScreenshot('welcome-inline-errors');

  await tapTab(page, t('account:welcome.tabs.signIn'));
  await fillField(page, t('account:email'), LOGINS.unlicensed.email);
  await fillField(page, t('account:password'), 'wrong password');
  await tapButton(page, t('account:welcome.submit.signIn'));
  await waitForText(page, t('account:errors.credentialsInvalid'));
  await saveScreenshot('welcome-refused');

  await fillField(page, t('account:password'), LOGINS.unlicensed.password);
  await tapButton(page, t('account:welcome.submit.signIn'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('welcome-link-key');

  await tapButton(page, t('account:license.link.cancel'));
  await navigateTo(page, 'License');
  await saveScreenshot('license-unlinked');
});

defineScreenshots(
  'welcome offline',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({offline: ''});
    await fillField(page, t('account:email'), LOGINS.unlicensed.email);
    await fillField(page, t('account:password'), LOGINS.unlicensed.password);
    await tapButton(page, t('account:welcome.submit.register'));
    await waitForText(page, t('account:errors.offline'));
    await saveScreenshot('welcome-offline');
  },
);

defineScreenshots('settings', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    account: 'engineer',
    route: ['Project', {projectId: 'road', screen: 'ProjectSettings'}],
  });
  await waitForText(
    page,
    t('settings:account.sketchCount', {sketchCount: 436}),
  );
  await saveScreenshot('settings');

  await tapButton(page, t('settings:language'));
  await saveScreenshot('settings-language');
  await tapButton(page, t('close'));

  await tapButton(page, t('settings:about.title'));
  await saveScreenshot('settings-about');
  await tapButton(page, t('back'));

  await tapButton(page, t('settings:deleteAccount.title'));
  await saveScreenshot('settings-delete-account');
  await fillField(page, t('account:password'), 'wrong password');
  await tapButton(page, t('settings:deleteAccount.confirm'));
  await waitForText(page, t('account:errors.passwordIncorrect'));
  await saveScreenshot('settings-delete-account-error');
  await tapButton(page, t('back'));

  await navigateTo(page, 'License');
  await saveScreenshot('license-active');
  await tapButton(page, t('back'));

  await tapButton(page, t('settings:signOut.action'));
  await saveScreenshot('settings-sign-out');
  await tapButton(page, t('settings:signOut.action'));
  await saveScreenshot('settings-signed-out');

  await navigateTo(page, 'License');
  await saveScreenshot('license-none');
  await fillField(page, t('account:license.key'), LICENSES.expired.key);
  await tapButton(page, t('account:license.activate'));
  await waitForText(page, t('account:errors.licenseKeyExpired'));
  await saveScreenshot('license-expired');
});

defineScreenshots(
  'expired session',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({sample: '', account: 'engineer', route: ['Settings']});
    await dispatchAction(page, sessionExpired());
    await waitForText(page, t('account:sessionExpired.title'));
    await saveScreenshot('settings-session-expired');
    await navigateTo(page, 'Welcome');
    await page
      .getByText(t('account:sessionExpired.title'))
      .waitFor({state: 'hidden'});
    await saveScreenshot('welcome-session-expired');
  },
);

defineScreenshots(
  'license offline',
  async ({page, t, openApp, saveScreenshot}) => {
    await openApp({
      skipWelcome: '',
      offline: '',
      license: 'overdue',
      route: ['Settings'],
    });
    await saveScreenshot('settings-license-overdue');

    await navigateTo(page, 'License');
    await saveScreenshot('license-overdue');
    await tapButton(page, t('account:license.replaceKey'));
    await fillField(page, t('account:license.newKey'), LICENSES.active.key);
    await tapButton(page, t('account:license.activate'));
    await saveScreenshot('license-offline');

    // A key that is not a string makes the screen throw while it renders.
    await dispatchAction(page, {
      type: 'license/phoneKeyEntered',
      payload: {key: 1, status: 'invalid'},
      meta: {},
    });
    await saveScreenshot('error-boundary');
  },
);
