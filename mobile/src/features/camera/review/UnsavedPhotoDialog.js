import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {Dialog} from '../../../components/Dialog.js';
import {PhotoFrame} from '../../../components/PhotoFrame.js';
import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';
import {selectDraftTarget} from '../../../store/photoDrafts/draftSelectors.js';
import {
  deleteDraft,
  listUnsavedDrafts,
} from '../../../store/photoDrafts/draftStorage.js';
import {shareDraft} from '../../../store/photoDrafts/photoDraftThunks.js';
import {DraftImage} from './DraftImage.js';
import {getSubjectName} from './getSubjectName.js';
import {useDiscardConfirmation} from './useDiscardConfirmation.js';

const PHOTO_HEIGHT_FRACTION = 0.22;

function DraftDialog({draft, message, onClose, children}) {
  const {t} = useTranslation('camera');
  const {height} = useWindowDimensions();
  return (
    <Dialog
      title={t('unsaved.title', {subject: getSubjectName(draft.snapshot)})}
      message={message}
      footer={
        <>
          {children}
          <Button variant="link" title={t('unsaved.later')} onPress={onClose} />
        </>
      }
      onClose={onClose}>
      <View style={{height: height * PHOTO_HEIGHT_FRACTION}}>
        <PhotoFrame orientation={draft.orientation}>
          {frame => <DraftImage draft={draft} frame={frame} />}
        </PhotoFrame>
      </View>
    </Dialog>
  );
}

/** A draft whose item is deleted cannot be saved. It is kept until it is discarded, because a restored backup may bring the item back. */
function OrphanedDraftDialog({draft, onDiscard, onClose}) {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const shareTask = useTask();
  const confirmDiscard = useDiscardConfirmation(draft, onDiscard);
  return (
    <DraftDialog
      draft={draft}
      message={t('unsaved.itemDeleted')}
      onClose={onClose}>
      <ButtonRow>
        <Button
          variant="danger"
          title={t('review.discard')}
          isDisabled={shareTask.isRunning}
          onPress={confirmDiscard}
        />
        <Button
          title={t('unsaved.share')}
          isBusy={shareTask.isRunning}
          onPress={() => shareTask.run(() => dispatch(shareDraft(draft)))}
        />
      </ButtonRow>
    </DraftDialog>
  );
}

/** Offers, once at launch, the oldest photo that an earlier process left unsaved. */
export function UnsavedPhotoDialog() {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {crashReporter} = useServices();
  const [drafts, setDrafts] = useState([]);
  const [draft, ...laterDrafts] = drafts;
  const target = useSelector(
    state => draft && selectDraftTarget(state, draft),
    shallowEqual,
  );

  useEffect(() => {
    dispatch(listUnsavedDrafts())
      .then(setDrafts)
      .catch(error => crashReporter.recordError(error));
  }, [crashReporter, dispatch]);

  if (!draft) {
    return null;
  }
  const closeDialog = () => setDrafts([]);

  function discardDraft() {
    dispatch(deleteDraft(draft.id));
    setDrafts(laterDrafts);
  }

  function openReview() {
    const {itemId, pointId} = target;
    closeDialog();
    navigation.navigate('Camera', {itemId, pointId, isReviewOnly: true});
  }

  if (target === null) {
    return (
      <OrphanedDraftDialog
        draft={draft}
        onDiscard={discardDraft}
        onClose={closeDialog}
      />
    );
  }
  return (
    <DraftDialog
      draft={draft}
      message={t('unsaved.message')}
      onClose={closeDialog}>
      <Button title={t('unsaved.open')} onPress={openReview} />
    </DraftDialog>
  );
}
