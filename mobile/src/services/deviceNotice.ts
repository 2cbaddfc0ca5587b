import type { AppNotification, NoticeTarget } from '@evenhouse/core/contracts/notifications';

export type NoticePermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface DeviceNotice {
  /** The server's key for the cause, by which nothing shows twice. */
  key: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface TimedNotice extends DeviceNotice {
  at: Date;
}

/** The system's notifications: expo-notifications on a phone, the browser's on the web. */
export interface DeviceNotifications {
  getPermission(): Promise<NoticePermission>;
  requestPermission(): Promise<NoticePermission>;
  /** Shows a notice now, or at `at`. */
  show(notice: DeviceNotice, at?: Date): Promise<void>;
  /** Withdraws one that is still waiting for its time. */
  cancel(key: string): Promise<void>;
  /** Clears those on display. */
  dismissAll(): Promise<void>;
  /** Answers with the function that stops listening. */
  onTap(handler: (target: NoticeTarget) => void): () => void;
}

export function toDeviceNotice({
  key,
  title,
  body,
  houseId,
  subject,
}: AppNotification): DeviceNotice {
  return { key, title, body, target: { houseId, subject } };
}

/** Loaded on first use, to keep it out of the app's start. */
export async function loadDeviceNotifications(): Promise<DeviceNotifications> {
  return (await import('./deviceNotifications')).deviceNotifications;
}
