import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ConflictsScreen } from '@/components/Conflicts/ConflictsScreen';
import { ConnectionsScreen } from '@/components/Connections/ConnectionsScreen';
import { PairScreen } from '@/components/Pair/PairScreen';
import { RecordEditorScreen } from '@/components/RecordEditor/RecordEditorScreen';
import { RecordListScreen } from '@/components/RecordList/RecordListScreen';
import { SettingsScreen } from '@/components/Settings/SettingsScreen';
import { useStyles } from '@/context/ThemeContext';
import type { Theme } from '@/styles/theme';
import { text } from '@/text';

import { ConnectionTabs } from './ConnectionTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const navigationTheme = useStyles(createNavigationTheme);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: text.common.appName, animation }}
      >
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="Pair" component={PairScreen} />
        <Stack.Screen name="Connection" component={ConnectionTabs} />
        <Stack.Screen name="RecordList" component={RecordListScreen} />
        <Stack.Screen
          name="RecordEditor"
          component={RecordEditorScreen}
          // Since iOS 26 a swipe anywhere goes back, and would take the swipe to the previous page.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Conflicts" component={ConflictsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ colors, isDark }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
