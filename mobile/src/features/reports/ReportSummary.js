import {formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {SketchView} from '../../components/SketchView.js';
import {StatTiles} from '../../components/StatTiles.js';
import {Text} from '../../components/Text.js';
import {scaleSize, SPACING} from '../../theme/index.js';
import {ChartCard} from './ChartCard.js';
import {EMPTY_VALUE} from './tableRows.js';

const TILE_STATISTICS = ['mean', 'maximum', 'minimum', 'standardDeviation'];
const EXTREME_STATISTICS = ['maximum', 'minimum'];
const SKETCH_WIDTH = scaleSize(96);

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

function Fact({name, value}) {
  return (
    <View accessible style={styles.fact}>
      <Text size="small" color="textMuted">
        {name}
      </Text>
      <Text isBold>{value || EMPTY_VALUE}</Text>
    </View>
  );
}

/** Everything of the form above its table. */
export function ReportSummary({report, measurerName, onEditMeasurer}) {
  const {t, i18n} = useTranslation('reports');
  const {item, rows, statistics} = report;
  const tiles = TILE_STATISTICS.map(name => ({
    title: t(`statistics.${name}`),
    value: statistics[name].text || EMPTY_VALUE,
    color: isFailedExtreme(report, name) ? 'danger' : 'text',
  }));

  return (
    <View style={styles.summary}>
      <StatTiles tiles={tiles} />
      <ChartCard report={report} />
      <ListCard>
        <View style={styles.details}>
          {item.sketchId !== null && (
            <SketchView sketchId={item.sketchId} width={SKETCH_WIDTH} />
          )}
          <View style={styles.facts}>
            <Fact
              name={t('standard')}
              value={formatStandard(item, i18n.language)}
            />
            <Fact
              name={t('statistics.measured')}
              value={`${statistics.measuredPointCount.text} / ${rows.length}`}
            />
            <Fact name={t('statistics.mode')} value={statistics.mode.text} />
          </View>
        </View>
        <ListRow
          hasChevron
          title={t('measurer')}
          value={measurerName ?? t('addMeasurer')}
          onPress={onEditMeasurer}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, marginBottom: SPACING.md},
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  facts: {flex: 1},
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
