import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Routes: undefined; Support: undefined; Account: undefined };

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteEditor: { routeId: string };
  RouteSettings: { routeId: string };
  StopDetail: { routeId: string; stopId: string };
  Drive: { routeId: string };
  Import: { routeId: string };
  Territory: { routeId: string };
  /** With a feature, buying goes on to that screen for the route. */
  Paywall: { feature: 'Import' | 'Territory'; routeId: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends StackParams {}
  }
}
