import {isPassedByRounding} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DraftError} from '../../../components/DraftError.js';
import {Keypad} from '../../../components/Keypad.js';
import {KeypadReadout} from '../../../components/KeypadReadout.js';
import {Text} from '../../../components/Text.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {listPointsBelow, useFillDown} from '../points/useFillDown.js';
import {formatCellName, getRowTitle} from './cells.js';

/**
 * The keypad for the active cell of `valueEntry`. On a design value with none
 * below it, as after generating points, the main key fills it down.
 */
export function EntryPanel({
  valueEntry,
  onNext,
  onPhotograph,
  getCellAfterFillDown,
}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const {bottom: bottomInset} = useSafeAreaInsets();
  const {activeCell, mode, commitAndRun, pressKey, selectCell} = valueEntry;
  const {item, point, field, draft, draftPoint} = activeCell;
  const fillDown = useFillDown(valueEntry.offerUndo);

  function getPrimaryAction() {
    const pointsBelow =
      field === 'designValue' ? listPointsBelow(item, point) : [];
    const canFillDown =
      pointsBelow.length > 0 &&
      pointsBelow.every(({designValue}) => designValue === null);
    if (!canFillDown) {
      return {
        title: t('keypad.photograph'),
        icon: 'camera',
        onPress: () => commitAndRun(onPhotograph),
      };
    }
    return {
      title: t('keypad.fillDown'),
      icon: 'arrow-down-circle',
      isDisabled: draftPoint.designValue === null,
      onPress: () =>
        selectCell(getCellAfterFillDown(), () => fillDown(item, draftPoint)),
    };
  }

  // The panel's colour continues under the home bar.
  const insetStyle = {
    marginBottom: -bottomInset,
    paddingBottom: bottomInset + SPACING.sm,
  };
  return (
    <View style={[styles.panel, insetStyle]}>
      <View style={styles.readout}>
        <DraftError draft={draft} />
        {isPassedByRounding(item, draftPoint) && (
          <Text role="alert" size="small" color="warning">
            {t('keypad.passedByRounding')}
          </Text>
        )}
        <KeypadReadout
          caption={formatCellName(t, getRowTitle(mode, activeCell), field)}
          item={item}
          point={point}
          field={field}
          draft={draft}
          onHide={() => selectCell(null)}
        />
      </View>
      <Keypad
        primaryAction={getPrimaryAction()}
        secondaryAction={{
          title: t('keypad.next'),
          icon: 'arrow-down',
          onPress: onNext,
        }}
        onKey={pressKey}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  readout: {paddingHorizontal: SPACING.sm},
}));
