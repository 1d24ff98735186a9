import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ButtonRow} from '../../components/ButtonRow.js';
import {Header} from '../../components/Header.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Screen} from '../../components/Screen.js';
import {SwitchRow} from '../../components/SwitchRow.js';
import {showToast} from '../../components/ToastHost.js';
import {useBackButton} from '../../hooks/useBackButton.js';
import {useTask} from '../../hooks/useTask.js';
import {selectIsLicenseActive} from '../../store/license/licenseSelectors.js';
import {sharePhoto} from '../../store/photos/sharePhoto.js';
import {photosUpdated} from '../../store/projects/itemsSlice.js';
import {SPACING} from '../../theme/index.js';
import {BoardValues} from './detail/BoardValues.js';
import {PhotoNotices} from './detail/PhotoNotices.js';
import {PhotoProperties} from './detail/PhotoProperties.js';
import {PhotoViewer} from './detail/PhotoViewer.js';
import {usePhotoPager} from './detail/usePhotoPager.js';
import {useTamperCheck} from './detail/useTamperCheck.js';
import {ReimportOverlay} from './ReimportOverlay.js';
import {usePhotoDeletion} from './usePhotoDeletion.js';
import {useReimport} from './useReimport.js';

function PhotoActions({photo, check, onReimport}) {
  const {t} = useTranslation('ledger');
  const dispatch = useDispatch();
  const shareTask = useTask();

  async function checkAgain() {
    const result = await check.checkPhoto();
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
        onPress={checkAgain}
      />
    </ButtonRow>
  );
}

function PhotoOptions({photo, onReimport}) {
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

function PhotoDetail({
  pager,
  isExpanded,
  onToggleExpanded,
  onDelete,
  onReimport,
}) {
  const {t} = useTranslation('ledger');
  const {photo, point} = pager.entry;
  const {workTypeName, rows} = photo.blackboardSnapshot;
  const check = useTamperCheck(photo);
  const label = point?.label ?? t('overview');

  const header = (
    <Header
      title={label}
      subtitle={[workTypeName, ...rows.map(row => row.itemName)].join(' · ')}
      action={{
        icon: 'trash-outline',
        label: t('deletion.action'),
        onPress: () => onDelete(label),
      }}
    />
  );
  return (
    <Screen
      header={header}
      footer={
        !isExpanded && (
          <PhotoActions photo={photo} check={check} onReimport={onReimport} />
        )
      }>
      <PhotoViewer
        photo={photo}
        label={label}
        pager={pager}
        isExpanded={isExpanded}
        onToggleExpanded={onToggleExpanded}
      />
      {!isExpanded && (
        <ScrollView contentContainerStyle={styles.content}>
          <PhotoNotices entry={pager.entry} onReimport={onReimport} />
          {point && <BoardValues entry={pager.entry} />}
          <PhotoProperties photo={photo} check={check} />
          {!photo.originalPhotoId && (
            <PhotoOptions photo={photo} onReimport={onReimport} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

/** Params: `{projectId, photoId, filter}`. The optional `filter` limits the photos to page through. */
export function PhotoDetailScreen({route, navigation}) {
  const {projectId, photoId} = route.params;
  const {t} = useTranslation('ledger');
  const pager = usePhotoPager(route.params);
  const deletion = usePhotoDeletion(projectId);
  const reimport = useReimport();
  const [isExpanded, setIsExpanded] = useState(false);
  useBackButton(() => setIsExpanded(false), isExpanded);

  function deletePhoto(label) {
    return deletion.confirmAndDelete({
      photos: [pager.entry.photo],
      title: t('deletion.photoTitle', {label}),
      onConfirm: pager.showNext ?? pager.showPrevious ?? navigation.goBack,
    });
  }

  // The last photo was deleted, and the screen is closing.
  if (!pager.entry) {
    return <Screen />;
  }
  return (
    <>
      <PhotoDetail
        key={photoId}
        pager={pager}
        isExpanded={isExpanded}
        onToggleExpanded={() => setIsExpanded(!isExpanded)}
        onDelete={deletePhoto}
        onReimport={() =>
          reimport.pickAndReimport(pager.entry.photo.originalPhotoId ?? photoId)
        }
      />
      <ReimportOverlay reimport={reimport} onOpenPhoto={navigation.setParams} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
