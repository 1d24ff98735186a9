import {layoutDifferenceChart, shortenLabel} from '@sokuten/core';
import Svg, {
  Circle,
  G,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';

import {estimateTextWidth} from '../../components/fitTextSize.js';
import {
  FONTS,
  scaleSize,
  SPACING,
  TEXT_SIZES,
  useTheme,
} from '../../theme/index.js';

const LABEL_SIZE = TEXT_SIZES.caption;
const PLOT_HEIGHT = scaleSize(128);
export const CHART_HEIGHT = PLOT_HEIGHT + LABEL_SIZE.lineHeight;

// Moves a label's baseline so that its digits are centred on their line.
const BASELINE_OFFSET = LABEL_SIZE.fontSize * 0.36;
const MAX_POINT_LABEL_LENGTH = 12;
const POINT_LABEL_STEPS = [1, 2, 3, 4, 5, 10, 20, 25, 50, 100, 200];
const MARKER_RADII = {normal: 3.5, failed: 5};
const LINE_STYLES = {
  100: {color: 'danger'},
  80: {color: 'warning', dashes: '3 4'},
};

function getMaxLabelWidth(texts) {
  return Math.max(...texts.map(text => estimateTextWidth(text, 'caption')));
}

/** Labels every nth point, so that labels neither overlap nor leave the chart. */
function listPointLabels(columns, {axisWidth, plotWidth}) {
  const labels = columns.map(({x, label}) => ({
    x,
    text: shortenLabel(label, MAX_POINT_LABEL_LENGTH),
  }));
  const labelWidth = getMaxLabelWidth(labels.map(label => label.text));
  const minStep = ((labelWidth + SPACING.lg) * columns.length) / plotWidth;
  const step =
    POINT_LABEL_STEPS.find(candidate => candidate >= minStep) ?? columns.length;
  return labels
    .filter(
      ({x}) =>
        x - labelWidth / 2 >= -axisWidth && x + labelWidth / 2 <= plotWidth,
    )
    .filter((_, index) => index % step === 0);
}

export function DifferenceChart({report, width}) {
  const {colors} = useTheme();
  const layoutChart = chartWidth =>
    layoutDifferenceChart({
      report,
      width: chartWidth,
      height: PLOT_HEIGHT,
      labelHeight: LABEL_SIZE.lineHeight,
    });

  // The axis labels do not depend on the width, but decide how much of it is left.
  const axisWidth =
    getMaxLabelWidth(layoutChart(width).axisLabels.map(label => label.text)) +
    SPACING.sm;
  const plotWidth = width - axisWidth - MARKER_RADII.failed;
  const chart = layoutChart(plotWidth);
  const canFitMarkers =
    plotWidth / chart.columns.length >= 2 * MARKER_RADII.normal;
  const labelStyle = {
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: LABEL_SIZE.fontSize,
  };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <G transform={`translate(${axisWidth} 0)`}>
        {chart.innerBand && (
          <Rect
            width={plotWidth}
            {...chart.innerBand}
            fill={colors.successTint}
          />
        )}
        <Line
          x2={plotWidth}
          y1={chart.zeroY}
          y2={chart.zeroY}
          stroke={colors.neutralTint}
          strokeWidth={2}
        />
        {chart.toleranceLines
          .filter(({percent}) => percent in LINE_STYLES)
          .map(({percent, y}, index) => (
            <Line
              key={index}
              x2={plotWidth}
              y1={y}
              y2={y}
              stroke={colors[LINE_STYLES[percent].color]}
              strokeDasharray={LINE_STYLES[percent].dashes}
            />
          ))}
        {chart.linePath !== '' && (
          <Path
            d={chart.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        {chart.markers
          .filter(
            marker => canFitMarkers || marker.isFailed || marker.isIsolated,
          )
          .map(({x, y, isFailed}) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={isFailed ? MARKER_RADII.failed : MARKER_RADII.normal}
              fill={isFailed ? colors.danger : colors.accent}
              stroke={colors.surface}
            />
          ))}
        {chart.axisLabels.map(({y, text}) => (
          <SvgText
            key={y}
            x={-SPACING.sm}
            y={y + BASELINE_OFFSET}
            textAnchor="end"
            {...labelStyle}>
            {text}
          </SvgText>
        ))}
        {listPointLabels(chart.columns, {axisWidth, plotWidth}).map(
          ({x, text}) => (
            <SvgText
              key={x}
              x={x}
              y={PLOT_HEIGHT + LABEL_SIZE.fontSize}
              textAnchor="middle"
              {...labelStyle}>
              {text}
            </SvgText>
          ),
        )}
      </G>
    </Svg>
  );
}
