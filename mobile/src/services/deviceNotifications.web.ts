import type { NoticeTarget } from '@evenhouse/core/contracts/notifications';
import type { DeviceNotice, DeviceNotifications, NoticePermission } from './deviceNotice';

// A longer timeout overflows and fires at once.
const LONGEST_WAIT_MS = 2 ** 31 - 1;

// Browsers offer service workers only on HTTPS and localhost.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const onDisplay = new Set<Notification>();
const tapHandlers = new Set<(target: NoticeTarget) => void>();

function permission(): NoticePermission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function display({ key, title, body, target }: DeviceNotice): Promise<void> {
  // The tag makes two open tabs show one notice between them.
  const options = { body, tag: key, data: target };
  // Phone browsers show notices only through the worker, which Expo's dev server does not have.
  const worker = await workers?.getRegistration();
  if (worker?.active) return worker.showNotification(title, options);

  const notification = new Notification(title, options);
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

  async dismissAll() {
    const ofWorker = (await (await workers?.getRegistration())?.getNotifications()) ?? [];
    for (const notification of [...onDisplay, ...ofWorker]) notification.close();
  },

  onTap(handler) {
    const fromWorker = ({ data }: MessageEvent<{ tapped: NoticeTarget }>): void =>
      handler(data.tapped);
    tapHandlers.add(handler);
    workers?.addEventListener('message', fromWorker);
    return () => {
      tapHandlers.delete(handler);
      workers?.removeEventListener('message', fromWorker);
    };
  },
};
