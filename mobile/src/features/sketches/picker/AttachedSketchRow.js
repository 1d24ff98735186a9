import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {SketchView} from '../../../components/SketchView.js';
import {showToast} from '../../../components/ToastHost.js';
import {setItemSketch} from '../../../store/sketches/sketchThunks.js';
import {SPACING} from '../../../theme/index.js';

const THUMBNAIL_WIDTH = 64;

export function AttachedSketchRow({item}) {
  const {t} = useTranslation('sketches');
  const dispatch = useDispatch();
  const store = useStore();
  const sketch = useSelector(state => state.sketches[item.sketchId]);

  function reattachSketch() {
    // The toast can outlast the item and the sketch.
    const {items, sketches} = store.getState();
    if (items[item.id] && sketches[sketch.id]) {
      dispatch(setItemSketch(item.id, sketch.id));
    }
  }

  function detachSketch() {
    dispatch(setItemSketch(item.id, null));
    // Signed out, the user could not pick a built-in sketch again.
    showToast({
      title: t('detached'),
      action: {title: t('undo'), onPress: reattachSketch},
    });
  }

  if (!sketch) {
    return null;
  }
  return (
    <ListCard style={styles.card}>
      <ListRow
        isBold
        leading={<SketchView sketchId={sketch.id} width={THUMBNAIL_WIDTH} />}
        title={t('attached')}
        subtitle={sketch.title}
        trailing={
          <Button variant="link" title={t('detach')} onPress={detachSketch} />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({card: {paddingHorizontal: SPACING.sm}});
