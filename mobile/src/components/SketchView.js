import {Image} from 'expo-image';
import {View} from 'react-native';

import {useSketchGraphic} from '../hooks/useSketchGraphic.js';
import {createStyles, RADII} from '../theme/index.js';
import {Icon} from './Icon.js';
import {SketchDrawing} from './SketchDrawing.js';

/** A 4:3 tile with a stored sketch, or a placeholder icon when `sketchId` is null. */
export function SketchView({sketchId, width}) {
  const styles = useStyles();
  const graphic = useSketchGraphic(sketchId);
  return (
    <View style={[styles.tile, {width}]}>
      {graphic?.drawing && (
        <SketchDrawing drawing={graphic.drawing} color="textSecondary" />
      )}
      {graphic?.uri && (
        <Image
          source={{uri: graphic.uri}}
          contentFit="contain"
          style={styles.image}
        />
      )}
      {graphic === null && <Icon name="shapes-outline" color="textMuted" />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  image: {width: '100%', height: '100%'},
}));
