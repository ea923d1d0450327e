import type { Biometrics } from '@/device/types';

export interface FakeBiometrics extends Biometrics {
  isEnrolled: boolean;
  /** Whether a prompt succeeds. */
  isMatch: boolean;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    isEnrolled: true,
    isMatch: true,
    promptCount: 0,
    isAvailable: async () => biometrics.isEnrolled,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.isEnrolled && biometrics.isMatch;
    },
  };
  return biometrics;
}
