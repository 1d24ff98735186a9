import {View} from 'react-native';

import {createStyles, RADII, scaleSize, SPACING} from '../theme/index.js';
import {SketchDrawing} from './SketchDrawing.js';

const BOARD_WIDTH = scaleSize(224);

function createDrawing({outline, details, labels = []}) {
  return {
    width: 200,
    height: 150,
    paths: [
      {d: outline, strokeWidth: 2.2},
      {d: details, strokeWidth: 1.1},
    ],
    labels: labels.map(label => ({...label, fontSize: 14, anchor: 'middle'})),
  };
}

const DRAWINGS = {
  section: createDrawing({
    outline: 'M66 48h12l4 50q1 8 9 8h18q8 0 9-8l4-50h12v68H66z',
    details:
      'M58 116h84v12H58zM26 48h40M34 48l-6 7m14-7l-6 7m14-7l-6 7m14-7l-6 7M78 36h44m-44-3v6m44-6v6M152 48v58m-3-58h6m-6 58h6M94 96h12l-6 10z',
    labels: [
      {text: 'w', x: 100, y: 30},
      {text: 'h', x: 163, y: 82},
    ],
  }),
  photo: createDrawing({
    outline:
      'M56 50h20l8-12h32l8 12h20q8 0 8 8v50q0 8-8 8H56q-8 0-8-8V58q0-8 8-8zM78 82a22 22 0 1 0 44 0a22 22 0 1 0-44 0',
    details:
      'M91 74h18l-9 15zM89 92h22M134 61h8M26 38V24h14M160 24h14v14M174 114v14h-14M40 128H26v-14',
  }),
  chart: createDrawing({
    outline: 'M52 80l20-18l20 28l20-22l20 12l24-20',
    details:
      'M40 26v98M40 75h130M40 40h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h4M40 110h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h10m8 0h4',
    labels: [
      {text: '+', x: 28, y: 45},
      {text: '0', x: 28, y: 80},
      {text: '−', x: 28, y: 115},
    ],
  }),
  stations: createDrawing({
    outline: 'M20 100h160M46 100V66M100 100V66M154 100V66',
    details:
      'M40 56h12l-6 10zM94 56h12l-6 10zM148 56h12l-6 10zM34 100l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9m24-9l-8 9',
    labels: [
      {text: 'No.0', x: 46, y: 48},
      {text: 'No.1', x: 100, y: 48},
      {text: 'No.2', x: 154, y: 48},
    ],
  }),
};

/** The tilted blackboard of an empty state. `subject` is 'section', 'photo', 'chart' or 'stations'. */
export function BoardIllustration({subject = 'section'}) {
  const styles = useStyles();
  return (
    <View style={styles.board}>
      <SketchDrawing drawing={DRAWINGS[subject]} color="onBoard" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  board: {
    width: BOARD_WIDTH,
    aspectRatio: 5 / 4,
    borderRadius: RADII.card,
    borderWidth: SPACING.xs,
    borderColor: colors.border,
    backgroundColor: colors.board,
    transform: [{rotate: '-3deg'}],
  },
}));
