import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {showToast} from '../../components/ToastHost.js';
import {useAppStateChange} from '../../hooks/useAppStateChange.js';
import {useServices} from '../../hooks/useServices.js';
import {
  selectExpiredEmail,
  selectUser,
} from '../../store/account/accountSlice.js';
import {clockObserved} from '../../store/license/licenseSlice.js';
import {recheckLicense} from '../../store/license/licenseThunks.js';
import {syncSketchPack} from '../../store/sketches/syncSketchPack.js';

const CLOCK_INTERVAL_MS = 60 * 60 * 1000;

function useSessionExpiryToast() {
  const {t} = useTranslation('account');
  const expiredEmail = useSelector(selectExpiredEmail);
  const announcedEmailRef = useRef(expiredEmail);

  useEffect(() => {
    if (expiredEmail && expiredEmail !== announcedEmailRef.current) {
      showToast({
        tone: 'warning',
        title: t('sessionExpired.title'),
        message: t('sessionExpired.message'),
      });
    }
    announcedEmailRef.current = expiredEmail;
  }, [expiredEmail, t]);
}

/** Keeps the license, the sketch pack and the crash reporter's user id current while the app runs. */
export function useAccountLifecycle() {
  const dispatch = useDispatch();
  const {crashReporter} = useServices();
  const userId = useSelector(state => selectUser(state)?.id ?? null);
  useSessionExpiryToast();

  useEffect(() => {
    dispatch(recheckLicense());
    const timer = setInterval(
      () => dispatch(clockObserved()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);

  useEffect(() => {
    crashReporter.setUserId(userId);
    dispatch(syncSketchPack());
  }, [crashReporter, dispatch, userId]);

  useAppStateChange(appState => {
    if (appState === 'active') {
      dispatch(recheckLicense());
      dispatch(syncSketchPack());
    }
  });
}
