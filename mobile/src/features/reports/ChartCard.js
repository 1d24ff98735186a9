import {formatStandard, formatUnit, getDifferenceUnit} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../components/Card.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {Text} from '../../components/Text.js';
import {createStyles, SIZES, SPACING} from '../../theme/index.js';
import {CHART_HEIGHT, DifferenceChart} from './DifferenceChart.js';

function LegendEntry({swatchStyle, ...counts}) {
  const {t} = useTranslation('reports');
  const styles = useStyles();
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text size="caption" color="textSecondary">
        {t('chart.withinCount', counts)}
      </Text>
    </View>
  );
}

export function ChartCard({report}) {
  const {t, i18n} = useTranslation('reports');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const {
    measuredPointCount,
    minimum,
    maximum,
    within50PercentCount,
    within80PercentCount,
  } = report.statistics;
  const hasDifferences = minimum.value !== null;
  const chartLabel = hasDifferences
    ? t('chart.label', {minimum: minimum.text, maximum: maximum.text})
    : t('chart.empty');

  return (
    <Card style={styles.card}>
      <SectionLabel
        title={t('chart.title')}
        unit={formatUnit(getDifferenceUnit(report.item))}
        trailing={
          <Text isBold size="small" color="textSecondary">
            {formatStandard(report.item, i18n.language) ??
              t('measurements:judgement.noStandard')}
          </Text>
        }
      />
      <View
        accessible
        role="img"
        aria-label={chartLabel}
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <DifferenceChart report={report} width={width} />}
      </View>
      {!hasDifferences && (
        <View style={styles.legend}>
          <Text size="caption" color="textSecondary">
            {t('chart.empty')}
          </Text>
        </View>
      )}
      {hasDifferences && within50PercentCount.value !== null && (
        <View style={styles.legend}>
          <LegendEntry
            percent={50}
            withinCount={within50PercentCount.text}
            totalCount={measuredPointCount.text}
            swatchStyle={styles.innerSwatch}
          />
          <LegendEntry
            percent={80}
            withinCount={within80PercentCount.text}
            totalCount={measuredPointCount.text}
            swatchStyle={styles.outerSwatch}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {padding: SPACING.md, paddingTop: SPACING.xs},
  chart: {height: CHART_HEIGHT},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.sm,
  },
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  swatch: {width: SPACING.md, height: SPACING.md, borderWidth: SIZES.border},
  innerSwatch: {
    borderColor: colors.success,
    backgroundColor: colors.successTint,
  },
  outerSwatch: {borderColor: colors.warning, borderStyle: 'dashed'},
}));
