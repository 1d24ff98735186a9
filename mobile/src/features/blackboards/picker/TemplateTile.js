import {
  applyBlackboardEdits,
  containBox,
  getTemplateName,
  layoutBlackboard,
} from '@sokuten/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Blackboard} from '../../../components/Blackboard.js';
import {Card} from '../../../components/Card.js';
import {Icon} from '../../../components/Icon.js';
import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {OPACITIES, SIZES, SPACING} from '../../../theme/index.js';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;

const Thumbnail = memo(function Thumbnail({
  template,
  edits,
  width,
  isDimmed,
  buildContext,
}) {
  const size = {width, height: width / THUMBNAIL_ASPECT_RATIO};
  const displayList = layoutBlackboard(
    buildContext(applyBlackboardEdits(template, edits)),
  );
  return (
    <View style={[styles.thumbnail, size, isDimmed && styles.dimmed]}>
      <Blackboard
        displayList={displayList}
        width={containBox(template, {x: 0, y: 0, ...size}).width}
      />
    </View>
  );
});

/** With a `disabledReason` the tile cannot be selected. `onOpenMenu` adds a menu button. */
export function TemplateTile({
  template,
  edits,
  width,
  isSelected,
  disabledReason,
  buildContext,
  onSelect,
  onOpenMenu,
}) {
  const {t, i18n} = useTranslation('blackboards', {keyPrefix: 'picker'});
  const name = getTemplateName(template, i18n.language);
  const isDisabled = Boolean(disabledReason);
  const note = disabledReason ?? (edits ? t('edited') : undefined);

  return (
    <View style={{width}}>
      <Card
        role="radio"
        label={name}
        accessibilityHint={note}
        aria-checked={isSelected}
        disabled={isDisabled}
        isSelected={isSelected}
        style={styles.card}
        onPress={onSelect}>
        <Thumbnail
          template={template}
          edits={edits}
          width={width - 2 * (SPACING.sm + SIZES.border)}
          isDimmed={isDisabled}
          buildContext={buildContext}
        />
        <View style={[styles.caption, onOpenMenu && styles.captionWithMenu]}>
          <View style={styles.texts}>
            <Text isBold size="small" numberOfLines={2}>
              {name}
            </Text>
            {Boolean(note) && (
              <Text size="caption" color="textMuted">
                {note}
              </Text>
            )}
          </View>
          {isSelected && <Icon name="checkmark-circle" color="link" />}
        </View>
      </Card>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          color="link"
          label={t('menu', {name})}
          style={styles.menuButton}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  thumbnail: {alignItems: 'center', justifyContent: 'center'},
  dimmed: {opacity: OPACITIES.disabled},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  captionWithMenu: {paddingRight: SPACING.xl},
  texts: {flex: 1},
  menuButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    paddingTop: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
