import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { useLockGate } from './useLockGate';

/** Shows the lock screen instead of `children`, which stay mounted and so keep their input. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered } = useLockGate();
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked ? styles.hidden : styles.fill}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && <PrivacyCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, the navigator's included. Android keeps
  // them, and would let a keyboard's Tab key reach views that are only transparent.
  hidden:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
