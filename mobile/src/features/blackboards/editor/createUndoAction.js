/** Returns the Header action that undoes the last change of `history`. */
export function createUndoAction(history, t) {
  return {
    icon: 'arrow-undo-outline',
    label: t('undo'),
    isDisabled: !history.canUndo,
    onPress: history.undoChange,
  };
}
