import {
  evaluatePoint,
  formatDifference,
  formatUnit,
  getDifferenceUnit,
  getDraftValue,
} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES, SPACING, TEXT_SIZES, TONES} from '../theme/index.js';
import {DraftValue, READOUT_SIZES} from './DraftValue.js';
import {fitTextSize} from './fitTextSize.js';
import {Icon} from './Icon.js';
import {JUDGEMENT_TONES} from './JudgementBadge.js';
import {Text} from './Text.js';
import {ToleranceGauge} from './ToleranceGauge.js';
import {Touchable} from './Touchable.js';

// The fractions of the screen's width that the digits may take.
const VALUE_WIDTH_FRACTION = 0.29;
const DIFFERENCE_WIDTH_FRACTION = 0.22;

/**
 * The `draft` of a point's `field`, with the live difference and its position
 * in the tolerance. With `onHide`, the middle is a button that hides the keypad.
 */
export function KeypadReadout({caption, item, point, field, draft, onHide}) {
  const {t} = useTranslation('measurements');
  const width = Math.min(useWindowDimensions().width, SIZES.maxDialogWidth);
  const {difference, judgement} = evaluatePoint(item, {
    ...point,
    [field]: getDraftValue(draft),
  });
  const differenceText = formatDifference(item, difference) || '–';
  const gauge = <ToleranceGauge item={item} difference={difference} />;

  return (
    <View style={styles.readout}>
      <View accessible style={styles.value}>
        <Text
          size="small"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle">
          {caption}
        </Text>
        <DraftValue
          draft={draft}
          unit={item.unit}
          maxWidth={width * VALUE_WIDTH_FRACTION}
        />
      </View>
      {onHide ? (
        <Touchable
          label={t('keypad.hide')}
          style={[styles.gauge, styles.hideButton]}
          onPress={onHide}>
          <Icon name="chevron-down" color="textMuted" />
          {gauge}
        </Touchable>
      ) : (
        <View style={styles.gauge}>{gauge}</View>
      )}
      <View
        accessible
        role="status"
        aria-live="polite"
        style={styles.difference}>
        <Text size="small" color="textMuted" align="right" numberOfLines={1}>
          {t('keypad.difference', {unit: formatUnit(getDifferenceUnit(item))})}
        </Text>
        <View style={styles.differenceValue}>
          <Text
            isBold
            size={fitTextSize(
              differenceText,
              width * DIFFERENCE_WIDTH_FRACTION,
              READOUT_SIZES,
            )}
            color={TONES[JUDGEMENT_TONES[judgement]].color}
            align="right">
            {differenceText}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {flexDirection: 'row', gap: SPACING.sm},
  value: {flex: 1},
  gauge: {width: '27%', alignItems: 'center', justifyContent: 'flex-end'},
  hideButton: {justifyContent: 'space-between'},
  difference: {width: '26%'},
  differenceValue: {
    minHeight: TEXT_SIZES.display.lineHeight,
    justifyContent: 'center',
  },
});
