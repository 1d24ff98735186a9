import {applyKey, createDraft, getDraftValue} from '@sokuten/core';
import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {DraftError} from './DraftError.js';
import {DraftValue} from './DraftValue.js';
import {Keypad} from './Keypad.js';
import {Sheet} from './Sheet.js';

/**
 * Edits one decimal string in a sheet, open while mounted. However the sheet is
 * closed, `onDone` receives the typed value, or null.
 */
export function KeypadSheet({title, unit, value, onDone}) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [draft, pressKey] = useReducer(applyKey, value, createDraft);
  const finishEditing = () => onDone(getDraftValue(draft));

  return (
    <Sheet title={title} onClose={finishEditing}>
      <DraftError draft={draft} />
      <DraftValue draft={draft} unit={unit} maxWidth={width / 2} />
      <Keypad
        primaryAction={{
          title: t('done'),
          icon: 'checkmark',
          onPress: finishEditing,
        }}
        onKey={pressKey}
      />
    </Sheet>
  );
}
