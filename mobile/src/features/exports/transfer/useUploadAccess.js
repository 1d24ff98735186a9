import {useNavigation} from '@react-navigation/native';
import {encodeUtf8} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {useKeyLinkPrompt} from '../../../hooks/useKeyLinkPrompt.js';
import {useServices} from '../../../hooks/useServices.js';
import {selectUser} from '../../../store/account/accountSlice.js';
import {
  selectCanLinkKey,
  selectIsLicenseActive,
  selectLicense,
} from '../../../store/license/licenseSelectors.js';
import {
  selectSettings,
  settingsChanged,
} from '../../../store/settings/settingsSlice.js';

function selectNextStep(state) {
  if (!selectIsLicenseActive(state)) {
    return 'enterKey';
  }
  if (!selectUser(state)) {
    return 'signIn';
  }
  return selectCanLinkKey(state) ? 'linkKey' : 'upload';
}

/**
 * `nextStep` is 'enterKey', 'signIn', 'linkKey' or 'upload'. `requestUploadAccess()`
 * resolves to whether an upload may start, and otherwise starts that step.
 * Before the first upload under a license key, it says who will see the transfer.
 */
export function useUploadAccess() {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const {crypto} = useServices();
  const promptKeyLink = useKeyLinkPrompt();
  const nextStep = useSelector(selectNextStep);
  const licenseKey = useSelector(state => selectLicense(state).key);
  const acceptedKeyHash = useSelector(
    state => selectSettings(state).uploadNoticeKeyHash,
  );

  async function confirmUploadNotice() {
    // A hash, so that the settings do not retain a key that has been removed.
    const keyHash = await crypto.computeSha256(encodeUtf8(licenseKey));
    if (keyHash === acceptedKeyHash) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t('uploadNotice.title'),
      message: t('uploadNotice.message'),
      confirmTitle: t('uploadNotice.confirm'),
    });
    if (isConfirmed) {
      dispatch(settingsChanged({uploadNoticeKeyHash: keyHash}));
    }
    return isConfirmed;
  }

  async function requestUploadAccess() {
    if (nextStep === 'upload') {
      return confirmUploadNotice();
    }
    if (nextStep === 'enterKey') {
      navigation.navigate('License');
    } else if (nextStep === 'signIn') {
      navigation.navigate('Welcome', {mode: 'signIn'});
    } else {
      await promptKeyLink();
    }
    return false;
  }

  return {nextStep, requestUploadAccess};
}
