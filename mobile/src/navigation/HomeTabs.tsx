import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Dock } from '../components/home/Dock';
import { HouseGate } from '../components/sync/HouseGate';
import { BottomSpaceContext } from '../components/ui/bottomSpace';
import { useToasts } from '../components/ui/toast';
import { useKeyboardOpen } from '../hooks/useKeyboard';
import { t, useLanguage } from '../locales';
import type { TabParams } from './index';
import { sceneLayout } from './Scene';
import { tabScreens } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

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
          screenLayout={sceneLayout}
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
