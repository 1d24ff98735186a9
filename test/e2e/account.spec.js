import {LICENSES, LOGINS} from '../../dev/logins.js';
import {listKeyNames} from '../helpers/keypad.js';
import {
  expect,
  getStoreState,
  openApp,
  tapButton,
  test,
} from '../helpers/preview.js';

/** Simulates airplane mode. The preview's own files stay reachable, as an installed app's do. */
function blockApiRequests(page) {
  return page
    .context()
    .route(`${process.env.PREVIEW_API_URL}/**`, route =>
      route.abort('internetdisconnected'),
    );
}

async function enterLicenseKey(page, key) {
  await tapButton(page, 'License key: None');
  await page.getByRole('textbox', {name: 'License key'}).fill(key);
  await tapButton(page, 'Activate');
}

test('acceptance check 12: values and photos work in airplane mode', async ({
  page,
}) => {
  await blockApiRequests(page);
  await openApp(page, {sample: '', route: ['Sheet', {itemId: 'ditch-height'}]});

  for (const name of [
    ...listKeyNames('596'),
    'Photograph point',
    'Take photo',
    'Save',
  ]) {
    await tapButton(page, name);
  }

  await expect(page.getByText(/^Photo of .* saved$/)).toBeVisible();
  const {points, photos} = (await getStoreState(page)).items['ditch-height'];
  expect(points[0].actualValue).toBe('596');
  expect(photos).toMatchObject([{pointId: points[0].id}]);
});

test('acceptance check 12: license entry shows the offline error in airplane mode', async ({
  page,
}) => {
  await blockApiRequests(page);
  await openApp(page, {skipWelcome: '', route: ['Settings']});

  await enterLicenseKey(page, LICENSES.active.key);

  await expect(page.getByText('You are offline')).toBeVisible();
});

test('a key in lower case unlocks a signed-out phone', async ({page}) => {
  await openApp(page, {skipWelcome: '', route: ['Settings']});

  await enterLicenseKey(page, 'test active');

  await expect(
    page.getByRole('button', {name: 'License key: Active'}),
  ).toBeVisible();
});

test('the account’s key and sketches persist across an offline restart', async ({
  page,
}) => {
  const sketchCountText = page.getByText('436 sketches on this phone');
  await openApp(page);
  await page.getByRole('tab', {name: 'Sign in'}).tap();
  await page.getByRole('textbox', {name: 'Email'}).fill(LOGINS.engineer.email);
  await page
    .getByRole('textbox', {name: 'Password'})
    .fill(LOGINS.engineer.password);
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Settings');
  await sketchCountText.waitFor();

  await blockApiRequests(page);
  await openApp(page, {route: ['Settings']});

  await expect(sketchCountText).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'License key: Active'}),
  ).toBeVisible();
});
