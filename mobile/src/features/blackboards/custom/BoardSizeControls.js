import {BLACKBOARD_LIMITS, getMinimumBoardSize} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/ListCard.js';
import {StepperRow} from '../editor/controls/StepperRow.js';

// In board units. One step makes room for a new field.
const RESIZE_STEP = 36;

export function BoardSizeControls({editor: {template, changeTemplate}}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'custom.boardSize'});
  const minimumSize = getMinimumBoardSize(template);

  return (
    <ListCard>
      {['width', 'height'].map(dimension => (
        <StepperRow
          key={dimension}
          title={t(dimension)}
          value={template[dimension]}
          min={minimumSize[dimension]}
          max={BLACKBOARD_LIMITS.maxBoardSize}
          step={RESIZE_STEP}
          onChange={length =>
            changeTemplate({...template, [dimension]: length})
          }
        />
      ))}
    </ListCard>
  );
}
