import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Header} from '../../components/Header.js';
import {Screen} from '../../components/Screen.js';
import {useBackButton} from '../../hooks/useBackButton.js';
import {SPACING} from '../../theme/index.js';
import {BoardValues} from './detail/BoardValues.js';
import {PhotoActions} from './detail/PhotoActions.js';
import {PhotoNotices} from './detail/PhotoNotices.js';
import {PhotoOptions} from './detail/PhotoOptions.js';
import {PhotoProperties} from './detail/PhotoProperties.js';
import {PhotoViewer} from './detail/PhotoViewer.js';
import {usePhotoPager} from './detail/usePhotoPager.js';
import {useTamperCheck} from './detail/useTamperCheck.js';
import {ReimportOverlay} from './ReimportOverlay.js';
import {usePhotoDeletion} from './usePhotoDeletion.js';
import {useReimport} from './useReimport.js';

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
  const tamperCheck = useTamperCheck(photo);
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
          <PhotoActions
            photo={photo}
            tamperCheck={tamperCheck}
            onReimport={onReimport}
          />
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
          <PhotoProperties photo={photo} tamperCheck={tamperCheck} />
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
  const isFocused = useIsFocused();
  const isPhotoDeleted = !pager.entry;
  useBackButton(() => setIsExpanded(false), isExpanded);

  // A second detail screen, opened from the camera during a retake, can also delete the photo.
  useEffect(() => {
    if (isPhotoDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isPhotoDeleted, navigation]);

  function deletePhoto(label) {
    return deletion.confirmDeletion({
      photos: [pager.entry.photo],
      title: t('deletion.photoTitle', {label}),
      onConfirm: pager.showNext ?? pager.showPrevious,
    });
  }

  if (isPhotoDeleted) {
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
          reimport.reimportFiles(pager.entry.photo.originalPhotoId ?? photoId)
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
