import type { ComponentType, ReactElement } from 'react';
import { CrashBoundary } from '../components/crash/CrashBoundary';
import { HouseGate } from '../components/sync/HouseGate';
import { lazyComponent } from '../components/ui/lazyComponent';
import { NotLoaded, type QueryStatus } from '../components/ui/Loaded';
import { LongList } from '../components/ui/LongList';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useHasLasted } from '../hooks/useHasLasted';
import { t, useLanguage } from '../locales';
import type { StackParams } from './index';
import { routes } from './routes';
import type { RouteDefinition } from './routeTypes';
import { TABS, type TabName } from './tabs';

export interface ScreenEntry<Name> extends RouteDefinition {
  name: Name;
  component: ComponentType;
}

// A screen's code usually arrives at once, and a skeleton would only flash.
const SKELETON_AFTER_MS = 400;

function WhileLoading({ status }: { status: QueryStatus }): ReactElement {
  const isSlow = useHasLasted(true, SKELETON_AFTER_MS);
  if (!status.error) return <Screen>{isSlow && <Skeleton />}</Screen>;
  return (
    <Screen title={t('common.appName')}>
      <NotLoaded query={status} />
    </Screen>
  );
}

function entry<Name>(name: Name, route: RouteDefinition, gated: boolean): ScreenEntry<Name> {
  const Content = lazyComponent(route.load, (status) => <WhileLoading status={status} />);
  function RouteScreen(): ReactElement {
    // `t` is a plain function, so a new language shows by building the screen afresh.
    const content = <Content key={useLanguage()} />;
    return <CrashBoundary>{gated ? <HouseGate>{content}</HouseGate> : content}</CrashBoundary>;
  }
  return { ...route, name, component: RouteScreen };
}

// Home stands behind one gate for all of its tabs.
export const tabScreens: ScreenEntry<TabName>[] = TABS.map((name) => {
  const route = routes[name];
  // Side by side, so that a tab does not wait for one download after another.
  const load = async (): Promise<ComponentType> =>
    (await Promise.all([route.load(), LongList.preload()]))[0];
  return entry(name, { ...route, load }, false);
});

export const stackScreens: ScreenEntry<keyof StackParams>[] = Object.entries(routes)
  .filter(([name]) => !TABS.some((tab) => tab === name))
  .map(([name, route]) => entry(name as keyof StackParams, route, route.needs === 'house'));
