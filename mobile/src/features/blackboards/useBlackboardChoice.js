import {useNavigation} from '@react-navigation/native';
import {
  extractBlackboardEdits,
  findBuiltInTemplate,
  getTemplateName,
  resolveTemplate,
} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useDialogs} from '../../hooks/useDialogs.js';
import {useDiscardGuard} from '../../hooks/useDiscardGuard.js';
import {useErrorHandler} from '../../hooks/useErrorHandler.js';
import {selectCustomBlackboard} from '../../store/customBlackboards/customBlackboardsSlice.js';
import {selectIsLicenseActive} from '../../store/license/licenseSelectors.js';
import {areEqualAsJson} from './areEqualAsJson.js';
import {useHistory} from './useHistory.js';

function createChoice(blackboardTemplateId, blackboardEdits) {
  return {blackboardTemplateId, blackboardEdits};
}

/** Returns the `template` that `choice` draws, which is `originalTemplate` with `edits`. */
function useResolvedChoice(choice, {owner: {sketchId}, stationRowCount}) {
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const customTemplate = useSelector(state =>
    selectCustomBlackboard(state, choice.blackboardTemplateId),
  );

  return useMemo(() => {
    const resolved = resolveTemplate({
      owner: {...choice, sketchId},
      customTemplate,
      isLicenseActive,
      stationRowCount,
    });
    const originalTemplate =
      findBuiltInTemplate(resolved.template.id) ?? customTemplate;
    const edits = extractBlackboardEdits(originalTemplate, resolved.template);
    return {...resolved, originalTemplate, edits};
  }, [choice, customTemplate, isLicenseActive, sketchId, stationRowCount]);
}

/** The unsaved choice of a template and its edits for the owner of `preview`. */
export function useBlackboardChoice(preview) {
  const {t, i18n} = useTranslation('blackboards');
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {showError} = useErrorHandler();
  const {owner} = preview;
  const storedChoice = createChoice(
    owner.blackboardTemplateId,
    owner.blackboardEdits,
  );
  const history = useHistory(storedChoice);
  // Trying another template keeps the edits of the one before.
  const [editsByTemplateId, setEditsByTemplateId] = useState({});
  const {template, originalTemplate, edits, isCustomTemplateLocked} =
    useResolvedChoice(history.value, preview);
  const allowLeaving = useDiscardGuard(
    !areEqualAsJson(history.value, storedChoice),
  );

  function getEdits(templateId) {
    return templateId === template.id
      ? edits
      : (editsByTemplateId[templateId] ?? null);
  }

  function selectTemplate(templateId) {
    setEditsByTemplateId({...editsByTemplateId, [template.id]: edits});
    history.resetHistory(createChoice(templateId, getEdits(templateId)));
  }

  function changeTemplate(editedTemplate) {
    history.pushValue(
      createChoice(
        template.id,
        extractBlackboardEdits(originalTemplate, editedTemplate),
      ),
    );
  }

  function confirmReplacement() {
    return confirm({
      title: t('replace.title'),
      message: t('replace.message', {
        name: getTemplateName(preview.template, i18n.language),
      }),
      confirmTitle: t('replace.confirm'),
    });
  }

  async function saveChoice() {
    const isReplacingEdits =
      owner.blackboardEdits !== null && template.id !== preview.template.id;
    if (isReplacingEdits && !(await confirmReplacement())) {
      return;
    }
    try {
      preview.updateOwner(history.value);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return {
    template,
    history,
    isCustomTemplateLocked,
    isEdited: edits !== null,
    getEdits,
    selectTemplate,
    changeTemplate,
    resetEdits: () => changeTemplate(originalTemplate),
    saveChoice,
  };
}
