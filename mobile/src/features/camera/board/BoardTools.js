import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {useBackButton} from '../../../hooks/useBackButton.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';

const CELL_WIDTHS = {landscape: '50%', portrait: '25%'};

function ToolButton({
  icon,
  title,
  label = title,
  isSelected,
  isPrimary,
  isDisabled,
  onPress,
}) {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        isSelected && styles.selectedButton,
        isPrimary && styles.primaryButton,
      ]}
      onPress={onPress}>
      <Icon name={icon} size="large" color={color} />
      <Text
        isBold
        size="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {title}
      </Text>
    </Touchable>
  );
}

/** A button for each gesture on the board. It replaces the shutter controls, so that the frame stays in view. */
export function BoardTools({camera}) {
  const {t} = useTranslation('camera');
  const styles = useStyles();
  const {board, options, orientation} = camera;
  const {isBoardHidden, isBoardLocked} = options;
  const isPlacementDisabled =
    isBoardHidden || isBoardLocked || !board.placement;
  useBackButton(camera.closePanel);

  const tools = [
    {
      icon: 'contract',
      title: t('board.smaller'),
      isDisabled: isPlacementDisabled,
      onPress: board.shrinkBoard,
    },
    {
      icon: 'expand',
      title: t('board.larger'),
      isDisabled: isPlacementDisabled,
      onPress: board.enlargeBoard,
    },
    {
      icon: 'move',
      title: t('board.corner'),
      label: t('board.cornerLabel'),
      isDisabled: isPlacementDisabled,
      onPress: board.moveToNextCorner,
    },
    {
      icon: isBoardLocked ? 'lock-open-outline' : 'lock-closed-outline',
      title: t(isBoardLocked ? 'board.unlock' : 'board.lock'),
      isSelected: isBoardLocked,
      onPress: options.toggleBoardLock,
    },
    {
      icon: isBoardHidden ? 'eye-outline' : 'eye-off-outline',
      title: t(isBoardHidden ? 'board.show' : 'board.hide'),
      isSelected: isBoardHidden,
      onPress: options.toggleBoardVisibility,
    },
    {
      icon: 'create-outline',
      title: t('board.values'),
      onPress: () => camera.openPanel('entry'),
    },
    {
      icon: 'grid-outline',
      title: t('board.template'),
      onPress: camera.openTemplates,
    },
    {
      icon: 'checkmark',
      title: t('done'),
      isPrimary: true,
      onPress: camera.closePanel,
    },
  ];

  return (
    <View role="toolbar" aria-label={t('board.tools')} style={styles.grid}>
      {tools.map((tool, index) => (
        <View
          key={index}
          style={[styles.cell, {width: CELL_WIDTHS[orientation]}]}>
          <ToolButton {...tool} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
  },
  cell: {padding: SPACING.xs / 2},
  button: {
    height: SIZES.key + SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  selectedButton: {
    borderWidth: SIZES.border,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
  primaryButton: {backgroundColor: colors.accent},
}));
