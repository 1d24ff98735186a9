import {useWindowDimensions, View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {estimateTextWidth} from './fitTextSize.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

// Characters of all values in a row that fit at the title size on the narrowest phone.
const MAX_TITLE_SIZE_CHARACTER_COUNT = 18;

function StatTile({
  value,
  title,
  note,
  color,
  valueSize,
  label,
  style,
  onPress,
}) {
  const styles = useStyles();
  const content = (
    <>
      <Text isBold size={valueSize} color={color}>
        {value}
      </Text>
      <Text size="caption" color="textMuted" align="center">
        {title}
      </Text>
      {Boolean(note) && (
        <Text isBold size="caption" color="link" align="center">
          {note}
        </Text>
      )}
    </>
  );
  const tileLabel = label ?? `${title} ${value}`;

  if (onPress) {
    return (
      <Touchable
        label={tileLabel}
        style={[styles.tile, style]}
        onPress={onPress}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible aria-label={tileLabel} style={[styles.tile, style]}>
      {content}
    </View>
  );
}

/** The width below which a tile's number, or a word of its title, would break. */
function estimateMinimumWidth({value, title}, valueSize) {
  const wordWidths = title
    .split(' ')
    .map(word => estimateTextWidth(word, 'caption'));
  const valueWidth = estimateTextWidth(String(value), valueSize);
  return Math.max(valueWidth, ...wordWidths) + 2 * SPACING.xs;
}

/**
 * A row across the screen of `tiles`, a list of `{value, title, note, color, label, onPress}`.
 * They are equally wide unless that would break a number or a word.
 */
export function StatTiles({tiles, style}) {
  const styles = useStyles();
  const longestValueLength = Math.max(
    ...tiles.map(tile => String(tile.value).length),
  );
  const valueSize =
    longestValueLength * tiles.length > MAX_TITLE_SIZE_CHARACTER_COUNT
      ? 'large'
      : 'title';
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const spacingWidth = 2 * SPACING.lg + (tiles.length - 1) * SPACING.sm;
  const equalWidth = (width - spacingWidth) / tiles.length;
  const fitsEqualWidth = tiles.every(
    tile => estimateMinimumWidth(tile, valueSize) <= equalWidth,
  );
  return (
    <View style={[styles.row, style]}>
      {tiles.map(tile => (
        <StatTile
          key={tile.title}
          valueSize={valueSize}
          style={fitsEqualWidth && styles.equalTile}
          {...tile}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  equalTile: {flexBasis: 0},
}));
