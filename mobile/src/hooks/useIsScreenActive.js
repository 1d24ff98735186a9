import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {useAppStateChange} from './useAppStateChange.js';

/** Whether the screen has the focus and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(true);
  useAppStateChange(appState => setIsInForeground(appState !== 'background'));
  return isFocused && isInForeground;
}
