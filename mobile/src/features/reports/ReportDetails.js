import {formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {SketchView} from '../../components/SketchView.js';
import {Text} from '../../components/Text.js';
import {scaleSize, SPACING} from '../../theme/index.js';
import {EMPTY_VALUE} from './tableRows.js';

const SKETCH_WIDTH = scaleSize(112);

function DetailRow({name, value}) {
  return (
    <View accessible style={styles.row}>
      <Text size="small" color="textMuted">
        {name}
      </Text>
      <Text isBold>{value || EMPTY_VALUE}</Text>
    </View>
  );
}

/** The part of the form below its table. */
export function ReportDetails({report, measurerName, onEditMeasurer}) {
  const {t, i18n} = useTranslation('reports');
  const {item, rows, statistics} = report;
  return (
    <ListCard>
      <View style={styles.details}>
        {item.sketchId !== null && (
          <SketchView sketchId={item.sketchId} width={SKETCH_WIDTH} />
        )}
        <View style={styles.rows}>
          <DetailRow
            name={t('standard')}
            value={formatStandard(item, i18n.language)}
          />
          <DetailRow
            name={t('statistics.measured')}
            value={`${statistics.measuredPointCount.text} / ${rows.length}`}
          />
          <DetailRow name={t('statistics.mode')} value={statistics.mode.text} />
        </View>
      </View>
      <ListRow
        hasChevron
        title={t('measurer')}
        value={measurerName ?? t('addMeasurer')}
        onPress={onEditMeasurer}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  rows: {flex: 1},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
