import {formatUnit, formatValue} from '@sokuten/core';
import {View} from 'react-native';

import {createStyles, SIZES, SPACING, TEXT_SIZES} from '../theme/index.js';
import {fitTextSize} from './fitTextSize.js';
import {Text} from './Text.js';

export const READOUT_SIZES = [
  'display',
  'headline',
  'title',
  'large',
  'caption',
];

/** The number being typed, shrunk to `maxWidth`. It is highlighted while the next digit would replace it. */
export function DraftValue({draft, unit, maxWidth}) {
  const styles = useStyles();
  const text = formatValue(draft.text);
  return (
    <View style={styles.row}>
      <Text
        isBold
        size={fitTextSize(text, maxWidth, READOUT_SIZES)}
        style={[
          styles.number,
          draft.text !== draft.typedText && styles.selection,
        ]}>
        {text}
      </Text>
      <View style={styles.caret} />
      {Boolean(unit) && (
        <Text size="small" color="textMuted" style={styles.unit}>
          {formatUnit(unit)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: TEXT_SIZES.display.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  number: {flexShrink: 1},
  selection: {backgroundColor: colors.accentTint},
  caret: {
    width: SIZES.activeBorder,
    height: TEXT_SIZES.display.fontSize,
    marginLeft: SIZES.border,
    backgroundColor: colors.accent,
  },
  unit: {marginLeft: SPACING.xs, marginTop: SPACING.md},
}));
