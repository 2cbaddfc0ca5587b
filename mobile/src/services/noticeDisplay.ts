import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  loadDeviceNotifications,
  type DeviceNotice,
  type DeviceNotifications,
  type TimedNotice,
} from './deviceNotice';

const STORAGE_KEY = 'evenhouse.noticeTimes';
// iOS keeps 64 pending notifications and drops the rest.
export const MAX_SCHEDULED = 60;
const MAX_REMEMBERED = 200;

/** When each key was shown or will be. It is stored, since reminders fire while the app is closed. */
type ShowTimes = Map<string, number>;

let lastStep: Promise<unknown> = Promise.resolve();

/** Runs one step at a time, so that a socket event and its push cannot both count as the first. */
function inTurn(
  step: (device: DeviceNotifications, times: ShowTimes) => Promise<void>,
): Promise<void> {
  const done = lastStep
    .then(async () => {
      const stored = await AsyncStorage.getItem(STORAGE_KEY);
      const times: ShowTimes = new Map(JSON.parse(stored ?? '[]') as [string, number][]);
      await step(await loadDeviceNotifications(), times);
      const latest = [...times].sort(([, a], [, b]) => b - a).slice(0, MAX_REMEMBERED);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(latest));
    })
    // A notice that the system will not show still has its badge and its place in the inbox.
    .catch(() => undefined);
  lastStep = done;
  return done;
}

// One whose time has passed is left alone: Android may still be about to fire it.
async function cancelComing(device: DeviceNotifications, times: ShowTimes): Promise<void> {
  for (const [key, time] of times) {
    if (time <= Date.now()) continue;
    await device.cancel(key);
    times.delete(key);
  }
}

/** Shows a notice now, unless the socket, a push or the schedule already has. */
export function showNotice(notice: DeviceNotice): Promise<void> {
  return inTurn(async (device, times) => {
    const isShown = (times.get(notice.key) ?? Infinity) <= Date.now();
    if (isShown || (await device.getPermission()) !== 'granted') return;
    await device.cancel(notice.key);
    await device.show(notice);
    times.set(notice.key, Date.now());
  });
}

/** Counts a notice as shown, because the user is looking at its subject. */
export function skipNotice({ key }: DeviceNotice): Promise<void> {
  return inTurn(async (_device, times) => void times.set(key, Date.now()));
}

/** Replaces the device's schedule with the soonest of these. */
export function scheduleNotices(notices: TimedNotice[]): Promise<void> {
  return inTurn(async (device, times) => {
    await cancelComing(device, times);
    if ((await device.getPermission()) !== 'granted') return;
    const coming = notices
      .filter(({ key, at }) => at.getTime() > Date.now() && !times.has(key))
      .sort((a, b) => a.at.getTime() - b.at.getTime());
    for (const notice of coming.slice(0, MAX_SCHEDULED)) {
      await device.show(notice, notice.at);
      times.set(notice.key, notice.at.getTime());
    }
  });
}

/** Leaves nothing of this user's for the next one to see. */
export function clearNotices(): Promise<void> {
  return inTurn(async (device, times) => {
    await cancelComing(device, times);
    await device.dismissAll();
    times.clear();
  });
}
