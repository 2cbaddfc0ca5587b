import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Dock } from '../components/home/Dock';
import { HouseGate } from '../components/sync/HouseGate';
import { BottomSpaceContext } from '../components/ui/bottomSpace';
import { useToasts } from '../components/ui/toast';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { t, useLanguage } from '../locales';
import type { TabParams } from './index';
import { tabScreens } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

/** A browser keeps the other tabs behind the open one, where the Tab key would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const open = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={[styles.scene, !open && styles.closed]}>{children}</View>;
}

export function HomeTabs(): ReactElement {
  const language = useLanguage();
  // The tab bar makes way for the keyboard.
  const typing = useKeyboardOpen();
  const [dockHeight, setDockHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useToasts.setState({ dockHeight });
      return () => useToasts.setState({ dockHeight: 0 });
    }, [dockHeight]),
  );

  return (
    <HouseGate>
      <BottomSpaceContext value={typing ? 0 : dockHeight}>
        <Tabs.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          tabBar={({ state, navigation }) =>
            !typing && (
              <Dock key={language} state={state} navigation={navigation} onHeight={setDockHeight} />
            )
          }
        >
          {tabScreens.map(({ name, component }) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(`common.tabs.${name}`) }}
            />
          ))}
        </Tabs.Navigator>
      </BottomSpaceContext>
    </HouseGate>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  closed: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
