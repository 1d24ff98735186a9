import {useTranslation} from 'react-i18next';

import {Button} from './Button.js';
import {ButtonRow} from './ButtonRow.js';
import {Dialog} from './Dialog.js';
import {Notice} from './Notice.js';

function getConfirmVariant({isDestructive, isCancelPrimary}) {
  if (isDestructive) {
    return 'danger';
  }
  return isCancelPrimary ? 'secondary' : 'primary';
}

/** The dialog of `useDialogs().confirm`. Dismissing it answers false. */
export function ConfirmationDialog({
  title,
  message,
  notice,
  confirmTitle,
  cancelTitle,
  isDestructive,
  isCancelPrimary,
  onAnswer,
}) {
  const {t} = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button
        variant={isCancelPrimary ? 'primary' : 'secondary'}
        title={cancelTitle ?? t('cancel')}
        onPress={() => onAnswer(false)}
      />
      <Button
        variant={getConfirmVariant({isDestructive, isCancelPrimary})}
        title={confirmTitle}
        onPress={() => onAnswer(true)}
      />
    </ButtonRow>
  );
  return (
    <Dialog
      title={title}
      message={message}
      footer={buttons}
      onClose={() => onAnswer(false)}>
      {notice && <Notice {...notice} />}
    </Dialog>
  );
}
