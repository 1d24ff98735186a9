import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {
  selectItem,
  selectPhotosByPointId,
  selectPhotosDeletedWithPoints,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {describeFillDown, useFillDown} from './useFillDown.js';
import {usePointDeletion} from './usePointDeletion.js';

/** Returns `showPointMenu({itemId, pointId})`. `listScreenActions(point)` adds the screen's own menu actions. */
export function usePointMenu({offerUndo, listScreenActions}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();
  const fillDown = useFillDown(offerUndo);
  const confirmDeletion = usePointDeletion();

  function createFillDownAction(item, point) {
    const placeholders = describeFillDown(item, point);
    if (point.designValue === null || placeholders.count === 0) {
      return null;
    }
    return {
      icon: 'arrow-down-circle-outline',
      title: t('point.fillDown'),
      subtitle: t('point.fillDownHint', placeholders),
      onPress: () => fillDown(item, point),
    };
  }

  function createViewPhotoAction({workTypeId}, point) {
    const {projectId} = selectWorkType(store.getState(), workTypeId);
    const photo = selectPhotosByPointId(store.getState(), workTypeId)
      .get(point.id)
      ?.at(-1);
    return (
      photo && {
        icon: 'image-outline',
        title: t('point.viewPhoto'),
        onPress: () =>
          navigation.navigate('PhotoDetail', {projectId, photoId: photo.id}),
      }
    );
  }

  function deletePoint(item, point) {
    const photos = selectPhotosDeletedWithPoints(
      store.getState(),
      item.workTypeId,
      [point.id],
    );
    confirmDeletion({
      title: t('point.deleteTitle', {label: point.label, count: photos.length}),
      message: t('point.deleteMessage', {itemName: item.name}),
      itemId: item.id,
      pointIds: [point.id],
    });
  }

  return function showPointMenu({itemId, pointId}) {
    // Read from the store: the keypad's draft was committed after the last render.
    const item = selectItem(store.getState(), itemId);
    const point = item.points.find(({id}) => id === pointId);
    showMenu({
      title: point.label,
      subtitle: item.name,
      actions: [
        createViewPhotoAction(item, point),
        createFillDownAction(item, point),
        ...listScreenActions(point),
        {
          icon: 'trash-outline',
          title: t('point.delete'),
          isDestructive: true,
          onPress: () => deletePoint(item, point),
        },
      ],
    });
  };
}
