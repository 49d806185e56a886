import { isSupervisor } from '@fieldops/domain/people';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AsleepWhenHidden } from '@/components/asleep-when-hidden';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/states';
import type { IconName } from '@/constants/icons';
import type { Routes } from '@/constants/routes';
import { FONTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { signOut, usePhone } from '@/stores/session';
import { CatalogScreen } from './catalog/catalog-screen';
import { CountScreen } from './count/count-screen';
import { DashboardScreen } from './dashboard/dashboard-screen';
import { TaskDetailScreen } from './dashboard/task-detail-screen';
import { TaskFormScreen } from './dashboard/task-form-screen';
import { DeliveryScreen } from './delivery/delivery-screen';
import { PickupScreen } from './delivery/pickup-screen';
import { ProofScreen } from './delivery/proof-screen';
import { ChangesScreen } from './home/changes-screen';
import { MyTasksScreen } from './home/my-tasks-screen';
import { PoolScreen } from './home/pool-screen';
import { LookupScreen } from './lookup/lookup-screen';
import { WorkScreen } from './move/work-screen';
import { PeopleScreen } from './people/people-screen';
import { ProfileScreen } from './profile/profile-screen';
import { StockScreen } from './stock/stock-screen';

// The longest label, Dashboard, needs about this much room.
const LABELLED_TAB_WIDTH = 66;

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator();

/** The tabs depend on the role; shown before it is known, they would be reset under the first tap. */
function FirstSync(): ReactElement {
  return (
    <Screen title="Field Ops" subtitle="Loading your work">
      <Skeleton />
      <Button kind="plain" label="Sign out" onPress={signOut} />
    </Screen>
  );
}

function Tabs(): ReactElement {
  const me = usePhone((state) => state.work?.me);
  const [colors, insets] = [useColors(), useSafeAreaInsets()];
  const { width } = useWindowDimensions();
  if (!me) return <FirstSync />;
  const office = isSupervisor(me);
  const works = !office || me.skills.length > 0;
  const tabs: [string, IconName, ComponentType, boolean][] = [
    ['Dashboard', 'speedometer-outline', DashboardScreen, office],
    ['Stock', 'cube-outline', StockScreen, office],
    ['My Tasks', 'list', MyTasksScreen, works],
    ['Open Pool', 'albums-outline', PoolScreen, works],
    ['Catalog', 'library-outline', CatalogScreen, me.role === 'admin'],
    ['People', 'people-outline', PeopleScreen, me.role === 'admin'],
    ['Profile', 'person-outline', ProfileScreen, true],
  ];
  const shownTabs = tabs.filter(([, , , shown]) => shown);
  const labelsFit = width >= shownTabs.length * LABELLED_TAB_WIDTH;
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <AsleepWhenHidden>{children}</AsleepWhenHidden>}
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: labelsFit,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, marginHorizontal: -5, maxWidth: '125%' },
        tabBarStyle: { backgroundColor: colors.card, borderColor: colors.border, height: 60 + insets.bottom },
      }}
    >
      {shownTabs.map(([name, icon, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  // A new role has other tabs, and opens on the first of them.
  const role = usePhone((state) => state.work?.me.role);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" navigationKey={role ?? 'loading'} component={Tabs} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Work" component={WorkScreen} />
      <Stack.Screen name="Lookup" component={LookupScreen} />
      <Stack.Screen name="Count" component={CountScreen} />
      <Stack.Screen name="Pickup" component={PickupScreen} />
      <Stack.Screen name="Delivery" component={DeliveryScreen} />
      <Stack.Screen name="Proof" component={ProofScreen} />
      <Stack.Screen name="Changes" component={ChangesScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    </Stack.Navigator>
  );
}
