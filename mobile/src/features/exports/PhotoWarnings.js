import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice.js';

/** The props are the result of `countPhotoProblems`. */
export function PhotoWarnings({alteredCount, missingCount}) {
  const {t} = useTranslation('exports');
  return (
    <>
      {alteredCount > 0 && (
        <Notice
          tone="warning"
          title={t('contents.altered', {count: alteredCount})}
          message={t('contents.alteredMessage')}
        />
      )}
      {missingCount > 0 && (
        <Notice
          tone="warning"
          title={t('contents.missing', {count: missingCount})}
          message={t('contents.missingMessage')}
        />
      )}
    </>
  );
}
