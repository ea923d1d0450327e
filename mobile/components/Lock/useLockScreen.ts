import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useLock, useSettings } from '@/context/SettingsContext';
import { text } from '@/text';

import { useBiometricsAvailability } from './useBiometricsAvailability';
import { usePasswordCheck } from './usePasswordCheck';

export function useLockScreen() {
  const { biometrics } = useServices();
  const unlock = useLock((lock) => lock.unlock);
  const check = usePasswordCheck();
  const isBiometricsEnabled = useSettings((settings) => settings.biometrics);
  const isBiometricsOffered = useBiometricsAvailability() === true && isBiometricsEnabled;

  async function unlockWithPassword() {
    if (await check.verifyPassword()) unlock();
  }

  async function unlockWithBiometrics() {
    if (check.isBlocked) return;
    if (await biometrics.authenticate(text.lock.biometricsPrompt).catch(() => false)) unlock();
  }

  const promptForBiometrics = useEffectEvent(unlockWithBiometrics);
  useEffect(() => {
    if (isBiometricsOffered) void promptForBiometrics();
  }, [isBiometricsOffered]);

  return { check, isBiometricsOffered, unlockWithPassword, unlockWithBiometrics };
}
