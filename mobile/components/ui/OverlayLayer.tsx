import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/context/useRequiredContext';

import { LayerStoreContext } from './OverlayHost';
import { useBackButton } from './useBackButton';

interface OverlayLayerProps {
  /** Called for Android's back button and a screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` in the OverlayHost while mounted. They see the app's contexts and the
 * screen's navigation, but no other context from inside the screen.
 */
export function OverlayLayer({ onClose, children }: OverlayLayerProps) {
  const store = useRequiredContext(LayerStoreContext, 'LayerStoreContext');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const id = useId();
  useBackButton(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      store.setState((layers) => new Map([...layers].filter(([key]) => key !== id)), true);
  }, [store, id]);

  // A layout effect, so that a controlled input gets its new value before the frame is drawn.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View role="dialog" onAccessibilityEscape={onClose} style={styles.layer}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    );
    store.setState((layers) => new Map(layers).set(id, content), true);
  }, [store, id, navigation, route, onClose, children]);

  return null;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
