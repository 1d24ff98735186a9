import {selectUser} from '../../mobile/src/store/account/accountSlice.js';
import {setLicenseStatus, signInAs} from '../../test/helpers/accountActions.js';

/** `?account=engineer` signs in with that login, and `?license=active` gives the phone a key with that status. */
export async function applySampleAccount({parameters, store}) {
  if (parameters.has('license')) {
    store.dispatch(setLicenseStatus(parameters.get('license')));
  }
  if (parameters.has('account') && !selectUser(store.getState())) {
    await store.dispatch(signInAs(parameters.get('account')));
  }
}
