import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {deleteWorkType} from '../../../store/projects/deletionThunks.js';
import {
  selectItems,
  selectWorkTypes,
} from '../../../store/projects/projectSelectors.js';

/** Returns the function that opens a work type's menu. */
export function useWorkTypeMenu(confirmDeletion) {
  const {t} = useTranslation('projects');
  const {navigate} = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();

  return function openWorkTypeMenu({id: workTypeId, projectId, name}) {
    const workTypes = selectWorkTypes(store.getState(), projectId);
    const items = selectItems(store.getState(), workTypeId);
    const deletion = {
      name,
      photoCount: items.flatMap(item => item.photos).length,
      message: t('deletion.workTypeMessage'),
      createThunk: onProgress => deleteWorkType(workTypeId, onProgress),
    };

    showMenu({
      title: name,
      actions: [
        {
          icon: 'create-outline',
          title: t('workTypeForm.editTitle'),
          onPress: () => navigate('WorkTypeForm', {projectId, workTypeId}),
        },
        items.length > 0 && {
          icon: 'clipboard-outline',
          title: t('menu.importPoints'),
          onPress: () => navigate('ImportPoints', {workTypeId}),
        },
        items.length > 0 && {
          icon: 'list-outline',
          title: t('menu.generatePoints'),
          onPress: () => navigate('GeneratePoints', {workTypeId}),
        },
        {
          icon: 'copy-outline',
          title: t('workTypeForm.copyTitle'),
          onPress: () =>
            navigate('WorkTypeForm', {projectId, workTypeId, isCopy: true}),
        },
        items.length > 1 && {
          icon: 'swap-vertical',
          title: t('order.items'),
          onPress: () => navigate('ItemOrder', {workTypeId}),
        },
        workTypes.length > 1 && {
          icon: 'layers-outline',
          title: t('order.workTypes'),
          onPress: () => navigate('WorkTypeOrder', {projectId}),
        },
        {
          icon: 'trash-outline',
          title: t('menu.deleteWorkType'),
          isDestructive: true,
          onPress: () => confirmDeletion(deletion),
        },
      ],
    });
  };
}
