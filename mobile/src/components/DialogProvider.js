import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DialogContext} from '../hooks/useDialogs.js';
import {Button} from './Button.js';
import {ButtonRow} from './ButtonRow.js';
import {Dialog} from './Dialog.js';
import {ListRow} from './ListRow.js';
import {OverlayHost} from './OverlayHost.js';
import {Sheet} from './Sheet.js';

function ConfirmationDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  onAnswer,
}) {
  const {t} = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={() => onAnswer(false)}>
      <ButtonRow>
        <Button
          variant="secondary"
          title={cancelTitle ?? t('cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          title={confirmTitle}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}

function MenuSheet({title, subtitle, actions, onClose}) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.title}
            icon={action.icon}
            iconColor={action.isDestructive ? 'danger' : 'link'}
            title={action.title}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.subtitle}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Hosts the app's overlays and provides `useDialogs()`. */
export function DialogProvider({children}) {
  const [confirmation, setConfirmation] = useState(null);
  const [menu, setMenu] = useState(null);

  const dialogs = useMemo(
    () => ({
      confirm: options =>
        new Promise(resolve => setConfirmation({options, resolve})),
      showMenu: setMenu,
    }),
    [],
  );

  function answerConfirmation(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <DialogContext value={dialogs}>
      <OverlayHost>
        {children}
        {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
        {confirmation && (
          <ConfirmationDialog
            {...confirmation.options}
            onAnswer={answerConfirmation}
          />
        )}
      </OverlayHost>
    </DialogContext>
  );
}
