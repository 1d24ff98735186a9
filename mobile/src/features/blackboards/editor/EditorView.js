import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {SPACING} from '../../../theme/index.js';
import {BoardColorControls} from './controls/BoardColorControls.js';
import {ElementControls} from './controls/ElementControls.js';
import {EditorCanvas} from './EditorCanvas.js';

function getWarning({elements, unsupportedCharacters}, t) {
  const overlappingNames = elements
    .filter(element => element.isOverlapping)
    .map(element => element.name);
  if (overlappingNames.length > 0) {
    return t('overlap', {names: overlappingNames.join(t('nameSeparator'))});
  }
  if (unsupportedCharacters.length > 0) {
    return t('unsupportedCharacters', {
      characters: unsupportedCharacters.join(' '),
    });
  }
  return null;
}

/** A warning replaces the hint, so that the controls do not move under the finger. */
function StatusLine({editor}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const warning = getWarning(editor, t);
  const hint = t(editor.selectedElement ? 'dragHint' : 'emptyHint');

  return (
    <View aria-live="polite" style={styles.status}>
      {warning && <Icon name="warning" size="small" color="warning" />}
      <Text
        size="small"
        color={warning ? 'warning' : 'textMuted'}
        numberOfLines={2}
        style={styles.statusText}>
        {warning ?? hint}
      </Text>
    </View>
  );
}

/** The board above its scrolling controls. `children` are further controls. */
export function EditorView({editor, notice, children}) {
  return (
    <>
      <EditorCanvas editor={editor} />
      <StatusLine editor={editor} />
      <ScrollView contentContainerStyle={styles.controls}>
        {notice}
        {editor.selectedElement && <ElementControls editor={editor} />}
        {children}
        <BoardColorControls editor={editor} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  statusText: {flexShrink: 1},
  controls: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
