import {createFakeLocation} from '../../test/fakes/createFakeLocation.js';

const FIX_INTERVAL_MS = 1000;

/**
 * Reports a fix each second. `?location=` is `denied`, `disabled` (off in the
 * system), `none` (no fix) or coordinates such as `-33.44889,-70.66927`.
 */
export function createPreviewLocation({parameters}) {
  const locationParameter = parameters.get('location') ?? '';
  const location = createFakeLocation();
  location.isPermissionGranted = locationParameter !== 'denied';
  location.isEnabledInSystem = locationParameter !== 'disabled';

  if (locationParameter !== 'none') {
    const [latitude, longitude] = locationParameter.split(',').map(Number);
    const coordinates = longitude === undefined ? {} : {latitude, longitude};
    setInterval(() => location.emitFix(coordinates), FIX_INTERVAL_MS);
  }
  return location;
}
