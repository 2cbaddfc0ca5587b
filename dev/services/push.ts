import { listNotifications } from '@evenhouse/core/contracts/notifications';
import { callApi, newClientId } from '@evenhouse/mobile/src/api/client';
import { toDeviceNotice } from '@evenhouse/mobile/src/services/deviceNotice';
import type { PushService } from '@evenhouse/mobile/src/services/push';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'evenhouse.dev.pushToken';
const CHECK_EVERY_MS = 15_000;

/** Stores a fake token, and on a timer fires a push for each notice that the server has added. */
export const localPush: PushService = {
  requestPermission: async () => true,

  async registerToken() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${newClientId().slice(0, 8)}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onReceive(handler) {
    let latestId = Infinity;
    async function check(): Promise<void> {
      const page = await callApi(listNotifications).catch(() => undefined);
      if (!page) return;
      const added = page.items.filter(({ id, read }) => id > latestId && !read);
      latestId = page.items[0]?.id ?? 0;
      added.reverse().forEach((notification) => handler(toDeviceNotice(notification)));
    }
    void check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  },
};
