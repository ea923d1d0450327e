import { useState } from 'react';

import { useBiometricsAvailability } from '@/components/Lock/useBiometricsAvailability';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import type { Settings } from '@/store/settingsStore';
import { text } from '@/text';

import type { PasswordSheetName } from './PasswordSheets';

export function useSettingsScreen() {
  const { biometrics } = useServices();
  const settings = useSettings((state) => state);
  const isBiometricsAvailable = useBiometricsAvailability();
  const [passwordSheet, setPasswordSheet] = useState<PasswordSheetName | null>(null);

  function changeSettings(changes: Partial<Settings>) {
    void runStorageCommand(() => settings.updateSettings(changes));
  }

  async function setBiometrics(isEnabled: boolean) {
    // A first prompt proves that it works, and is when iOS asks for the Face ID permission.
    const isAllowed =
      !isEnabled ||
      (await biometrics.authenticate(text.settings.biometricsPrompt).catch(() => false));
    if (isAllowed) changeSettings({ biometrics: isEnabled });
    else showToast('warning', text.settings.biometricsNotConfirmed);
  }

  function getBiometricsDisabledReason(): string | undefined {
    if (isBiometricsAvailable === false) return text.settings.biometricsUnavailable;
    return settings.passwordSet ? undefined : text.settings.biometricsNeedPassword;
  }

  return {
    settings,
    changeSettings,
    setBiometrics,
    biometricsDisabledReason: getBiometricsDisabledReason(),
    passwordSheet,
    setPasswordSheet,
  };
}
