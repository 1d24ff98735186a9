import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {deleteItem} from '../../../store/projects/deletionThunks.js';
import {
  selectItems,
  selectPhotosDeletedWithItem,
} from '../../../store/projects/projectSelectors.js';

/** Returns a stable function that opens an item's menu. */
export function useItemMenu(confirmDeletion) {
  const {t} = useTranslation('projects');
  const {navigate} = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();

  function openItemMenu({id: itemId, workTypeId, name}) {
    const items = selectItems(store.getState(), workTypeId);
    const deletion = {
      name,
      photoCount: selectPhotosDeletedWithItem(store.getState(), itemId).length,
      message: t('deletion.itemMessage'),
      createThunk: onProgress => deleteItem(itemId, onProgress),
    };

    showMenu({
      title: name,
      actions: [
        {
          icon: 'create-outline',
          title: t('itemForm.editTitle'),
          onPress: () => navigate('ItemForm', {workTypeId, itemId}),
        },
        {
          icon: 'shapes-outline',
          title: t('menu.sketch'),
          onPress: () => navigate('SketchPicker', {itemId}),
        },
        {
          icon: 'easel-outline',
          title: t('menu.blackboard'),
          onPress: () => navigate('Blackboard', {itemId}),
        },
        {
          icon: 'copy-outline',
          title: t('itemForm.copyTitle'),
          onPress: () =>
            navigate('ItemForm', {workTypeId, itemId, isCopy: true}),
        },
        items.length > 1 && {
          icon: 'swap-vertical',
          title: t('order.items'),
          onPress: () => navigate('ItemOrder', {workTypeId}),
        },
        {
          icon: 'trash-outline',
          title: t('menu.deleteItem'),
          isDestructive: true,
          onPress: () => confirmDeletion(deletion),
        },
      ],
    });
  }

  return useLatestCallback(openItemMenu);
}
