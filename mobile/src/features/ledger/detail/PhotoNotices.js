import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice.js';
import {useRetake} from '../../../hooks/useRetake.js';
import {PHOTO_WARNINGS} from '../photoWarnings.js';

/** The warnings of a ledger entry's photo, each with its corrective action. The viewer shows a missing file. */
export function PhotoNotices({
  entry: {photo, warning, isOutdated, needsRetake},
  onReimport,
}) {
  const {t} = useTranslation('ledger');
  const retakePhoto = useRetake();

  if (photo.originalPhotoId) {
    return (
      <Notice
        tone="warning"
        title={t('notices.editedCopy.title')}
        message={t('notices.editedCopy.message')}
      />
    );
  }
  return (
    <>
      {warning === 'altered' && (
        <Notice
          {...PHOTO_WARNINGS.altered}
          title={t('notices.altered.title')}
          message={t('notices.altered.message')}
          action={{title: t('notices.repair'), onPress: onReimport}}
        />
      )}
      {needsRetake && (
        <Notice
          {...PHOTO_WARNINGS.outdated}
          title={t('notices.outdated.title')}
          message={t('notices.outdated.message')}
          action={{
            title: t('notices.retake'),
            onPress: () => retakePhoto(photo),
          }}
        />
      )}
      {isOutdated && !needsRetake && (
        <Notice
          title={t('notices.outdated.title')}
          message={t('notices.outdated.retakenMessage')}
        />
      )}
    </>
  );
}
