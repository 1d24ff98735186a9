import {formatDifference} from '@sokuten/core';
import {View} from 'react-native';

import {
  createStyles,
  RADII,
  SIZES,
  SPACING,
  TEXT_SIZES,
} from '../theme/index.js';
import {Text} from './Text.js';

const TRACK_HEIGHT = 6;
const MARKER_SIZE = SPACING.lg;
const TICK_LABEL_WIDTH = 64;
/** The fraction of the track on each side of the tolerance. */
const MARGIN_FRACTION = 0.2;

/** A missing bound mirrors the other one. Without any span, the difference itself sets the scale. */
function getScaleRange({standardMin, standardMax}, difference) {
  const bounds = [
    Number(standardMin ?? -standardMax),
    Number(standardMax ?? -standardMin),
  ];
  const start = Math.min(...bounds);
  const end = Math.max(...bounds);
  const padding = start === end ? Math.abs(difference - start) || 1 : 0;
  return {start: start - padding, end: end + padding};
}

const formatPercent = fraction => `${fraction * 100}%`;

/** Shows where `difference` lies between the item's bounds. It renders nothing without a bound. */
export function ToleranceGauge({item, difference}) {
  const styles = useStyles();
  const {standardMin, standardMax} = item;
  const bounds = [standardMin, standardMax].filter(bound => bound !== null);
  if (bounds.length === 0) {
    return null;
  }
  const {start, end} = getScaleRange(item, difference);

  function getFraction(value) {
    const fraction =
      MARGIN_FRACTION +
      ((value - start) / (end - start)) * (1 - 2 * MARGIN_FRACTION);
    return Math.min(1, Math.max(0, fraction));
  }

  const getPosition = value => ({left: formatPercent(getFraction(value))});
  const passingZone = {
    left: formatPercent(getFraction(standardMin ?? -Infinity)),
    right: formatPercent(1 - getFraction(standardMax ?? Infinity)),
  };

  const ticks = bounds.map(value => ({
    value,
    label: formatDifference(item, value),
  }));
  // Off the centre, the label of zero could overlap a bound's.
  if (start === -end && bounds.every(bound => Number(bound) !== 0)) {
    ticks.push({value: 0, label: '0'});
  }

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.passingZone, passingZone]} />
      </View>
      <View style={[styles.zeroTick, getPosition(0)]} />
      {ticks.map(({value, label}, index) => (
        <Text
          key={index}
          size="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.tickLabel, getPosition(value)]}>
          {label}
        </Text>
      ))}
      {difference !== null && (
        <View
          testID="toleranceMarker"
          style={[styles.marker, getPosition(difference)]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  gauge: {
    alignSelf: 'stretch',
    height: MARKER_SIZE + TEXT_SIZES.caption.lineHeight,
  },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerOutline,
  },
  passingZone: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: colors.success,
  },
  zeroTick: {
    position: 'absolute',
    top: SIZES.activeBorder,
    width: SIZES.activeBorder,
    height: MARKER_SIZE - 2 * SIZES.activeBorder,
    marginLeft: -SIZES.border,
    backgroundColor: colors.textMuted,
  },
  tickLabel: {
    position: 'absolute',
    top: MARKER_SIZE,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.toolbar,
    backgroundColor: colors.text,
  },
}));
