import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useCurrentHouse } from '../stores/currentHouse';
import { useSession } from '../stores/session';
import { HomeTabs } from './HomeTabs';
import type { StackParams } from './index';
import type { RouteDefinition } from './routeTypes';
import { sceneLayout } from './Scene';
import { stackScreens } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

type FirstScreen = 'SignIn' | 'HousePicker' | 'Home';

const WITHIN_REACH: Record<FirstScreen, RouteDefinition['needs'][]> = {
  SignIn: ['nothing', 'signedOut'],
  HousePicker: ['nothing', 'user'],
  Home: ['nothing', 'user', 'house'],
};

// A card that rises, not a native modal: nothing of the app's can show above one of those, so
// toasts, questions and the Paywall would open behind the editor.
const MODAL = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

// In a browser, only this presentation leaves the screens underneath laid out.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function RootStack(): ReactElement {
  const userId = useSession((session) => session.user?.id);
  const houseId = useCurrentHouse((current) => current.houseId);
  const first: FirstScreen = !userId ? 'SignIn' : houseId ? 'Home' : 'HousePicker';
  const screens = stackScreens
    .filter(({ needs }) => WITHIN_REACH[first].includes(needs))
    .sort((a, b) => Number(b.name === first) - Number(a.name === first));

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation }}
      screenLayout={sceneLayout}
      // A link that was opened while signed out, such as an invite, is followed after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {/* A new user or house closes every screen of the old one. */}
      <Stack.Group navigationKey={`${userId} ${houseId}`}>
        {first === 'Home' && <Stack.Screen name="Home" component={HomeTabs} />}
        {screens.map(({ name, component, modal }) => (
          <Stack.Screen key={name} name={name} component={component} options={modal ? MODAL : {}} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
