import {LICENSES, LOGINS} from '../../dev/logins.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';

const getField = (page, name) => page.getByRole('textbox', {name, exact: true});

defineScreenshots('welcome', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({license: 'active'});
  await saveScreenshot('welcome');

  await getField(page, t('account:email')).fill('sato@');
  await tapButton(page, t('account:welcome.submit.register'));
  await saveScreenshot('welcome-inline-errors');

  await page.getByRole('tab', {name: t('account:welcome.tabs.signIn')}).tap();
  await getField(page, t('account:email')).fill(LOGINS.unlicensed.email);
  await getField(page, t('account:password')).fill('wrong password');
  await tapButton(page, t('account:welcome.submit.signIn'));
  await page.getByText(t('account:errors.credentialsInvalid')).waitFor();
  await saveScreenshot('welcome-refused');

  await getField(page, t('account:password')).fill(LOGINS.unlicensed.password);
  await tapButton(page, t('account:welcome.submit.signIn'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('welcome-link-key');

  await tapButton(page, t('account:license.link.cancel'));
  await navigateTo(page, 'License');
  await saveScreenshot('license-unlinked');
});

defineScreenshots('settings', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    account: 'engineer',
    route: ['Project', {projectId: 'road', screen: 'ProjectSettings'}],
  });
  await page
    .getByText(t('settings:account.sketchCount', {sketchCount: 436}))
    .waitFor();
  await saveScreenshot('settings');

  await tapButton(page, t('settings:language'));
  await saveScreenshot('settings-language');
  await tapButton(page, t('close'));

  await tapButton(page, t('settings:about.title'));
  await saveScreenshot('settings-about');
  await tapButton(page, t('back'));

  await tapButton(page, t('settings:deleteAccount.title'));
  await saveScreenshot('settings-delete-account');
  await tapButton(page, t('back'));

  await tapButton(page, t('settings:signOut.action'));
  await saveScreenshot('settings-sign-out');
  await tapButton(page, t('settings:signOut.action'));
  await saveScreenshot('settings-signed-out');

  await navigateTo(page, 'License');
  await saveScreenshot('license-none');
  await getField(page, t('account:license.key')).fill(LICENSES.expired.key);
  await tapButton(page, t('account:license.activate'));
  await page.getByText(t('account:errors.licenseKeyExpired')).waitFor();
  await saveScreenshot('license-expired');
});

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
    await getField(page, t('account:license.newKey')).fill(LICENSES.active.key);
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
