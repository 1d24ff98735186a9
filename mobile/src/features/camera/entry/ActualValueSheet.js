import {
  appendUnit,
  applyKey,
  createDraft,
  formatStandard,
  formatValue,
  getDraftValue,
  isOutlier,
} from '@sokuten/core';
import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {DraftError} from '../../../components/DraftError.js';
import {Keypad} from '../../../components/Keypad.js';
import {KeypadReadout} from '../../../components/KeypadReadout.js';
import {Sheet} from '../../../components/Sheet.js';
import {useAppStateChange} from '../../../hooks/useAppStateChange.js';
import {useOutlierConfirmation} from '../../../hooks/useOutlierConfirmation.js';
import {useTask} from '../../../hooks/useTask.js';
import {pointValueEntered} from '../../../store/projects/itemsSlice.js';
import {SPACING} from '../../../theme/index.js';
import {NarrowReadout} from './NarrowReadout.js';

const FIELD = 'actualValue';

/** Closing the sheet in any way commits the typed value. In landscape the readout is beside the keypad, so that all keys fit. */
export function ActualValueSheet({item, point, mode, isLandscape, onClose}) {
  const {t, i18n} = useTranslation('camera');
  const dispatch = useDispatch();
  const confirmOutlier = useOutlierConfirmation();
  const commitTask = useTask();
  const [draft, pressKey] = useReducer(
    applyKey,
    point.actualValue,
    createDraft,
  );
  const value = getDraftValue(draft);
  const editedPoint = {...point, actualValue: value};
  const hasChanged = value !== point.actualValue;

  function commitValue() {
    if (hasChanged) {
      dispatch(
        pointValueEntered({
          itemId: item.id,
          pointId: point.id,
          field: FIELD,
          value,
          mode,
        }),
      );
    }
  }

  function finishEditing() {
    commitTask.run(async () => {
      const needsConfirmation = hasChanged && isOutlier(item, editedPoint);
      if (
        !needsConfirmation ||
        (await confirmOutlier(item, editedPoint, FIELD))
      ) {
        commitValue();
        onClose();
      }
    });
  }

  useAppStateChange(appState => {
    if (appState !== 'active') {
      commitTask.run(commitValue);
    }
  });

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
            <NarrowReadout item={item} point={editedPoint} draft={draft} />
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
