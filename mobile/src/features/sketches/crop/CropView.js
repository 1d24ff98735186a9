import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {moveCorner, moveCrop} from './cropGeometry.js';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];
// The image is inset by this much, since Android delivers no touch outside a handle's parent.
const HANDLE_RADIUS = SIZES.touchTarget / 2;
const HALF_TURN_DEGREES = 180;

/** Returns the displayed size of `image` before rotation, and of its frame after it. */
function fitImage(image, rotationDegrees, containerSize) {
  const areAxesSwapped = rotationDegrees % HALF_TURN_DEGREES !== 0;
  const rotateSize = ({width, height}) =>
    areAxesSwapped ? {width: height, height: width} : {width, height};
  const availableSize = rotateSize(containerSize);
  const scale = Math.min(
    (availableSize.width - 2 * HANDLE_RADIUS) / image.widthPx,
    (availableSize.height - 2 * HANDLE_RADIUS) / image.heightPx,
  );
  const imageSize = {
    width: image.widthPx * scale,
    height: image.heightPx * scale,
  };
  return {imageSize, frame: rotateSize(imageSize)};
}

/** Calls `onDrag({x, y})` with each movement, in fractions of `frame`. */
function DragArea({frame, style, onDrag, children}) {
  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({changeX, changeY}) =>
      onDrag({x: changeX / frame.width, y: changeY / frame.height}),
    );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

function CropOverlay({crop, frame, setCrop}) {
  const styles = useStyles();
  const edges = {
    left: crop.left * frame.width,
    top: crop.top * frame.height,
    right: crop.right * frame.width,
    bottom: crop.bottom * frame.height,
  };
  const maskWidths = {
    borderLeftWidth: edges.left,
    borderTopWidth: edges.top,
    borderRightWidth: frame.width - edges.right,
    borderBottomWidth: frame.height - edges.bottom,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.mask, maskWidths]}>
        <DragArea
          frame={frame}
          style={styles.selection}
          onDrag={offset => setCrop(current => moveCrop(current, offset))}
        />
      </View>
      {CORNERS.map(([xEdge, yEdge]) => (
        <DragArea
          key={`${xEdge}-${yEdge}`}
          frame={frame}
          style={[styles.handle, {left: edges[xEdge], top: edges[yEdge]}]}
          onDrag={offset =>
            setCrop(current => moveCorner(current, [xEdge, yEdge], offset))
          }>
          <View testID={`crop-${xEdge}-${yEdge}`} style={styles.handleDot} />
        </DragArea>
      ))}
    </View>
  );
}

/** The rotated `image` with a draggable `crop`. `setCrop` takes an updater function. */
export function CropView({image, rotationDegrees, crop, setCrop}) {
  const styles = useStyles();
  const [containerSize, setContainerSize] = useState(null);
  const layout =
    containerSize && fitImage(image, rotationDegrees, containerSize);

  return (
    <View
      style={styles.container}
      onLayout={event => setContainerSize(event.nativeEvent.layout)}>
      {layout && (
        <View style={styles.canvas}>
          <View style={[styles.frame, layout.frame]}>
            <Image
              source={{uri: image.uri}}
              cachePolicy="none"
              style={[
                layout.imageSize,
                {transform: [{rotate: `${rotationDegrees}deg`}]},
              ]}
            />
          </View>
          <CropOverlay crop={crop} frame={layout.frame} setCrop={setCrop} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  canvas: {position: 'absolute', padding: HANDLE_RADIUS},
  frame: {alignItems: 'center', justifyContent: 'center'},
  mask: {flex: 1, margin: HANDLE_RADIUS, borderColor: colors.scrim},
  selection: {
    flex: 1,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.accent,
  },
  handle: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleDot: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderRadius: RADII.pill,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
