import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PurchaseRoutes } from './purchaseScreens';
import type { SignInRoutes } from './signInScreens';
import type { SupportRoutes } from './supportScreens';
import type { TabRoutes } from './Tabs';

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignInRoutes &
  PurchaseRoutes &
  SupportRoutes;

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation finds our routes here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with the library's own.
    interface RootParamList extends Routes {}
  }
}
