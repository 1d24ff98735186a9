import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice.js';
import {useUnrecordedPhotos} from '../../../hooks/useUnrecordedPhotos.js';

/** Shown while a recovered project has photo files without a record. */
export function UnrecordedPhotosNotice({projectId}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {paths} = useUnrecordedPhotos(projectId);

  if (paths === null || paths.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('recovery:unrecorded.title')}
      message={t('photoCount', {count: paths.length})}
      action={{
        title: t('show'),
        onPress: () => navigation.navigate('UnrecordedPhotos', {projectId}),
      }}
    />
  );
}
