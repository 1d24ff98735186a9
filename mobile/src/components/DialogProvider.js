import {useMemo, useRef, useState} from 'react';

import {DialogContext} from '../hooks/useDialogs.js';
import {ConfirmationDialog} from './ConfirmationDialog.js';
import {MenuSheet} from './MenuSheet.js';
import {OverlayHost} from './OverlayHost.js';

/** Hosts the app's overlays and provides `useDialogs()`. */
export function DialogProvider({children}) {
  const [confirmation, setConfirmation] = useState(null);
  const [menu, setMenu] = useState(null);
  const resolveAnswerRef = useRef(null);

  const dialogs = useMemo(
    () => ({
      confirm(options) {
        // A question that is still open counts as dismissed, so that its caller does not wait forever.
        resolveAnswerRef.current?.(false);
        setConfirmation(options);
        return new Promise(resolve => {
          resolveAnswerRef.current = resolve;
        });
      },
      showMenu: setMenu,
    }),
    [],
  );

  function answerConfirmation(isConfirmed) {
    setConfirmation(null);
    resolveAnswerRef.current(isConfirmed);
  }

  return (
    <DialogContext value={dialogs}>
      <OverlayHost>
        {children}
        {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
        {confirmation && (
          <ConfirmationDialog {...confirmation} onAnswer={answerConfirmation} />
        )}
      </OverlayHost>
    </DialogContext>
  );
}
