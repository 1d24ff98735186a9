import {BLACKBOARD_LIMITS, getFrameBox} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../../components/IconButton.js';
import {ListCard} from '../../../../components/ListCard.js';
import {ControlRow} from './ControlRow.js';
import {StepperRow} from './StepperRow.js';

// In board units.
const MOVE_STEP = 4;
const RESIZE_STEP = 8;

const OFFSETS_BY_DIRECTION = {
  back: {x: -MOVE_STEP, y: 0},
  up: {x: 0, y: -MOVE_STEP},
  down: {x: 0, y: MOVE_STEP},
  forward: {x: MOVE_STEP, y: 0},
};

/** Moves and resizes the selected element without a gesture. */
export function BoxControls({editor}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const {template, selectedElement: element} = editor;
  const frame = getFrameBox(template);
  // A rule has one dimension.
  const dimensions = ['width', 'height'].filter(
    dimension => element[dimension] > 0,
  );

  return (
    <ListCard>
      <ControlRow title={t('move')}>
        {Object.entries(OFFSETS_BY_DIRECTION).map(([direction, offset]) => (
          <IconButton
            key={direction}
            isFilled
            icon={`arrow-${direction}`}
            label={t(`moves.${direction}`)}
            onPress={() =>
              editor.changeElement(element, {
                x: element.x + offset.x,
                y: element.y + offset.y,
              })
            }
          />
        ))}
      </ControlRow>
      {dimensions.map(dimension => (
        <StepperRow
          key={dimension}
          title={t(element.type === 'rule' ? 'ruleLength' : dimension)}
          value={element[dimension]}
          min={BLACKBOARD_LIMITS.minElementSize}
          max={frame[dimension]}
          step={RESIZE_STEP}
          onChange={length =>
            editor.changeElement(element, {[dimension]: length})
          }
        />
      ))}
    </ListCard>
  );
}
