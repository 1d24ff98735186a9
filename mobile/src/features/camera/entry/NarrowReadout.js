import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DraftValue} from '../../../components/DraftValue.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {ResultBadge} from '../ResultBadge.js';

const MAX_VALUE_WIDTH = 130;

/** The keypad's `draft` above its live result. `point` holds the draft's value. */
export function NarrowReadout({item, point, draft}) {
  const {t} = useTranslation('camera');
  return (
    <View style={styles.readout}>
      <Text size="small" color="textMuted">
        {t('entry.actualValue')}
      </Text>
      <DraftValue draft={draft} unit={item.unit} maxWidth={MAX_VALUE_WIDTH} />
      <ResultBadge
        hasDifference
        rows={[{...item, ...point, pointId: point.id}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {alignItems: 'flex-start', gap: SPACING.sm},
});
