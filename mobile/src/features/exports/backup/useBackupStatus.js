import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../../hooks/useFormatters.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';

/** Describes the project's last backup as the props of a Notice. */
export function useBackupStatus(projectId) {
  const {t} = useTranslation('exports');
  const {formatDateTime} = useFormatters();
  const lastBackedUpAt = useSelector(
    state => selectProject(state, projectId).lastBackedUpAt,
  );
  const updatedAt = useSelector(
    state => selectProjectProgress(state, projectId).updatedAt,
  );

  if (lastBackedUpAt === null) {
    return {
      tone: 'warning',
      title: t('backup.never'),
      message: t('backup.neverMessage'),
    };
  }
  const title = t('backup.last', {date: formatDateTime(lastBackedUpAt)});
  if (new Date(updatedAt) > new Date(lastBackedUpAt)) {
    return {tone: 'warning', title, message: t('backup.outdatedMessage')};
  }
  return {tone: 'success', title, message: t('backup.currentMessage')};
}
