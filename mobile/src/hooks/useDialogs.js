import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/**
 * Returns two functions:
 * - `confirm({title, message, confirmTitle, cancelTitle, isDestructive})` resolves to a boolean.
 * - `showMenu({title, subtitle, actions})` lists `{icon, title, subtitle, isDestructive, isDisabled, onPress}`
 *   and skips falsy entries.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
