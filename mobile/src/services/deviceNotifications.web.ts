import type { NoticeTarget } from '@evenhouse/core/contracts/notifications';
import type { DeviceNotice, DeviceNotifications, NoticePermission } from './deviceNotice';

// A longer timeout overflows and fires at once.
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const onDisplay = new Set<Notification>();
const tapHandlers = new Set<(target: NoticeTarget) => void>();

function permission(): NoticePermission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function display({ key, title, body, target }: DeviceNotice): void {
  // The tag makes two open tabs show one notice between them.
  const notification = new Notification(title, { body, tag: key });
  onDisplay.add(notification);
  notification.onclose = (): void => void onDisplay.delete(notification);
  notification.onclick = (): void => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(target));
  };
}

export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => permission(),

  async requestPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },

  async show(notice, at) {
    if (!at) return display(notice);
    const waitMs = at.getTime() - Date.now();
    if (waitMs <= LONGEST_WAIT_MS)
      waiting.set(
        notice.key,
        setTimeout(() => display(notice), waitMs),
      );
  },

  async cancel(key) {
    clearTimeout(waiting.get(key));
    waiting.delete(key);
  },

  dismissAll: async () => onDisplay.forEach((notification) => notification.close()),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
