import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {setItemSketch} from '../../store/sketches/sketchThunks.js';

/**
 * Returns a function that submits a stored sketch and closes the picker.
 * `target` is `{itemId}` to attach it, or `{returnTo}` to pass it to that route as `pickedSketch`.
 */
export function useSketchTarget({itemId, returnTo}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return function submitSketch({id, title}, measuredItems = []) {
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
