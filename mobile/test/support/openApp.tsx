import type { User } from '@evenhouse/core/contracts/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { createApp } from '../../src/App';
import type { AppServices } from '../../src/services/appServices';
import { secretStorage } from '../../src/services/secretStorage';
import { houseKey, SESSION_KEY } from '../../src/stores/storageKeys';

interface Phone {
  /** Left out, nobody is signed in. */
  user?: User;
  house?: { id: string };
  services?: AppServices;
}

/** Starts the whole app at a screen's address, as in `openApp('chores', fakeHouse())`. */
export async function openApp(path: string, { user, house, services }: Phone = {}) {
  if (user) await secretStorage.setItem(SESSION_KEY, JSON.stringify({ token: 'token', user }));
  if (user && house) await AsyncStorage.setItem(houseKey(user.id), house.id);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`evenhouse://${path}`);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const App = createApp(services);
  return renderAsync(<App />);
}

/** Waits for a control and presses it. */
export async function tap(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
