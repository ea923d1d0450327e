import { Switch } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

interface BiometricsRowProps {
  isEnabled: boolean;
  /** Disables the switch, and says why. */
  disabledReason: string | undefined;
  onChange(isEnabled: boolean): void;
}

export function BiometricsRow({ isEnabled, disabledReason, onChange }: BiometricsRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon="finger-print"
      tone="neutral"
      title={text.settings.biometrics}
      subtitle={disabledReason}
      trailing={
        <Switch
          aria-label={text.settings.biometrics}
          value={isEnabled && !disabledReason}
          disabled={Boolean(disabledReason)}
          onValueChange={onChange}
          hitSlop={spacing.md}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.paper}
        />
      }
    />
  );
}
