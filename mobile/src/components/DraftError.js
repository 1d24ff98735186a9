import {useTranslation} from 'react-i18next';

import {Field} from './Field.js';

/** Says why the keypad refused a key. Render it above the readout, so that the keys do not move. */
export function DraftError({draft}) {
  const {t} = useTranslation('measurements');
  return draft.errorCode && <Field error={t(`errors.${draft.errorCode}`)} />;
}
