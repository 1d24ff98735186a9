import {formatStandard} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Header} from '../../../components/Header.js';
import {ReorderList} from '../../../components/ReorderList.js';
import {Screen} from '../../../components/Screen.js';
import {itemsReordered} from '../../../store/projects/itemsSlice.js';
import {
  selectItems,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';

export function ItemOrderScreen({route}) {
  const {workTypeId} = route.params;
  const {t, i18n} = useTranslation('projects');
  const dispatch = useDispatch();
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const items = useSelector(state => selectItems(state, workTypeId));
  return (
    <Screen
      header={<Header title={t('order.items')} subtitle={workType.name} />}>
      <ReorderList
        rows={items.map(item => ({
          id: item.id,
          title: item.name,
          subtitle: formatStandard(item, i18n.language),
        }))}
        onReorder={ids => dispatch(itemsReordered(ids))}
      />
    </Screen>
  );
}
