import type { Haptics } from '@/device/types';

export interface FakeHaptics extends Haptics {
  signals: ('success' | 'error' | 'selection')[];
}

export function createFakeHaptics(): FakeHaptics {
  const signals: FakeHaptics['signals'] = [];
  return {
    signals,
    signalSuccess: () => signals.push('success'),
    signalError: () => signals.push('error'),
    signalSelection: () => signals.push('selection'),
  };
}
