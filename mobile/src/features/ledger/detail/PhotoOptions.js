import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {SwitchRow} from '../../../components/SwitchRow.js';
import {useTask} from '../../../hooks/useTask.js';
import {selectIsLicenseActive} from '../../../store/license/licenseSelectors.js';
import {photosUpdated} from '../../../store/projects/itemsSlice.js';

export function PhotoOptions({photo, onReimport}) {
  const {t} = useTranslation('ledger');
  const dispatch = useDispatch();
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const task = useTask();

  function setRepresentative(isRepresentative) {
    const update = {
      itemId: photo.itemId,
      id: photo.id,
      changes: {isRepresentative},
    };
    return task.run(() => dispatch(photosUpdated([update])));
  }

  return (
    <ListCard>
      {isLicenseActive && (
        <SwitchRow
          icon="star-outline"
          title={t('representative.title')}
          subtitle={t('representative.hint')}
          isOn={photo.isRepresentative ?? false}
          onChange={setRepresentative}
        />
      )}
      <ListRow
        hasChevron
        icon="download-outline"
        title={t('reimport.title')}
        subtitle={t('reimport.photoHint')}
        onPress={onReimport}
      />
    </ListCard>
  );
}
