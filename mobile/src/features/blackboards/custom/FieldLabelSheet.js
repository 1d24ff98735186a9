import {LIMITS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {NameSheet} from '../../../components/NameSheet.js';

export function FieldLabelSheet(props) {
  const {t} = useTranslation('blackboards');
  return (
    <NameSheet
      label={t('custom.fieldLabel')}
      maxLength={LIMITS.labelLength}
      {...props}
    />
  );
}
