import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {fitTextSize} from '../../../components/fitTextSize.js';
import {IconButton} from '../../../components/IconButton.js';
import {Text} from '../../../components/Text.js';
import {scaleSize, SPACING} from '../../../theme/index.js';
import {ResultBadge} from '../ResultBadge.js';

// The side panel's content width, and about the width beside the badge in portrait.
const HEADING_WIDTH = scaleSize(120);
const HEADING_SIZES = ['large', 'body', 'small', 'caption'];

function StepButton({subject, offset, ...buttonProps}) {
  return (
    <IconButton
      isFilled
      isDisabled={!subject.canStep(offset)}
      onPress={() => subject.stepBy(offset)}
      {...buttonProps}
    />
  );
}

/** A long name is truncated, and the position never. */
function SubjectCaption({subject: {label, name, number, total}}) {
  const {t} = useTranslation('camera');
  return (
    <View style={styles.caption}>
      <Text
        size="small"
        color="textMuted"
        numberOfLines={1}
        style={styles.shrinkable}>
        {name}
      </Text>
      {label !== null && (
        <Text size="small" color="textMuted" style={styles.unshrinkable}>
          {` · ${t('subject.position', {number, total})}`}
        </Text>
      )}
    </View>
  );
}

/** The point's label and result, with the buttons that step to its neighbours. */
export function SubjectStepper({camera: {blackboard, orientation, subject}}) {
  const {t} = useTranslation('camera');
  const previousButton = (
    <StepButton
      subject={subject}
      offset={-1}
      icon="chevron-back"
      label={t('subject.previous')}
    />
  );
  const nextButton = (
    <StepButton
      subject={subject}
      offset={1}
      icon="chevron-forward"
      label={t('subject.next')}
    />
  );
  const badge = <ResultBadge hasDifference rows={blackboard.snapshot.rows} />;
  const title = subject.label ?? t('subject.overview');
  const heading = (
    <Text
      role="heading"
      isBold
      size={fitTextSize(title, HEADING_WIDTH, HEADING_SIZES)}
      numberOfLines={2}
      style={styles.shrinkable}>
      {title}
    </Text>
  );

  if (orientation === 'landscape') {
    return (
      <View style={styles.column}>
        {heading}
        <SubjectCaption subject={subject} />
        <View style={styles.badgeSlot}>{badge}</View>
        <View style={styles.row}>
          {previousButton}
          {nextButton}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {previousButton}
      <View style={styles.titles}>
        <View style={styles.row}>
          {heading}
          {badge}
        </View>
        <SubjectCaption subject={subject} />
      </View>
      {nextButton}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: SPACING.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  // Keeps the buttons in place when a step has no badge.
  badgeSlot: {minHeight: SPACING.xl},
  titles: {flex: 1},
  unshrinkable: {flexShrink: 0},
  caption: {maxWidth: '100%', flexDirection: 'row', justifyContent: 'center'},
  shrinkable: {maxWidth: '100%', flexShrink: 1},
});
