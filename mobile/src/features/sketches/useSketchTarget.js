import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {setItemSketch} from '../../store/sketches/sketchThunks.js';

/**
 * Returns a function that delivers a stored sketch and closes the picker.
 * `target` is `{itemId}` to attach it, or `{returnTo}` to hand it to that route.
 */
export function useSketchTarget({itemId, returnTo}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return function deliverSketch({id, title}, measuredItems = []) {
    if (returnTo) {
      navigation.popTo(
        returnTo,
        {pickedSketch: {id, title, measuredItems}},
        {merge: true},
      );
      return;
    }
    dispatch(setItemSketch(itemId, id));
    const {routes} = navigation.getState();
    const pickerIndex = routes.findIndex(
      route => route.name === 'SketchPicker',
    );
    navigation.pop(routes.length - pickerIndex);
  };
}
