import {appendUnit, formatStandard, formatValue} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DraftError} from '../../../components/DraftError.js';
import {Keypad} from '../../../components/Keypad.js';
import {KeypadReadout} from '../../../components/KeypadReadout.js';
import {Sheet} from '../../../components/Sheet.js';
import {useValueDraft} from '../../../hooks/useValueDraft.js';
import {useValueUndo} from '../../../hooks/useValueUndo.js';
import {SPACING} from '../../../theme/index.js';
import {NarrowReadout} from './NarrowReadout.js';

const FIELD = 'actualValue';

/** Closing the sheet in any way commits the typed value. In landscape the readout is beside the keypad, so that all keys fit. */
export function ActualValueSheet({item, point, mode, isLandscape, onClose}) {
  const {t, i18n} = useTranslation('camera');
  const {offerUndo} = useValueUndo();
  const {draft, draftPoint, pressKey, commitAndRun} = useValueDraft({
    item,
    point,
    field: FIELD,
    mode,
    offerUndo,
  });
  const finishEditing = () => commitAndRun(onClose);

  const designText =
    point.designValue &&
    t('entry.design', {
      value: appendUnit(formatValue(point.designValue), item.unit),
    });
  return (
    <Sheet
      title={`${point.label} · ${item.name}`}
      subtitle={[designText, formatStandard(item, i18n.language)]
        .filter(Boolean)
        .join(' · ')}
      onClose={finishEditing}>
      <View style={[styles.stack, isLandscape && styles.row]}>
        <View style={[styles.stack, isLandscape && styles.readoutColumn]}>
          <DraftError draft={draft} />
          {isLandscape ? (
            <NarrowReadout item={item} point={draftPoint} draft={draft} />
          ) : (
            <KeypadReadout
              caption={t('entry.actualValue')}
              item={item}
              point={point}
              field={FIELD}
              draft={draft}
            />
          )}
        </View>
        <View style={isLandscape && styles.keypadColumn}>
          <Keypad
            primaryAction={{
              title: t('done'),
              icon: 'checkmark',
              onPress: finishEditing,
            }}
            onKey={pressKey}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  readoutColumn: {flex: 1},
  keypadColumn: {flex: 2},
});
