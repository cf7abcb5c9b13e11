import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, tones, typeScale } from '@/constants/theme';
import { Icon, type IconName } from '@/src/components/ui';
import { useAppSelector } from '@/src/store/hooks';
import { AccountScreen } from './AccountScreen';
import { DriveScreen } from './DriveScreen';
import { PaywallScreen } from './PaywallScreen';
import { RouteEditorScreen } from './RouteEditorScreen';
import { RouteSettingsScreen } from './RouteSettingsScreen';
import { RoutesScreen } from './RoutesScreen';
import type { StackParams, TabParams } from './screens';
import { SignInScreen } from './SignInScreen';
import { StopDetailScreen } from './StopDetailScreen';
import { SupportScreen } from './SupportScreen';
import { TerritoryScreen } from './TerritoryScreen';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: tones.brand.dark,
    background: palette.page,
    border: palette.hairline,
  },
};

/** Addresses make the browser's Back and Reload work. Phones take no links. */
const LINKING: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: { screens: { Routes: '', Support: 'chat', Account: 'profile' } },
      RouteEditor: 'routes/:routeId',
      RouteSettings: 'routes/:routeId/settings',
      StopDetail: 'routes/:routeId/stops/:stopId',
      Drive: 'routes/:routeId/drive',
      Import: 'routes/:routeId/import',
      Territory: 'routes/:routeId/territory',
      Paywall: 'pro',
    },
  },
};

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Routes: 'map-outline',
  Support: 'chatbubble-ellipses-outline',
  Account: 'person-outline',
};

function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: palette.supporting,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.tag,
        tabBarStyle: { height: 60 + bottom },
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} size={24} color={color} />,
      })}
    >
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

/** Its file readers are large and seldom needed, so launch doesn't run them. */
const loadImportScreen = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('./ImportScreen') as typeof import('./ImportScreen')).ImportScreen;

const resumeDrive = (routeId: string) => ({
  routes: [{ name: 'Tabs' }, { name: 'Drive', params: { routeId } }],
});

export function Navigator() {
  const signedIn = useAppSelector((state) => state.session.user !== null);
  const drivingRouteId = useAppSelector((state) => state.session.drivingRouteId);
  return (
    <NavigationContainer
      theme={THEME}
      linking={LINKING}
      initialState={signedIn && drivingRouteId ? resumeDrive(drivingRouteId) : undefined}
      documentTitle={{ formatter: () => 'Multistop' }}
    >
      <StatusBar style={signedIn ? 'dark' : 'light'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
            <Stack.Screen name="RouteSettings" component={RouteSettingsScreen} />
            <Stack.Screen name="StopDetail" component={StopDetailScreen} />
            <Stack.Screen name="Drive" component={DriveScreen} />
            <Stack.Screen name="Import" getComponent={loadImportScreen} />
            <Stack.Screen name="Territory" component={TerritoryScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
