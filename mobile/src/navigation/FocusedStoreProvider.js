import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Provider, useStore} from 'react-redux';

function createFocusedStore(store, navigation) {
  return {
    ...store,
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(
        () => navigation.isFocused() && listener(),
      );
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

/**
 * Defers store updates while its screen is covered. Otherwise each entry on the
 * sheet would rebuild the ledger and the report beneath it.
 */
function FocusedStoreProvider({children}) {
  const store = useStore();
  const navigation = useNavigation();
  const [focusedStore] = useState(() => createFocusedStore(store, navigation));
  return <Provider store={focusedStore}>{children}</Provider>;
}

/** A screen `layout` for React Navigation. */
export function renderWithFocusedStore({children}) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
