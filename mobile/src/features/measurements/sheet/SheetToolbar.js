import {useNavigation} from '@react-navigation/native';
import {formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {
  estimateTextWidth,
  fitTextSize,
  getFontScale,
} from '../../../components/fitTextSize.js';
import {IconButton} from '../../../components/IconButton.js';
import {SketchView} from '../../../components/SketchView.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {scaleSize, SIZES, SPACING} from '../../../theme/index.js';

const SKETCH_WIDTH = scaleSize(54);
// The gutters, the gaps and two chips with their titles.
const CONTROLS_WIDTH = 232;
// The gutters, the gaps and two icon buttons.
const COMPACT_CONTROLS_WIDTH =
  2 * SPACING.lg + 3 * SPACING.sm + 2 * SIZES.touchTarget;
const STANDARD_SIZES = ['body', 'small', 'caption'];

function ToolbarButton({isCompact, title, ...buttonProps}) {
  return isCompact ? (
    <IconButton isFilled label={title} {...buttonProps} />
  ) : (
    <Chip title={title} {...buttonProps} />
  );
}

/** The item's sketch and standard, each a button to its editor. */
export function SheetToolbar({item, onOpenPointsMenu, commitAndRun}) {
  const {t, i18n} = useTranslation('measurements');
  const navigation = useNavigation();
  const standard = formatStandard(item, i18n.language);
  const standardText = standard ?? t('sheet.noStandard');
  const {width} = useWindowDimensions();
  const isCompact =
    SKETCH_WIDTH +
      estimateTextWidth(standardText, 'body') +
      CONTROLS_WIDTH * getFontScale() >
    width;
  const standardSize = fitTextSize(
    standardText,
    width - SKETCH_WIDTH - COMPACT_CONTROLS_WIDTH,
    STANDARD_SIZES,
  );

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
        <Text isBold size={standardSize} color={standard ? 'text' : 'warning'}>
          {standardText}
        </Text>
      </Touchable>
      <ToolbarButton
        isCompact={isCompact}
        icon="easel-outline"
        title={t('sheet.board')}
        onPress={() => openScreen('Blackboard')}
      />
      <ToolbarButton
        isCompact={isCompact}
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
