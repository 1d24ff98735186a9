import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../hooks/useServices.js';
import {createStyles, RADII} from '../theme/index.js';
import {Icon} from './Icon.js';

export const THUMBNAIL_ASPECT_RATIO = 4 / 3;
const LIST_THUMBNAIL_WIDTH = 64;

/** A photo in a 4:3 frame. It is never cropped, so that its blackboard stays in view. */
export function PhotoThumbnail({
  photo,
  width = LIST_THUMBNAIL_WIDTH,
  style,
  children,
  onLoadError,
}) {
  const styles = useStyles();
  const {fileSystem} = useServices();
  const height = Math.round(width / THUMBNAIL_ASPECT_RATIO);
  return (
    <View style={[styles.frame, {width, height}, style]}>
      {photo.isFileMissing ? (
        <Icon name="image-outline" size="large" color="textMuted" />
      ) : (
        <Image
          // A repair replaces the file under the same URI.
          key={photo.tamperState}
          source={{uri: fileSystem.getDocumentUri(photo.fileUri)}}
          cachePolicy="none"
          contentFit="contain"
          // iOS otherwise decodes every pixel of the photo before it scales.
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
          onError={onLoadError}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
}));
