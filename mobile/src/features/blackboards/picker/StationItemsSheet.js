import {BLACKBOARD_LIMITS, listBoardItems} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {Sheet} from '../../../components/Sheet.js';

const {maxRowCount} = BLACKBOARD_LIMITS;

export function StationItemsSheet({
  preview: {workType, items, updateOwner},
  onClose,
}) {
  const {t} = useTranslation('blackboards');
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
    updateOwner({stationItemIds});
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
