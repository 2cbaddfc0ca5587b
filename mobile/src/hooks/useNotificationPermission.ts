import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { loadDeviceNotifications, type NoticePermission } from '../services/deviceNotice';

const ASKED_KEY = 'evenhouse.askedToNotify';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  permission: NoticePermission | undefined;
  /** Shows the system's prompt, because the user asked for it. */
  request: () => Promise<void>;
  /** Shows the prompt unbidden, the first time only. */
  requestOnce: () => Promise<void>;
}

const useKnown = create<{ permission?: NoticePermission }>(() => ({}));

async function refresh(): Promise<void> {
  const device = await loadDeviceNotifications();
  useKnown.setState({ permission: await device.getPermission() });
}

async function request(): Promise<void> {
  const device = await loadDeviceNotifications();
  useKnown.setState({ permission: await device.requestPermission() });
}

async function requestOnce(): Promise<void> {
  if (await AsyncStorage.getItem(ASKED_KEY)) return;
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  await request();
}

export function useNotificationPermission(): NotificationPermission {
  const permission = useKnown((known) => known.permission);

  useEffect(() => {
    void refresh();
    // It can be changed in the system's settings while the app is away.
    const subscription = AppState.addEventListener('change', () => void refresh());
    return () => subscription.remove();
  }, []);

  return { permission, request, requestOnce };
}
