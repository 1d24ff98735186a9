import {BLACKBOARD_LIMITS, listBoardItems} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectItems,
  selectWorkType,
} from '../store/projects/projectSelectors.js';
import {workTypeUpdated} from '../store/projects/workTypesSlice.js';
import {Button} from './Button.js';
import {ButtonRow} from './ButtonRow.js';
import {ChoiceRow} from './ChoiceRow.js';
import {Sheet} from './Sheet.js';

const {maxRowCount} = BLACKBOARD_LIMITS;

/** Chooses the items that the work type's station board shows. */
export function StationItemsSheet({workTypeId, onClose}) {
  const {t} = useTranslation('blackboards');
  const dispatch = useDispatch();
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const items = useSelector(state => selectItems(state, workTypeId));
  const [checkedIds, setCheckedIds] = useState(() =>
    listBoardItems(workType, items)
      .slice(0, maxRowCount)
      .map(item => item.id),
  );

  function toggleItem(itemId) {
    setCheckedIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );
  }

  /** Null shows every item, including those added later. */
  function saveItemIds(stationItemIds) {
    onClose();
    dispatch(workTypeUpdated({id: workTypeId, changes: {stationItemIds}}));
  }

  return (
    <Sheet
      title={t('station.itemsTitle')}
      subtitle={t('station.checkedCount', {
        checkedCount: checkedIds.length,
        limit: maxRowCount,
      })}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            title={t('station.showAll')}
            onPress={() => saveItemIds(null)}
          />
          <Button
            title={t('save')}
            isDisabled={checkedIds.length === 0}
            onPress={() =>
              saveItemIds(checkedIds.length < items.length ? checkedIds : null)
            }
          />
        </ButtonRow>
      }
      onClose={onClose}>
      <View>
        {items.map(({id, name}) => (
          <ChoiceRow
            key={id}
            title={name}
            isChecked={checkedIds.includes(id)}
            isDisabled={
              !checkedIds.includes(id) && checkedIds.length === maxRowCount
            }
            onPress={() => toggleItem(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
