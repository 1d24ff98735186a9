import {getPointPhotoStatus} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Notice} from '../../../components/Notice.js';
import {useRetake} from '../../../hooks/useRetake.js';
import {
  getPhotosByPointId,
  selectItems,
} from '../../../store/projects/projectSelectors.js';
import {PHOTO_WARNINGS} from '../photoWarnings.js';

/** Offers Retake until each point of `photo` has a photo of its current values. */
function OutdatedNotice({photo, workTypeId}) {
  const {t} = useTranslation('ledger');
  const retakePhoto = useRetake();
  const items = useSelector(state => selectItems(state, workTypeId));
  const photosByPointId = getPhotosByPointId(items);
  const needsRetake = items
    .flatMap(item => item.points)
    .filter(point => photo.pointIds.includes(point.id))
    .map(point => getPointPhotoStatus(point, photosByPointId.get(point.id)))
    .includes('outdated');

  if (!needsRetake) {
    return (
      <Notice
        title={t('notices.outdated.title')}
        message={t('notices.outdated.retakenMessage')}
      />
    );
  }
  return (
    <Notice
      {...PHOTO_WARNINGS.outdated}
      title={t('notices.outdated.title')}
      message={t('notices.outdated.message')}
      action={{title: t('notices.retake'), onPress: () => retakePhoto(photo)}}
    />
  );
}

/** The warnings of a ledger entry's photo, each with its corrective action. The viewer shows a missing file. */
export function PhotoNotices({
  entry: {item, photo, warning, isOutdated},
  onReimport,
}) {
  const {t} = useTranslation('ledger');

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
      {isOutdated && (
        <OutdatedNotice photo={photo} workTypeId={item.workTypeId} />
      )}
    </>
  );
}
