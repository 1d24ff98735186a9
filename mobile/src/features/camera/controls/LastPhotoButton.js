import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {Touchable} from '../../../components/Touchable.js';
import {useServices} from '../../../hooks/useServices.js';
import {createStyles, RADII, SIZES} from '../../../theme/index.js';

export function LastPhotoButton({camera: {subject, openLastPhoto}}) {
  const {t} = useTranslation('camera');
  const styles = useStyles();
  const {fileSystem} = useServices();
  const photo = subject.lastPhoto;
  return (
    <Touchable
      label={t('lastPhoto')}
      isDisabled={!photo}
      style={styles.button}
      onPress={openLastPhoto}>
      <Icon name="image-outline" size="large" color="textMuted" />
      {photo && (
        <Image
          source={{uri: fileSystem.getDocumentUri(photo.fileUri)}}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
