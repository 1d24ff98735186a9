import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../hooks/useFormatters.js';

/** Returns the function that says when a project was last backed up. */
export function useBackupText() {
  const {t} = useTranslation('projects');
  const {formatDateTime} = useFormatters();

  return function getBackupText({lastBackedUpAt}) {
    return lastBackedUpAt === null
      ? t('backup.never')
      : t('backup.last', {date: formatDateTime(lastBackedUpAt)});
  };
}
