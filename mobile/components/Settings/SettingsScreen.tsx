import appConfig from '@/app.json';
import type { RootScreenProps } from '@/app/routes';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { IMAGE_SIZES_PX } from '@/store/settingsStore';
import { text } from '@/text';

import { BiometricsRow } from './BiometricsRow';
import { ClearCacheRow } from './ClearCacheRow';
import { PasswordSheets } from './PasswordSheets';
import { useSettingsScreen } from './useSettingsScreen';

const IMAGE_SIZE_OPTIONS = (['small', 'large'] as const).map((size) => ({
  value: IMAGE_SIZES_PX[size],
  label: text.settings[size](IMAGE_SIZES_PX[size]),
}));
const IMAGE_FORMAT_OPTIONS = (['jpg', 'png'] as const).map((value) => ({
  value,
  label: text.settings.imageFormats[value],
}));
const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: text.settings.themeModes[value],
}));

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { settings, changeSettings, ...screen } = useSettingsScreen();

  return (
    <Screen
      title={text.settings.title}
      subtitle={text.settings.version(appConfig.expo.version)}
      onBack={navigation.goBack}
    >
      <ScreenScrollView>
        <Card isRaised isFlush>
          <ListRow
            icon="lock-closed-outline"
            tone="neutral"
            title={text.settings.devicePassword}
            subtitle={settings.passwordSet ? text.settings.passwordOn : text.settings.passwordOff}
            onPress={() => screen.setPasswordSheet(settings.passwordSet ? 'menu' : 'set')}
          />
          <Divider isInset />
          <BiometricsRow
            isEnabled={settings.biometrics}
            disabledReason={screen.biometricsDisabledReason}
            onChange={(isEnabled) => void screen.setBiometrics(isEnabled)}
          />
        </Card>

        <SectionTitle title={text.settings.photos} />
        <Card>
          <Field label={text.settings.imageSize}>
            <SegmentedControl
              label={text.settings.imageSize}
              options={IMAGE_SIZE_OPTIONS}
              value={settings.imageMaxPx}
              onChange={(imageMaxPx) => changeSettings({ imageMaxPx })}
            />
          </Field>
          <Field label={text.settings.imageFormat}>
            <SegmentedControl
              label={text.settings.imageFormat}
              options={IMAGE_FORMAT_OPTIONS}
              value={settings.imageFormat}
              onChange={(imageFormat) => changeSettings({ imageFormat })}
            />
          </Field>
        </Card>

        <SectionTitle title={text.settings.appearance} />
        <Card>
          <SegmentedControl
            label={text.settings.appearance}
            options={THEME_OPTIONS}
            value={settings.themeMode}
            onChange={(themeMode) => changeSettings({ themeMode })}
          />
        </Card>

        <SectionTitle title={text.settings.storage} />
        <Card isFlush>
          <ClearCacheRow />
        </Card>
      </ScreenScrollView>

      <PasswordSheets openSheet={screen.passwordSheet} onOpenSheet={screen.setPasswordSheet} />
    </Screen>
  );
}
