import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { TabBar } from '../components/TabBar';
import { useLayout } from '../theme/useLayout';
import { FEATURES } from './features';

const TABS = [
  { key: 'Home', label: 'Home', icon: House },
  { key: 'Records', label: 'Records', icon: LayoutGrid },
  { key: 'Reminders', label: 'Reminders', icon: Bell },
  { key: 'Safety', label: 'Safety', icon: ShieldCheck },
];

const TAB_SCREENS = FEATURES.flatMap(({ tabs = {} }) => Object.entries(tabs));

const Tabs = createBottomTabNavigator();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      activeKey={state.routeNames[state.index] ?? 'Home'}
      onSelect={(name) => navigation.navigate(name)}
      onSearch={() => navigation.navigate('Search')}
    />
  );
}

export function TabNavigator(): ReactNode {
  const tabBarPosition = useLayout().isWide ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition }}
    >
      {TAB_SCREENS.map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
