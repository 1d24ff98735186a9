import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectProjectProgress} from '../store/projects/progressSelectors.js';
import {useFormatters} from './useFormatters.js';

/** Describes the last backup of `project` as a one-line `summary`, and as `notice`, the props of a Notice. */
export function useBackupStatus({id: projectId, lastBackedUpAt}) {
  const {t} = useTranslation('exports', {keyPrefix: 'backup'});
  const {formatDateTime} = useFormatters();
  const updatedAt = useSelector(
    state => selectProjectProgress(state, projectId).updatedAt,
  );

  if (lastBackedUpAt === null) {
    return {
      summary: t('never'),
      notice: {tone: 'warning', title: t('never'), message: t('neverMessage')},
    };
  }
  const date = formatDateTime(lastBackedUpAt);
  const title = t('last', {date});
  if (Date.parse(updatedAt) > Date.parse(lastBackedUpAt)) {
    return {
      summary: t('outdatedSummary', {date}),
      notice: {tone: 'warning', title, message: t('outdatedMessage')},
    };
  }
  return {
    summary: title,
    notice: {tone: 'success', title, message: t('currentMessage')},
  };
}
