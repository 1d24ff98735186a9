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

const NO_BREAK_SPACE = '\u00A0';

function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/**
 * Questions the `field` of a point for which `isOutlier` holds: `confirmKeep` before
 * the value is stored, and `confirmDiscard` after. Dismissing resolves to false.
 */
export function useOutlierConfirmation() {
  const {t, i18n} = useTranslation('measurements');
  const {confirm} = useDialogs();
  const {haptics} = useServices();

  function confirmOutlier({item, point, field}, buttonOptions) {
    const {difference} = evaluatePoint(item, point);
    const differenceText = appendUnit(
      formatDifference(item, difference),
      getDifferenceUnit(item),
    );
    haptics.playWarning();
    return confirm({
      title: t('outlier.title', {
        value: appendUnit(formatValue(point[field]), item.unit),
      }),
      message: t('outlier.message', {
        label: point.label,
        difference: preventLineBreaks(differenceText),
        standard: preventLineBreaks(formatStandard(item, i18n.language)),
      }),
      ...buttonOptions,
    });
  }

  const getKeepTitle = value => t('outlier.keep', {value: formatValue(value)});

  function confirmKeep(item, point, field) {
    return confirmOutlier(
      {item, point, field},
      {
        confirmTitle: getKeepTitle(point[field]),
        cancelTitle: t('outlier.retype'),
        isCancelPrimary: true,
      },
    );
  }

  function confirmDiscard(item, point, field) {
    return confirmOutlier(
      {item, point, field},
      {
        confirmTitle: t('discard.confirm'),
        cancelTitle: getKeepTitle(point[field]),
        isDestructive: true,
      },
    );
  }

  return {confirmKeep, confirmDiscard};
}
