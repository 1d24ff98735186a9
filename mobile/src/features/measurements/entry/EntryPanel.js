import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../../components/Button.js';
import {DraftError} from '../../../components/DraftError.js';
import {Keypad} from '../../../components/Keypad.js';
import {KeypadReadout} from '../../../components/KeypadReadout.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {formatCellName, getRowTitle} from './cells.js';

/** The keypad for the active cell of `valueEntry`, or without one a button that calls `onShow`. */
export function EntryPanel({valueEntry, onShow, onNext, onPhotograph}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const {bottom: bottomInset} = useSafeAreaInsets();
  const {activeCell, mode, commitAndRun, pressKey, selectCell} = valueEntry;

  if (activeCell === null) {
    return (
      <Button
        title={t('keypad.show')}
        icon="keypad"
        style={styles.showButton}
        onPress={onShow}
      />
    );
  }

  const {item, point, field, draft} = activeCell;
  // The panel's colour continues under the home bar.
  const insetStyle = {
    marginBottom: -bottomInset,
    paddingBottom: bottomInset + SPACING.sm,
  };
  return (
    <View style={[styles.panel, insetStyle]}>
      <View style={styles.readout}>
        <DraftError draft={draft} />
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
        primaryAction={{
          title: t('keypad.photograph'),
          icon: 'camera',
          onPress: () => commitAndRun(onPhotograph),
        }}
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
  showButton: {marginHorizontal: SPACING.lg, marginVertical: SPACING.md},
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
