import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

import {selectItem} from '../store/projects/projectSelectors.js';

/** Returns a function that opens the camera on the point, station or overview that a photo shows. */
export function useRetake() {
  const navigation = useNavigation();
  const store = useStore();

  return function retakePhoto({itemId, pointId, pointIds}) {
    if (pointIds.length <= 1) {
      navigation.navigate('Camera', {itemId, pointId});
      return;
    }
    const {workTypeId, points} = selectItem(store.getState(), itemId);
    const {label} = points.find(point => point.id === pointId);
    navigation.navigate('Camera', {workTypeId, stationLabel: label});
  };
}
