import {
  addBoundField,
  addManualField,
  addRule,
  addSketchBox,
  BLACKBOARD_LIMITS,
  BOUND_FIELD_KEYS,
  convertToColumn,
  getBlackboardTerm,
  hasTable,
  listElements,
  ROW_FIELD_KEYS,
} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip.js';
import {Notice} from '../../../components/Notice.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Sheet} from '../../../components/Sheet.js';
import {useServices} from '../../../hooks/useServices.js';
import {SPACING} from '../../../theme/index.js';
import {FieldLabelSheet} from './FieldLabelSheet.js';

function ChipSection({title, children}) {
  return (
    <View>
      <SectionLabel title={title} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** Adds an element and selects it. For a station, or beside a table, a measured value becomes a column. */
export function AddElementSheet({editor, isStation, onClose}) {
  const {t, i18n} = useTranslation('blackboards', {keyPrefix: 'custom'});
  const {crypto} = useServices();
  const [isNamingField, setIsNamingField] = useState(false);
  const {template} = editor;
  const unusedKeys = BOUND_FIELD_KEYS.filter(
    key => !template.fields.some(field => field.key === key),
  );
  const hasMaxFields = template.fields.length >= BLACKBOARD_LIMITS.fieldCount;
  const hasMaxRules = template.rules.length >= BLACKBOARD_LIMITS.ruleCount;
  const usesColumns = isStation || hasTable(template);

  function commitElement(key, changedTemplate) {
    onClose();
    editor.changeTemplate(changedTemplate);
    editor.selectElement(key);
  }

  function insertBoundField(key) {
    const changedTemplate = addBoundField(template, key);
    const field = listElements(changedTemplate).find(
      element => element.key === key,
    );
    const isColumn = usesColumns && ROW_FIELD_KEYS.includes(key);
    commitElement(
      key,
      isColumn ? convertToColumn(changedTemplate, field) : changedTemplate,
    );
  }

  function insertManualField(label) {
    const key = crypto.createUuid();
    commitElement(key, addManualField(template, {key, label}));
  }

  function insertRule({isVertical}) {
    const key = crypto.createUuid();
    commitElement(key, addRule(template, {key, isVertical}));
  }

  if (isNamingField) {
    return (
      <FieldLabelSheet
        title={t('manualField')}
        hint={t('manualFieldHint')}
        onSave={insertManualField}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('addTitle')} onClose={onClose}>
      {(hasMaxFields || hasMaxRules) && (
        <Notice message={t('limits', BLACKBOARD_LIMITS)} />
      )}
      {unusedKeys.length > 0 && (
        <ChipSection title={t('boundFields')}>
          {unusedKeys.map(key => (
            <Chip
              key={key}
              title={getBlackboardTerm(key, i18n.language)}
              isDisabled={hasMaxFields}
              onPress={() => insertBoundField(key)}
            />
          ))}
        </ChipSection>
      )}
      <ChipSection title={t('otherElements')}>
        <Chip
          icon="create-outline"
          title={t('manualField')}
          isDisabled={hasMaxFields}
          onPress={() => setIsNamingField(true)}
        />
        {!template.sketchBox && (
          <Chip
            icon="shapes-outline"
            title={t('sketchBox')}
            onPress={() => commitElement('sketch', addSketchBox(template))}
          />
        )}
        <Chip
          icon="swap-horizontal"
          title={t('horizontalRule')}
          isDisabled={hasMaxRules}
          onPress={() => insertRule({isVertical: false})}
        />
        <Chip
          icon="swap-vertical"
          title={t('verticalRule')}
          isDisabled={hasMaxRules}
          onPress={() => insertRule({isVertical: true})}
        />
      </ChipSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
