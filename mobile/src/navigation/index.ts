import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from './routes';
import type { TabName } from './tabs';

export type TabParams = Pick<ScreenParams, TabName>;
export type StackParams = Omit<ScreenParams, TabName> & {
  Home: NavigatorScreenParams<TabParams> | undefined;
};
export type AppNavigation = NativeStackNavigationProp<StackParams>;

/** For code outside a screen, such as the answer to a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** A tab is reached with `popTo('Home', { screen: 'Chores' })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useParams<Name extends keyof ScreenParams>(): ScreenParams[Name] {
  return useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
}
