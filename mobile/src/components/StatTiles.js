import {View} from 'react-native';

import {createStyles, RADII, SPACING} from '../theme/index.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

// Characters of all values in a row that fit at the title size on the narrowest phone.
const MAX_TITLE_SIZE_CHARACTER_COUNT = 18;

function StatTile({value, title, note, color, valueSize, label, onPress}) {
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
      <Touchable label={tileLabel} style={styles.tile} onPress={onPress}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible aria-label={tileLabel} style={styles.tile}>
      {content}
    </View>
  );
}

/** `tiles` is a list of `{value, title, note, color, label, onPress}`. Tiles wrap rather than cut a number. */
export function StatTiles({tiles, style}) {
  const styles = useStyles();
  const longestValueLength = Math.max(
    ...tiles.map(tile => String(tile.value).length),
  );
  const valueSize =
    longestValueLength * tiles.length > MAX_TITLE_SIZE_CHARACTER_COUNT
      ? 'large'
      : 'title';
  return (
    <View style={[styles.row, style]}>
      {tiles.map(tile => (
        <StatTile key={tile.title} valueSize={valueSize} {...tile} />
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
}));
