import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {
  selectItem,
  selectPhotosByPointId,
} from '../../../store/projects/projectSelectors.js';
import {useBulkAddActions} from '../points/useBulkAddActions.js';
import {usePointDeletion} from '../points/usePointDeletion.js';

/** The menus behind the sheet's "Points" chip and its header button. */
export function useSheetMenus({
  item,
  valueEntry: {activeCell, createUndoMenuAction},
  showPointMenu,
  openCamera,
  onAddPoint,
}) {
  const {id: itemId, workTypeId} = item;
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();
  const confirmDeletion = usePointDeletion();
  const {generateAction, importAction} = useBulkAddActions({
    workTypeId,
    itemId,
  });

  function createDeleteUnusedAction() {
    const photosByPointId = selectPhotosByPointId(store.getState(), workTypeId);
    const pointIds = selectItem(store.getState(), itemId)
      .points.filter(
        point => point.actualValue === null && !photosByPointId.has(point.id),
      )
      .map(point => point.id);
    const title = t('sheet.deleteUnusedTitle', {count: pointIds.length});
    return (
      pointIds.length > 0 && {
        icon: 'trash-outline',
        title: t('sheet.deleteUnused'),
        isDestructive: true,
        onPress: () =>
          confirmDeletion({
            title,
            message: t('sheet.deleteUnusedMessage'),
            itemId,
            pointIds,
          }),
      }
    );
  }

  function showPointsMenu() {
    showMenu({
      title: t('sheet.points'),
      subtitle: item.name,
      actions: [
        {
          icon: 'add-circle-outline',
          title: t('add.one'),
          subtitle: t('add.oneHint'),
          onPress: onAddPoint,
        },
        generateAction,
        importAction,
        item.points.length > 1 && {
          icon: 'swap-vertical',
          title: t('order.title'),
          onPress: () => navigation.navigate('PointOrder', {itemId}),
        },
        createDeleteUnusedAction(),
      ],
    });
  }

  function showSheetMenu() {
    const stationLabel = activeCell?.point.label;
    showMenu({
      title: item.name,
      actions: [
        createUndoMenuAction(),
        activeCell && {
          icon: 'ellipsis-horizontal-circle-outline',
          title: t('point.actions', {name: stationLabel}),
          subtitle: t('point.actionsHint'),
          onPress: () => showPointMenu(activeCell),
        },
        {
          icon: 'location-outline',
          title: t('sheet.byStation'),
          onPress: () =>
            navigation.replace('Station', {workTypeId, stationLabel}),
        },
        {
          icon: 'camera-outline',
          title: t('sheet.overviewPhoto'),
          subtitle: t('sheet.overviewPhotoHint'),
          onPress: () => openCamera({itemId, pointId: null}),
        },
        {icon: 'list', title: t('sheet.editPoints'), onPress: showPointsMenu},
        {
          icon: 'easel-outline',
          title: t('sheet.blackboard'),
          onPress: () => navigation.navigate('Blackboard', {itemId}),
        },
        {
          icon: 'create-outline',
          title: t('sheet.editItem'),
          onPress: () => navigation.navigate('ItemForm', {workTypeId, itemId}),
        },
      ],
    });
  }

  return {showPointsMenu, showSheetMenu};
}
