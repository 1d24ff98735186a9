import {useNavigation} from '@react-navigation/native';
import {LIMITS, summarizeMerge} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/ToastHost.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {mergePointRows} from '../../../store/points/pointThunks.js';

/**
 * Previews `merges`, a list of `{item, rows}`. `limitError` names an item that
 * would get too many points. `applyMerges(message)` stores them and goes back.
 */
export function usePointMerge(merges) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {showError} = useErrorHandler();
  const summaries = merges.map(({item, rows}) => ({
    name: item.name,
    ...summarizeMerge(item, rows),
  }));
  const sumCounts = key =>
    summaries.reduce((sum, summary) => sum + summary[key], 0);
  const itemOverLimit = summaries.find(
    summary => summary.pointCount > LIMITS.pointsPerItem,
  );

  function applyMerges(successMessage) {
    try {
      dispatch(mergePointRows(merges));
      showToast({tone: 'success', title: successMessage});
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return {
    addedCount: sumCounts('addedCount'),
    changedCount: sumCounts('changedCount'),
    /** The `previousValues` of each of `merges`. */
    previousValueMaps: summaries.map(summary => summary.previousValues),
    limitError: itemOverLimit
      ? t('errors.pointLimitExceeded', {
          name: itemOverLimit.name,
          limit: LIMITS.pointsPerItem,
        })
      : null,
    applyMerges,
  };
}
