import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import {Button} from '../../components/Button.js';
import {ButtonRow} from '../../components/ButtonRow.js';
import {Header} from '../../components/Header.js';
import {Notice} from '../../components/Notice.js';
import {PhotoThumbnail} from '../../components/PhotoThumbnail.js';
import {Screen} from '../../components/Screen.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useServices} from '../../hooks/useServices.js';
import {useTask} from '../../hooks/useTask.js';
import {useUnrecordedPhotos} from '../../hooks/useUnrecordedPhotos.js';
import {SIZES, SPACING} from '../../theme/index.js';

export function UnrecordedPhotosScreen({navigation, route}) {
  const {t} = useTranslation('recovery');
  const {fileSystem, sharing} = useServices();
  const {confirm} = useDialogs();
  const task = useTask();
  const {width} = useWindowDimensions();
  const {paths, reloadPaths} = useUnrecordedPhotos(route.params.projectId);
  const photoWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg;

  function sharePhoto(path) {
    const uri = fileSystem.getDocumentUri(path);
    return sharing.shareFile({uri, mimeType: 'image/jpeg'});
  }

  async function deletePhoto(path) {
    const isConfirmed = await confirm({
      title: t('unrecorded.deleteTitle'),
      message: t('unrecorded.deleteMessage'),
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await fileSystem.deleteFile(fileSystem.getDocumentUri(path));
    if (paths.length > 1) {
      reloadPaths();
    } else {
      navigation.goBack();
    }
  }

  const renderPhoto = ({item: path}) => (
    <View style={styles.photo}>
      <PhotoThumbnail photo={{fileUri: path}} width={photoWidth} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          title={t('unrecorded.share')}
          onPress={() => task.run(() => sharePhoto(path))}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          title={t('delete')}
          onPress={() => task.run(() => deletePhoto(path))}
        />
      </ButtonRow>
    </View>
  );

  return (
    <Screen header={<Header title={t('unrecorded.title')} />}>
      <FlatList
        data={paths}
        keyExtractor={path => path}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Notice message={t('unrecorded.message')} />}
        renderItem={renderPhoto}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs},
  photo: {gap: SPACING.sm},
});
