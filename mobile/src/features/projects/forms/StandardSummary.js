import {evaluatePoint, formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice.js';
import {getItemFields, listStandardErrors} from './itemFormValues.js';

const ZERO_DIFFERENCE_POINT = {designValue: '0', actualValue: '0'};

/** Shows the typed standard, with a warning when a difference of zero would fail it. */
export function StandardSummary({values}) {
  const {t, i18n} = useTranslation('projects');
  if (listStandardErrors(values).length > 0) {
    return null;
  }
  const item = getItemFields(values);
  const standard = formatStandard(item, i18n.language);

  if (standard === null) {
    return <Notice message={t('standard.noneMessage')} />;
  }
  const title = t('standard.summary', {standard});
  if (evaluatePoint(item, ZERO_DIFFERENCE_POINT).judgement === 'fail') {
    return (
      <Notice tone="warning" title={title} message={t('standard.zeroFails')} />
    );
  }
  return <Notice title={title} message={t('standard.summaryMessage')} />;
}
