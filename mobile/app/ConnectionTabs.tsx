import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';

import { FormsScreen } from '@/components/Forms/FormsScreen';
import { SyncScreen } from '@/components/Sync/SyncScreen';
import { FloatingTabBar, type TabItem } from '@/components/ui/FloatingTabBar';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

import type { ConnectionTabParamList, RootScreenProps } from './routes';

const Tab = createBottomTabNavigator<ConnectionTabParamList>();

export function ConnectionTabs({ route }: RootScreenProps<'Connection'>) {
  const { connectionId } = route.params;
  const unsentCount = useStore(useSession(connectionId).queue, (queue) => queue.unsentCount);
  const items: Record<keyof ConnectionTabParamList, TabItem> = {
    Forms: { label: text.forms.tab, icon: 'documents-outline', selectedIcon: 'documents' },
    Sync: {
      label: text.sync.title,
      icon: 'sync-outline',
      selectedIcon: 'sync',
      badge: { count: unsentCount, description: text.sync.unsentChanges(unsentCount) },
    },
  };
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} items={items} />}
    >
      <Tab.Screen name="Forms">{() => <FormsScreen connectionId={connectionId} />}</Tab.Screen>
      <Tab.Screen name="Sync">{() => <SyncScreen connectionId={connectionId} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
