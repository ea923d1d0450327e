import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LockGate } from '@/components/Lock/LockGate';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { FormatterProvider } from '@/context/FormatterContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { SyncEngineProvider } from '@/context/SyncEngineContext';
import { ThemeProvider } from '@/context/ThemeProvider';
import type { Services } from '@/models/Services';
import { useAppFonts } from '@/styles/useAppFonts';
import { text } from '@/text';

import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const areFontsSettled = useAppFonts();
  if (!areFontsSettled) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="light" />
            <SettingsProvider>
              <ThemeProvider>
                <FormatterProvider>
                  <AppContent />
                </FormatterProvider>
              </ThemeProvider>
            </SettingsProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** The inner boundary restarts the screens alone, so the engine keeps sending after their errors. */
function AppContent() {
  return (
    <ErrorBoundary resetLabel={text.common.tryAgain}>
      <SyncEngineProvider onSettled={SplashScreen.hide}>
        <LockGate>
          <ErrorBoundary resetLabel={text.errors.backToConnections}>
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </LockGate>
      </SyncEngineProvider>
    </ErrorBoundary>
  );
}
