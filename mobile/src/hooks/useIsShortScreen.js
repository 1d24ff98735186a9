import {useWindowDimensions} from 'react-native';

// Below this height, a keypad or a tall footer leaves a list fewer than three rows.
const MIN_REGULAR_HEIGHT = 640;

export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
