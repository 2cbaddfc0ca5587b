import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refetchNotifications, savePushToken } from '../../api/notificationsApi';
import { onSocketEvent } from '../../api/socket';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { navigationRef } from '../../navigation';
import { getAppServices } from '../../services/appServices';
import {
  loadDeviceNotifications,
  toDeviceNotice,
  type DeviceNotice,
} from '../../services/deviceNotice';
import { clearNotices, showNotice, skipNotice } from '../../services/noticeDisplay';
import type { PushService } from '../../services/push';
import { useCurrentHouse } from '../../stores/currentHouse';
import { useSession } from '../../stores/session';
import { openNotice, useNoticeNavigation } from './openNotice';

function isInOpenChat({ target }: DeviceNotice): boolean {
  return (
    target.subject.type === 'chat' &&
    target.houseId === useCurrentHouse.getState().houseId &&
    navigationRef.getCurrentRoute()?.name === 'Chat' &&
    AppState.currentState === 'active'
  );
}

function receive(notice: DeviceNotice): void {
  void refetchNotifications();
  void (isInOpenChat(notice) ? skipNotice(notice) : showNotice(notice));
}

async function registerDevice(push: PushService): Promise<void> {
  if (await push.requestPermission()) await savePushToken(await push.registerToken());
}

function usePush(): void {
  const { push } = getAppServices();
  const { permission } = useNotificationPermission();
  const { mutate: register } = useMutation({
    mutationFn: registerDevice,
    networkMode: 'online',
    retry: 5,
  });
  useEffect(() => {
    if (!push || permission !== 'granted') return undefined;
    register(push);
    return push.onReceive(receive);
  }, [push, permission, register]);
}

/** Shows the signed-in user's notices while the app runs, and opens those that are tapped. */
export function NoticeEffects(): null {
  useNoticeNavigation();
  usePush();

  useEffect(
    () =>
      onSocketEvent('notification:new', (notification) => receive(toDeviceNotice(notification))),
    [],
  );

  useEffect(() => {
    const listening = loadDeviceNotifications().then((device) => device.onTap(openNotice));
    return () => void listening.then((stop) => stop());
  }, []);

  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (now.user?.id !== before.user?.id) void clearNotices();
      }),
    [],
  );

  return null;
}
