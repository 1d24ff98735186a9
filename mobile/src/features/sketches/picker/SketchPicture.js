import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {SketchDrawing} from '../../../components/SketchDrawing.js';
import {useServices} from '../../../hooks/useServices.js';
import {isPackSketch} from './pickerSketches.js';

/** A pack sketch in `color`, or the user's image, in a 4:3 frame as wide as its parent. */
export function SketchPicture({sketch, color}) {
  const {fileSystem} = useServices();
  return (
    <View style={styles.frame}>
      {isPackSketch(sketch) ? (
        <SketchDrawing drawing={sketch.drawing} color={color} />
      ) : (
        <Image
          source={{uri: fileSystem.getDocumentUri(sketch.imageUri)}}
          contentFit="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', aspectRatio: 4 / 3},
  image: {flex: 1},
});
