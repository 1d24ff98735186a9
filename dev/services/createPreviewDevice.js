import {createFakeDevice} from '../../test/fakes/createFakeDevice.js';

/** A hidden tab is the background, Escape is Android's back button, and `?language=ja` sets the phone's language. */
export function createPreviewDevice({parameters}) {
  const device = createFakeDevice({
    languageCode:
      parameters.get('language') ??
      new Intl.Locale(navigator.language).language,
  });
  document.addEventListener('visibilitychange', () =>
    device.setAppState(document.hidden ? 'background' : 'active'),
  );
  document.addEventListener(
    'keyup',
    event => event.key === 'Escape' && device.pressBackButton(),
  );
  return device;
}
