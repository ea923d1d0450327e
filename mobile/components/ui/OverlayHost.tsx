import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The content of each open layer by id, in opening order. */
type LayerStore = StoreApi<ReadonlyMap<string, ReactNode>>;

export const LayerStoreContext = createContext<LayerStore | null>(null);

/**
 * Draws sheets and overlays above `children`, in the same native window. React Native's Modal
 * opens a window of its own, which would cover the lock screen and the toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<LayerStore>(() => createStore(() => new Map()));
  const layers = [...useStore(store)];
  return (
    <LayerStoreContext value={store}>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </LayerStoreContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
