import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {Dialog} from '../../../components/Dialog.js';
import {PhotoFrame} from '../../../components/PhotoFrame.js';
import {useServices} from '../../../hooks/useServices.js';
import {listUnsavedDrafts} from '../../../store/photoDrafts/draftStorage.js';
import {DraftImage} from './DraftImage.js';
import {getSubjectName} from './getSubjectName.js';

const PHOTO_HEIGHT = 200;

/** Offers, once at launch, a photo that the last process left unsaved. The camera shows it for review. */
export function UnsavedPhotoDialog() {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {crashReporter} = useServices();
  const [draft, setDraft] = useState(null);
  const closeDialog = () => setDraft(null);

  useEffect(() => {
    dispatch(listUnsavedDrafts())
      .then(drafts => setDraft(drafts[0] ?? null))
      .catch(error => crashReporter.recordError(error));
  }, [crashReporter, dispatch]);

  function openReview() {
    closeDialog();
    navigation.navigate('Camera', {
      itemId: draft.itemId,
      pointId: draft.snapshot.rows[0].pointId,
    });
  }

  if (!draft) {
    return null;
  }
  return (
    <Dialog
      title={t('unsaved.title', {subject: getSubjectName(draft.snapshot)})}
      message={t('unsaved.message')}
      onClose={closeDialog}>
      <View style={styles.photo}>
        <PhotoFrame orientation={draft.orientation}>
          {frame => <DraftImage draft={draft} frame={frame} />}
        </PhotoFrame>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('unsaved.later')}
          onPress={closeDialog}
        />
        <Button title={t('unsaved.open')} onPress={openReview} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({photo: {height: PHOTO_HEIGHT}});
