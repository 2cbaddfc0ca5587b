import { noticeTargetSchema } from '@evenhouse/core/contracts/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../locales';
import type { DeviceNotifications, NoticePermission } from './deviceNotice';

const channelId = 'house';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows neither a notice nor its permission prompt until the app has a channel.
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('inbox.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async show({ key, title, body, target }, at) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, data: target, sound: true },
      trigger: at
        ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }
        : { channelId },
    });
  },

  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const answer = (response: Notifications.NotificationResponse | null): void => {
      const target = noticeTargetSchema.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      Notifications.clearLastNotificationResponse();
      handler(target.data);
    };
    // The tap that started the app came before any listener.
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
