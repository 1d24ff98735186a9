import {ALIGNMENTS, BLACKBOARD_LIMITS, changeFontSize} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../../components/ListCard.js';
import {ColorPalette} from './ColorPalette.js';
import {OptionRow} from './OptionRow.js';
import {StepperRow} from './StepperRow.js';

const FONT_SIZE_STEP = 2;

export function TextControls({editor}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const {template, selectedElement: field} = editor;

  return (
    <ListCard>
      <ColorPalette
        boardColor={template.boardColor}
        value={field.color}
        onChange={color => editor.changeElement(field, {color})}
      />
      <StepperRow
        title={t('fontSize')}
        subtitle={field.isShrunk && t('shrunk')}
        value={field.fontSize}
        min={BLACKBOARD_LIMITS.minFontSize}
        max={BLACKBOARD_LIMITS.maxFontSize}
        step={FONT_SIZE_STEP}
        onChange={fontSize =>
          editor.changeTemplate(changeFontSize(template, field, fontSize))
        }
      />
      <OptionRow
        title={t('align')}
        values={ALIGNMENTS}
        value={field.align}
        getTitle={align => t(`alignments.${align}`)}
        onChange={align => editor.changeElement(field, {align})}
      />
    </ListCard>
  );
}
