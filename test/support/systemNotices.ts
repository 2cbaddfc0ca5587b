import type { Page } from '@playwright/test';

declare global {
  interface Window {
    systemNotices: Notification[];
  }
}

/** Records what the page shows through the Notification API, which a headless browser cannot display. */
export async function watchSystemNotices(page: Page) {
  await page.addInitScript(() => {
    window.systemNotices = [];
    class RecordedNotification {
      static permission = 'granted';
      constructor(title: string, options: NotificationOptions) {
        window.systemNotices.push(
          Object.assign(this, options, { title }) as unknown as Notification,
        );
      }
      close() {}
    }
    Object.assign(window, { Notification: RecordedNotification });
  });
  const connected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await page.reload();
  await connected;
  return {
    shown: () =>
      page.evaluate(() => window.systemNotices.map(({ title, body }) => `${title}: ${body}`)),
    tapLatest: () =>
      page.evaluate(() => window.systemNotices.at(-1)?.onclick?.(new Event('click'))),
  };
}
