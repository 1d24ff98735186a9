import {
  appendUnit,
  evaluatePoint,
  formatDifference,
  formatStandard,
  formatValue,
  getDifferenceUnit,
} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {useDialogs} from './useDialogs.js';
import {useServices} from './useServices.js';

/** Returns a function that questions the `field` of a point for which `isOutlier` holds, and resolves to whether to keep it. */
export function useOutlierConfirmation() {
  const {t, i18n} = useTranslation('measurements');
  const {confirm} = useDialogs();
  const {haptics} = useServices();

  return function confirmOutlier(
    item,
    point,
    field,
    {cancelTitle = t('outlier.retype')} = {},
  ) {
    const {difference} = evaluatePoint(item, point);
    const value = formatValue(point[field]);
    haptics.playWarning();
    return confirm({
      title: t('outlier.title', {value: appendUnit(value, item.unit)}),
      message: t('outlier.message', {
        label: point.label,
        difference: appendUnit(
          formatDifference(item, difference),
          getDifferenceUnit(item),
        ),
        standard: formatStandard(item, i18n.language),
      }),
      confirmTitle: t('outlier.keep', {value}),
      cancelTitle,
    });
  };
}
