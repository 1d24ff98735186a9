import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from './useDialogs.js';
import {useErrorHandler} from './useErrorHandler.js';
import {selectUser} from '../store/account/accountSlice.js';
import {
  selectCanLinkKey,
  selectLicense,
} from '../store/license/licenseSelectors.js';
import {enterLicenseKey} from '../store/license/licenseThunks.js';

/** Returns a function that asks whether to record the phone's key on the account, if the account lacks it. */
export function useKeyLinkPrompt() {
  const {t} = useTranslation('account', {keyPrefix: 'license.link'});
  const store = useStore();
  const {confirm} = useDialogs();
  const {showError} = useErrorHandler();

  return async function promptKeyLink() {
    const state = store.getState();
    if (!selectCanLinkKey(state)) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('title'),
      message: t('message', {email: selectUser(state).email}),
      confirmTitle: t('confirm'),
      cancelTitle: t('cancel'),
    });
    if (isConfirmed) {
      await store
        .dispatch(enterLicenseKey(selectLicense(state).key))
        .catch(showError);
    }
  };
}
