import {
  findOverlappingFieldKeys,
  getFieldLabel,
  isManualField,
  layoutBlackboard,
  listElements,
  updateElement,
} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {areEqualAsJson} from '../areEqualAsJson.js';

/** Gives each empty manual field `text`, so that its colour, size and alignment can be seen. */
function addSampleTexts(context, text) {
  const {snapshot, template} = context;
  const sampleTexts = template.fields
    .filter(isManualField)
    .map(({key}) => ({key, text}));
  // The layout takes the first text of a key, so typed texts win.
  const manualTexts = [...snapshot.manualTexts, ...sampleTexts];
  return {...context, snapshot: {...snapshot, manualTexts}};
}

function isValueShrunk(field, {textRuns}) {
  const valueRun = textRuns.find(
    run => run.fieldKey === field.key && !run.isLabel,
  );
  return Boolean(valueRun) && Math.round(valueRun.fontSize) < field.fontSize;
}

/** The editor's state for `template`. Each edit calls `onChange` with a new template. */
export function useEditor({preview, template, canEditRules = false, onChange}) {
  const {t, i18n} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const [selectedKey, setSelectedKey] = useState('actualValue');
  const {buildContext} = preview;
  const context = useMemo(
    () => addSampleTexts(buildContext(template), t('sampleText')),
    [buildContext, template, t],
  );
  const displayList = useMemo(() => layoutBlackboard(context), [context]);

  function getElementName(element) {
    if (element.type === 'field') {
      return getFieldLabel(element, i18n.language);
    }
    if (element.type === 'sketch') {
      return t('sketch');
    }
    const number = template.rules.findIndex(({key}) => key === element.key) + 1;
    return t(element.width === 0 ? 'verticalRule' : 'horizontalRule', {number});
  }

  const overlappingKeys = findOverlappingFieldKeys(displayList);
  const elements = listElements(template)
    .filter(element => canEditRules || element.type !== 'rule')
    .map(element => ({
      ...element,
      name: getElementName(element),
      isOverlapping: overlappingKeys.includes(element.key),
      isShrunk: isValueShrunk(element, displayList),
    }));

  function changeTemplate(changedTemplate) {
    if (!areEqualAsJson(changedTemplate, template)) {
      onChange(changedTemplate);
    }
  }

  return {
    template,
    context,
    elements,
    fixedRules: canEditRules ? [] : template.rules,
    selectedElement:
      elements.find(({key}) => key === selectedKey) ?? elements[0],
    sketchItem: preview.sketchItem,
    unsupportedCharacters: displayList.unsupportedCharacters,
    selectElement: setSelectedKey,
    changeTemplate,
    changeElement: (element, changes) =>
      changeTemplate(updateElement(template, element, changes)),
  };
}
