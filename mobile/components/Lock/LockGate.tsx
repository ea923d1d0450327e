import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { useLockGate } from './useLockGate';

/** Shows the lock screen instead of `children`, which stay mounted and so keep their input. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered } = useLockGate();
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={isLocked ? styles.removed : styles.fill}>
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && <PrivacyCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike a view drawn on top, this also keeps out screen readers and a keyboard's Tab key.
  removed: { display: 'none' },
});
