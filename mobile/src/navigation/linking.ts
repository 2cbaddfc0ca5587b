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

type State = ReturnType<typeof getStateFromPath<StackParams>>;

/** Home stands behind the screen, on the tab whose address the screen's own begins with. */
function stateOverHome(path: string): State {
  const state = getStateFromPath<StackParams>(path, overHome);
  const screen = state?.routes[1];
  const address = stackScreens.find(({ name }) => name === screen?.name)?.path;
  const tab = tabScreens.find((entry) => address?.startsWith(`${entry.path}/`));
  if (!screen || !tab) return state;
  return { ...state, routes: [{ name: 'Home', state: { routes: [{ name: tab.name }] } }, screen] };
}

/** Every screen has an address: in a browser's bar, and under `evenhouse://` on a phone. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['evenhouse://'],
  config,
  getStateFromPath: (path) =>
    useCurrentHouse.getState().houseId
      ? stateOverHome(path)
      : getStateFromPath<StackParams>(path, config),
};
