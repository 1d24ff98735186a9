import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The window's height between the system bars. */
export function useSafeAreaHeight() {
  const {top, bottom} = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}
