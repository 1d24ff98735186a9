import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from './useDialogs.js';

/** Asks before the user leaves a screen with unsaved changes. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmTitle: t('discard.confirm'),
      cancelTitle: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving(isAllowed = true) {
    isLeavingAllowedRef.current = isAllowed;
  };
}
