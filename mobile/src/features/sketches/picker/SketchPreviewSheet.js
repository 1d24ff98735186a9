import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge.js';
import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {NameSheet} from '../../../components/NameSheet.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Sheet} from '../../../components/Sheet.js';
import {useDialogs} from '../../../hooks/useDialogs.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useTask} from '../../../hooks/useTask.js';
import {
  selectItemsWithSketch,
  sketchRenamed,
} from '../../../store/sketches/sketchesSlice.js';
import {
  deleteSketch,
  storePackSketch,
} from '../../../store/sketches/sketchThunks.js';
import {createStyles, RADII, SPACING} from '../../../theme/index.js';
import {useSketchTarget} from '../useSketchTarget.js';
import {
  getSketchTitle,
  isPackSketch,
  listMeasuredItems,
} from './pickerSketches.js';
import {SketchPicture} from './SketchPicture.js';

function MeasuredItems({items}) {
  const {t} = useTranslation('sketches');
  const styles = useStyles();
  return (
    <View>
      <SectionLabel title={t('measuredItems')} />
      <View style={styles.badges}>
        {items.map(({name}) => (
          <Badge key={name} title={name} />
        ))}
      </View>
    </View>
  );
}

function UserSketchActions({sketch, onRename, onClose}) {
  const {t} = useTranslation('sketches');
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const {showError} = useErrorHandler();
  const itemCount = useSelector(
    state => selectItemsWithSketch(state, sketch.id).length,
  );

  async function confirmDeletion() {
    onClose();
    const isConfirmed = await confirm({
      title: t('deletion.title', {title: sketch.title}),
      message: t('deletion.message', {count: itemCount}),
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSketch(sketch)).catch(showError);
    }
  }

  return (
    <ButtonRow>
      <Button variant="secondary" title={t('rename')} onPress={onRename} />
      <Button variant="danger" title={t('delete')} onPress={confirmDeletion} />
    </ButtonRow>
  );
}

/** Enlarges `sketch` on a blackboard, and submits it to `target` when the user confirms. */
export function SketchPreviewSheet({sketch, isLocked, target, onClose}) {
  const {t, i18n} = useTranslation('sketches');
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const submitSketch = useSketchTarget(target);
  const task = useTask();
  const [isRenaming, setIsRenaming] = useState(false);
  const measuredItems = listMeasuredItems(sketch, i18n.language);

  async function chooseSketch({signal}) {
    const record = isPackSketch(sketch)
      ? await dispatch(storePackSketch(sketch, i18n.language))
      : sketch;
    if (!signal.aborted) {
      onClose();
      submitSketch(record, measuredItems);
    }
  }

  function openRegistration() {
    onClose();
    navigation.navigate('Welcome');
  }

  if (isRenaming) {
    return (
      <NameSheet
        title={t('rename')}
        label={t('name')}
        initialName={sketch.title}
        onSave={title => dispatch(sketchRenamed({id: sketch.id, title}))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={getSketchTitle(sketch, i18n.language)}
      subtitle={
        isPackSketch(sketch)
          ? sketch.category[i18n.language]
          : t('userSketches')
      }
      footer={
        isLocked ? (
          <Button
            icon="lock-closed-outline"
            title={t('locked.action')}
            onPress={openRegistration}
          />
        ) : (
          <Button
            title={t('use')}
            isBusy={task.isRunning}
            onPress={() => task.run(chooseSketch)}
          />
        )
      }
      onClose={onClose}>
      <View style={styles.board}>
        <SketchPicture sketch={sketch} color="onBoard" />
      </View>
      {isPackSketch(sketch) ? (
        <MeasuredItems items={measuredItems} />
      ) : (
        <UserSketchActions
          sketch={sketch}
          onRename={() => setIsRenaming(true)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  board: {
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.board,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
}));
