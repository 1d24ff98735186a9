import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '../../../components/Text.js';
import {
  createStyles,
  RADII,
  scaleSize,
  SIZES,
  SPACING,
} from '../../../theme/index.js';

const TABLE_WIDTH = scaleSize(264);
const EXAMPLE_ROWS = [
  ['No.0', '12.345', '7000'],
  ['No.1', '12.385', '7000'],
  ['No.2', '12.425', '6500'],
];

/** An illustration of a table of design values, in the shape that the import reads. */
export function ExampleTable({isCompact = false}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const header = [
    t('columns.point'),
    t('example.elevation'),
    t('example.width'),
  ];
  const rows = isCompact ? EXAMPLE_ROWS.slice(0, 1) : EXAMPLE_ROWS;
  return (
    <View aria-hidden style={styles.table}>
      {[header, ...rows].map(cells => (
        <View
          key={cells[0]}
          style={[styles.row, cells === header ? styles.header : styles.body]}>
          {cells.map((cell, index) => (
            <Text
              key={cell}
              isBold={cells === header || index === 0}
              size="small"
              color={cells === header ? 'link' : 'textSecondary'}
              align={index === 0 ? 'left' : 'right'}
              maxFontSizeMultiplier={1}
              style={styles.cell}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  table: {
    width: TABLE_WIDTH,
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.linkOutline,
    backgroundColor: colors.surface,
    transform: [{rotate: '-3deg'}],
  },
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  header: {backgroundColor: colors.surfaceSelected},
  body: {borderTopWidth: SIZES.border, borderColor: colors.border},
  cell: {flex: 1},
}));
