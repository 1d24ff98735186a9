import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../components/ToastHost.js';
import {reportUnexpectedError} from '../store/reportUnexpectedError.js';
import {useServices} from './useServices.js';

/**
 * Returns three functions:
 * - `getErrorText(error)` translates `error.code` with `error.details`.
 * - `reportError(error)` sends anything but an expected AppError to the crash reporter.
 * - `showError(error)` reports the error and shows its text as a toast.
 */
export function useErrorHandler() {
  const {t, i18n} = useTranslation();
  const {crashReporter} = useServices();

  return useMemo(() => {
    function getErrorText({code, details}) {
      return t([`errors.${code}`, 'errors.unexpected'], {
        ...details,
        ns: i18n.options.ns,
      });
    }

    function reportError(error) {
      reportUnexpectedError(crashReporter, error);
    }

    function showError(error) {
      reportError(error);
      showToast({tone: 'danger', title: getErrorText(error)});
    }

    return {getErrorText, reportError, showError};
  }, [t, i18n, crashReporter]);
}
