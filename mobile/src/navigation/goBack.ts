import type { NavigationProp, ParamListBase } from '@react-navigation/native';

type Navigation = Pick<
  NavigationProp<ParamListBase>,
  'canGoBack' | 'getState' | 'goBack' | 'reset'
>;

/** Sign in, the house picker or Home: whichever the user starts from. */
export function isFirstScreen(navigation: Navigation, name: string): boolean {
  return navigation.getState().routeNames[0] === name;
}

/** A screen opened by its address has nothing behind it, so it leads to the first screen. */
export function goBack(navigation: Navigation): void {
  if (navigation.canGoBack()) return navigation.goBack();
  const first = navigation.getState().routeNames.slice(0, 1);
  navigation.reset({ routes: first.map((name) => ({ name })) });
}
