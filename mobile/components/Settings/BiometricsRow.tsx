import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { text } from '@/text';

import { SwitchIndicator } from './SwitchIndicator';

interface BiometricsRowProps {
  isEnabled: boolean;
  /** Disables the switch, and says why. */
  disabledReason: string | undefined;
  onChange(isEnabled: boolean): void;
}

/** The whole row is the switch: React Native's own Switch is smaller than a touch target. */
export function BiometricsRow({ isEnabled, disabledReason, onChange }: BiometricsRowProps) {
  const isOn = isEnabled && !disabledReason;
  const row = (
    <ListRow
      icon="finger-print"
      tone="neutral"
      title={text.settings.biometrics}
      subtitle={disabledReason}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={Boolean(disabledReason)} />}
    />
  );

  // A disabled Touchable would dim the reason too.
  if (disabledReason) return row;
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      {row}
    </Touchable>
  );
}
