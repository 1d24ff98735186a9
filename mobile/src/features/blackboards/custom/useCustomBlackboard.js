import {useNavigation} from '@react-navigation/native';
import {hasTable} from '@sokuten/core';
import {useDispatch} from 'react-redux';

import {useDiscardGuard} from '../../../hooks/useDiscardGuard.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {customBlackboardStored} from '../../../store/customBlackboards/customBlackboardsSlice.js';
import {useEditor} from '../editor/useEditor.js';
import {useHistory} from '../useHistory.js';

/**
 * The draft of a custom blackboard. A new one has no name yet, and saving it
 * makes it the board of the preview's owner.
 */
export function useCustomBlackboard(preview, initialTemplate) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {showError} = useErrorHandler();
  const history = useHistory(initialTemplate);
  const template = history.value;
  const editor = useEditor({
    preview,
    template,
    canEditRules: true,
    onChange: history.pushValue,
  });
  const allowLeaving = useDiscardGuard(history.canUndo);
  const isNew = template.name === '';
  const isTableMissing = preview.isStation && !hasTable(template);

  function saveTemplate(name) {
    try {
      dispatch(customBlackboardStored({...template, name}));
      if (isNew && !isTableMissing) {
        preview.updateOwner({
          blackboardTemplateId: template.id,
          blackboardEdits: null,
        });
      }
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return {editor, history, isNew, isTableMissing, saveTemplate};
}
