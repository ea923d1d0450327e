import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '@/styles/theme';

import { useSettings } from './SettingsContext';
import { ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const themeMode = useSettings((settings) => settings.themeMode);
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // The native root view shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
