import {BOARD_COLORS, changeBoardColor} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../../components/ListCard.js';
import {OptionRow} from './OptionRow.js';

export function BoardColorControls({editor: {template, changeTemplate}}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  return (
    <ListCard>
      <OptionRow
        title={t('boardColor')}
        values={Object.keys(BOARD_COLORS)}
        value={template.boardColor}
        getTitle={boardColor => t(`colors.${boardColor}`)}
        onChange={boardColor =>
          changeTemplate(changeBoardColor(template, boardColor))
        }
      />
    </ListCard>
  );
}
