import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {StatTiles} from '../../components/StatTiles.js';
import {SPACING} from '../../theme/index.js';
import {ChartCard} from './ChartCard.js';
import {EMPTY_VALUE} from './tableRows.js';

const TILE_STATISTICS = ['mean', 'maximum', 'minimum', 'standardDeviation'];
const EXTREME_STATISTICS = ['maximum', 'minimum'];

function isFailedExtreme({rows, statistics}, name) {
  return (
    EXTREME_STATISTICS.includes(name) &&
    rows.some(
      row =>
        row.judgement === 'fail' &&
        row.difference.value === statistics[name].value,
    )
  );
}

/** The part of the form above its table. */
export function ReportSummary({report}) {
  const {t} = useTranslation('reports');
  const {statistics} = report;
  const tiles = TILE_STATISTICS.map(name => ({
    title: t(`statistics.${name}`),
    value: statistics[name].text || EMPTY_VALUE,
    color: isFailedExtreme(report, name) ? 'danger' : 'text',
  }));

  return (
    <View style={styles.summary}>
      <StatTiles tiles={tiles} />
      <ChartCard report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, marginBottom: SPACING.md},
});
