import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Card} from '../../../components/Card.js';
import {IconButton} from '../../../components/IconButton.js';
import {ListRow} from '../../../components/ListRow.js';
import {SketchView} from '../../../components/SketchView.js';
import {scaleSize, SPACING} from '../../../theme/index.js';

const SKETCH_WIDTH = scaleSize(80);

/** Opens the sketch picker. `onChange` receives `{id, title, measuredItems: [{name, unit}]}`, or null on removal. */
export function SketchField({sketchId, label, hint, onChange}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const route = useRoute();
  const {pickedSketch} = route.params;
  const sketch = useSelector(state => state.sketches[sketchId]);
  const isSketchDeleted = sketchId !== null && !sketch;
  const changeSketch = useEffectEvent(onChange);

  useEffect(() => {
    if (pickedSketch) {
      changeSketch(pickedSketch);
    }
  }, [pickedSketch]);

  // The picker can also delete the sketch that the form holds.
  useEffect(() => {
    if (isSketchDeleted) {
      changeSketch(null);
    }
  }, [isSketchDeleted]);

  return (
    <Card style={[styles.card, sketch && styles.cardWithButton]}>
      <ListRow
        isBold
        hasChevron={!sketch}
        leading={<SketchView sketchId={sketchId} width={SKETCH_WIDTH} />}
        label={label}
        title={sketch?.title ?? label}
        subtitle={sketch ? t('sketch.change') : hint}
        style={styles.row}
        onPress={() =>
          navigation.navigate('SketchPicker', {returnTo: route.name})
        }
      />
      {sketch && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('sketch.remove')}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  cardWithButton: {paddingRight: 0},
  row: {flex: 1},
});
