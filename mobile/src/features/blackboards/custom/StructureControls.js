import {
  BLACKBOARD_LIMITS,
  changeLabelPosition,
  changeTableRowCount,
  convertToColumn,
  convertToSingleValue,
  getBlackboardTerm,
  isManualField,
  LABEL_POSITIONS,
  removeElement,
  renameField,
  ROW_FIELD_KEYS,
} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {SwitchRow} from '../../../components/SwitchRow.js';
import {OptionRow} from '../editor/controls/OptionRow.js';
import {StepperRow} from '../editor/controls/StepperRow.js';
import {FieldLabelSheet} from './FieldLabelSheet.js';

function RenameRow({field, onRename}) {
  const {t, i18n} = useTranslation('blackboards', {keyPrefix: 'custom'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueSource = isManualField(field)
    ? t('manualFieldHint')
    : t('boundFieldHint', {name: getBlackboardTerm(field.key, i18n.language)});

  return (
    <>
      <ListRow
        hasChevron
        title={t('renameField')}
        subtitle={valueSource}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FieldLabelSheet
          title={t('renameField')}
          initialName={field.name}
          onSave={onRename}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The changes to the selected element that only a custom blackboard allows. */
export function StructureControls({editor}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'custom'});
  const {template, selectedElement: element, changeTemplate} = editor;
  const isField = element.type === 'field';
  const isColumn = Boolean(element.rowCount);
  const convertField = isColumn ? convertToSingleValue : convertToColumn;

  return (
    <ListCard>
      {isField && (
        <RenameRow
          field={element}
          onRename={label =>
            changeTemplate(renameField(template, element, label))
          }
        />
      )}
      {isField && !isColumn && (
        <OptionRow
          title={t('labelPosition')}
          values={LABEL_POSITIONS}
          value={element.labelPosition}
          getTitle={position => t(`labelPositions.${position}`)}
          onChange={position =>
            changeTemplate(changeLabelPosition(template, element, position))
          }
        />
      )}
      {ROW_FIELD_KEYS.includes(element.key) && (
        <SwitchRow
          title={t('column')}
          subtitle={t('columnHint')}
          isOn={isColumn}
          onChange={() => changeTemplate(convertField(template, element))}
        />
      )}
      {isColumn && (
        <StepperRow
          title={t('rowCount')}
          value={element.rowCount}
          min={BLACKBOARD_LIMITS.minRowCount}
          max={BLACKBOARD_LIMITS.maxRowCount}
          onChange={rowCount =>
            changeTemplate(changeTableRowCount(template, rowCount))
          }
        />
      )}
      <ListRow
        icon="trash-outline"
        iconColor="danger"
        title={t('remove', {name: element.name})}
        titleColor="danger"
        onPress={() => changeTemplate(removeElement(template, element))}
      />
    </ListCard>
  );
}
