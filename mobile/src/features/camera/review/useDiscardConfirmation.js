import {useTranslation} from 'react-i18next';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {getSubjectName} from './getSubjectName.js';

/** Returns a function that asks whether to discard `draft`, and then calls `onDiscard`. */
export function useDiscardConfirmation(draft, onDiscard) {
  const {t} = useTranslation('camera', {keyPrefix: 'review'});
  const {confirm} = useDialogs();

  return async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discardTitle', {subject: getSubjectName(draft.snapshot)}),
      message: t('discardMessage'),
      confirmTitle: t('discard'),
      cancelTitle: t('keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  };
}
