import {useSafeAreaHeight} from './useSafeAreaHeight.js';

// Below this height, a keypad or a tall footer leaves a list fewer than three rows.
const MIN_REGULAR_HEIGHT = 640;

export function useIsShortScreen() {
  return useSafeAreaHeight() < MIN_REGULAR_HEIGHT;
}
