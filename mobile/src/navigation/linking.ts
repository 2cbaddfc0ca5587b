import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useCurrentHouse } from '../stores/currentHouse';
import type { StackParams } from './index';
import { stackScreens, tabScreens, type ScreenEntry } from './screens';

function pathsOf(screens: ScreenEntry<string>[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

const config = {
  screens: { ...pathsOf(stackScreens), Home: { path: '', screens: pathsOf(tabScreens) } },
};
const overHome = { ...config, initialRouteName: 'Home' } as const;

/** Every screen has an address: in a browser's bar, and under `evenhouse://` on a phone. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['evenhouse://'],
  config,
  // Home stands behind the screen, but only for someone who has a house open.
  getStateFromPath: (path) =>
    getStateFromPath<StackParams>(path, useCurrentHouse.getState().houseId ? overHome : config),
};
