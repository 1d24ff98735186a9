import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {showToast} from '../components/ToastHost.js';
import {
  selectSettings,
  settingsChanged,
} from '../store/settings/settingsSlice.js';
import {useServices} from './useServices.js';
import {useTask} from './useTask.js';

/**
 * Returns `{isOn, onChange}` for the location setting. The switch is on while
 * the permission prompt shows, and reverts with a message after a refusal.
 * With `hasUnavailableNotice` the caller itself says when location services are off.
 */
export function useLocationSwitch({hasUnavailableNotice = false} = {}) {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const {device, location} = useServices();
  const isEnabled = useSelector(
    state => selectSettings(state).isLocationEnabled,
  );
  const permissionTask = useTask();

  async function enableLocation() {
    const isGranted = await location.requestPermission();
    dispatch(settingsChanged({isLocationEnabled: isGranted}));
    if (!isGranted) {
      showToast({
        tone: 'warning',
        title: t('location.denied.title'),
        message: t('location.denied.message'),
        action: {
          title: t('openSettings'),
          onPress: () => device.openSettings(),
        },
      });
    } else if (!hasUnavailableNotice && !(await location.isServiceEnabled())) {
      showToast({
        tone: 'warning',
        title: t('location.unavailable.title'),
        message: t('location.unavailable.message'),
      });
    }
  }

  function changeSetting(isOn) {
    if (isOn) {
      permissionTask.run(enableLocation);
    } else {
      dispatch(settingsChanged({isLocationEnabled: false}));
    }
  }

  return {isOn: isEnabled || permissionTask.isRunning, onChange: changeSetting};
}
