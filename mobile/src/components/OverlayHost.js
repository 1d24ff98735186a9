import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const OverlayStackContext = createContext(null);

/**
 * Draws sheets and dialogs above `children`, and hides `children` from screen
 * readers meanwhile. Native modals are not used: they cover toasts, lose
 * gestures on Android, and on iOS cannot open while another one closes.
 */
export function OverlayHost({children}) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayStackContext value={{overlayIds, setOverlayIds}}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={overlayIds.length > 0}
          style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/** Registers an overlay while it is mounted. `isCovered` is true while a later one is open. */
export function useOverlayRegistration() {
  const id = useId();
  const {overlayIds, setOverlayIds} = useContext(OverlayStackContext);
  useEffect(() => {
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOverlayIds]);
  return {isCovered: overlayIds.slice(0, -1).includes(id)};
}

const styles = StyleSheet.create({content: {flex: 1}});
