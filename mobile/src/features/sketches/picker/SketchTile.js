import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card.js';
import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {createStyles, RADII, SPACING} from '../../../theme/index.js';
import {getSketchTitle} from './pickerSketches.js';
import {SketchPicture} from './SketchPicture.js';

// Many titles differ only in a trailing parenthesis, which gets a line of its own so that it is not cut off.
const TITLE_WITH_QUALIFIER = /^(.+?)\s*[(（](.+)[)）]$/;

function splitTitle(title) {
  const match = title.match(TITLE_WITH_QUALIFIER);
  return match
    ? {name: match[1], qualifier: match[2]}
    : {name: title, qualifier: null};
}

export const SketchTile = memo(function SketchTile({
  sketch,
  width,
  isAttached,
  isLocked,
  onPress,
}) {
  const {t, i18n} = useTranslation('sketches');
  const styles = useStyles();
  const title = getSketchTitle(sketch, i18n.language);
  const {name, qualifier} = splitTitle(title);

  return (
    <Card
      label={isLocked ? t('locked.label', {title}) : title}
      aria-selected={isAttached}
      isSelected={isAttached}
      style={[styles.tile, {width}]}
      onPress={() => onPress(sketch)}>
      <SketchPicture sketch={sketch} color={isLocked ? 'textMuted' : 'text'} />
      <View style={styles.caption}>
        <Text isBold size="small" numberOfLines={3}>
          {name}
        </Text>
        {qualifier && (
          <Text size="caption" color="textMuted" numberOfLines={2}>
            {qualifier}
          </Text>
        )}
      </View>
      <View style={styles.statusIcon}>
        {isAttached && <Icon name="checkmark-circle" color="link" />}
        {isLocked && !isAttached && (
          <Icon name="lock-closed-outline" size="small" color="textMuted" />
        )}
      </View>
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  tile: {padding: SPACING.sm},
  caption: {padding: SPACING.xs},
  statusIcon: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
