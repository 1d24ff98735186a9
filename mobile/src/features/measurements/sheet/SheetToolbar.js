import {useNavigation} from '@react-navigation/native';
import {formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {SketchView} from '../../../components/SketchView.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {scaleSize, SIZES, SPACING} from '../../../theme/index.js';

const SKETCH_WIDTH = scaleSize(54);

/** The item's sketch and standard, each a button to its editor. */
export function SheetToolbar({item, onOpenPointsMenu, commitAndRun}) {
  const {t, i18n} = useTranslation('measurements');
  const navigation = useNavigation();
  const standard = formatStandard(item, i18n.language);
  const standardText = standard ?? t('sheet.noStandard');

  function openScreen(name, params) {
    commitAndRun(() => navigation.navigate(name, {itemId: item.id, ...params}));
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        label={t('sheet.sketch')}
        style={styles.target}
        onPress={() => openScreen('SketchPicker')}>
        <SketchView sketchId={item.sketchId} width={SKETCH_WIDTH} />
      </Touchable>
      <Touchable
        label={t('sheet.standard')}
        aria-valuetext={standardText}
        style={[styles.target, styles.standard]}
        onPress={() => openScreen('ItemForm', {workTypeId: item.workTypeId})}>
        <Text size="small" color="textMuted">
          {t('sheet.standard')}
        </Text>
        <Text isBold color={standard ? 'text' : 'warning'}>
          {standardText}
        </Text>
      </Touchable>
      <Chip
        icon="easel-outline"
        title={t('sheet.board')}
        onPress={() => openScreen('Blackboard')}
      />
      <Chip
        icon="add"
        title={t('sheet.points')}
        onPress={() => commitAndRun(onOpenPointsMenu)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  target: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
  standard: {flex: 1},
});
