import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {showToast} from '../../../components/ToastHost.js';
import {useTask} from '../../../hooks/useTask.js';
import {sharePhoto} from '../../../store/photos/sharePhoto.js';

export function PhotoActions({photo, tamperCheck, onReimport}) {
  const {t} = useTranslation('ledger');
  const dispatch = useDispatch();
  const shareTask = useTask();

  async function recheckPhoto() {
    const result = await tamperCheck.checkPhoto();
    if (result?.tamperState === 'ok') {
      showToast({tone: 'success', title: t('check.photoPassed')});
    } else if (result) {
      const warning = result.isFileMissing ? 'fileMissing' : 'altered';
      showToast({tone: 'warning', title: t(`notices.${warning}.title`)});
    }
  }

  return (
    <ButtonRow>
      {photo.isFileMissing ? (
        <Button title={t('notices.repair')} onPress={onReimport} />
      ) : (
        <Button
          icon="share-outline"
          title={t('share')}
          onPress={() => shareTask.run(() => dispatch(sharePhoto(photo)))}
        />
      )}
      <Button
        variant="secondary"
        title={t('check.again')}
        onPress={recheckPhoto}
      />
    </ButtonRow>
  );
}
