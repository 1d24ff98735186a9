import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const OverlayCountContext = createContext(null);

/**
 * Draws sheets and dialogs above `children`, and hides `children` from screen
 * readers meanwhile. Native modals are not used: they cover toasts, lose
 * gestures on Android, and on iOS cannot open while another one closes.
 */
export function OverlayHost({children}) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={overlayCount > 0}
          style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration() {
  const setOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({content: {flex: 1}});
