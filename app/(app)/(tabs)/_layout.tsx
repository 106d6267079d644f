import { Tabs } from 'expo-router';
import { TabBar } from '../../../src/components/ui';
import { useOverdueCheckCount } from '../../../src/hooks/useOverdueCheckCount';

export default function TabsLayout() {
  const overdueCheckCount = useOverdueCheckCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeTab={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
          badgeCounts={{ index: overdueCheckCount }}
        />
      )}
    />
  );
}
