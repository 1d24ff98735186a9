import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/**
 * Returns two functions:
 * - `confirm(options)` takes the props of ConfirmationDialog and resolves to a boolean.
 * - `showMenu({title, subtitle, actions})` lists `{icon, title, subtitle, isDestructive, isDisabled, onPress}`
 *   and skips falsy entries.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
