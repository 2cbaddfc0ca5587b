import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './index';
import { stackScreens, tabScreens, type ScreenEntry } from './screens';

function pathsOf(screens: ScreenEntry<string>[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Every screen has an address: in a browser's bar, and under `evenhouse://` on a phone. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['evenhouse://'],
  config: {
    // Puts Home behind a screen that is opened by its address.
    initialRouteName: 'Home',
    screens: { ...pathsOf(stackScreens), Home: { path: '', screens: pathsOf(tabScreens) } },
  },
};
