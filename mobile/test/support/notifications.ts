type Answer = 'granted' | 'denied';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: unknown };
  trigger: { channelId?: string; date?: Date } | null;
}

function freshPhone() {
  return {
    permission: 'undetermined' as Answer | 'undetermined',
    /** What the user taps when the system asks. */
    answer: 'granted' as Answer,
    prompts: 0,
    channels: new Set<string>(),
    scheduled: new Map<string, Request>(),
    shown: [] as Request[],
    tapListeners: new Set<(response: unknown) => void>(),
  };
}

/** The phone's notification centre, as the app has left it. */
export const notificationCentre = freshPhone();

export function resetNotificationCentre() {
  Object.assign(notificationCentre, freshPhone());
}

export function tapNotification(request: Request) {
  for (const listener of notificationCentre.tapListeners) listener({ notification: { request } });
}

const getPermissionsAsync = async () => ({
  granted: notificationCentre.permission === 'granted',
  canAskAgain: notificationCentre.permission !== 'denied',
});

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  getPermissionsAsync,
  requestPermissionsAsync() {
    notificationCentre.prompts += 1;
    notificationCentre.permission = notificationCentre.answer;
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id: string) => notificationCentre.channels.add(id),
  async scheduleNotificationAsync(request: Request) {
    if (request.trigger?.date) notificationCentre.scheduled.set(request.identifier, request);
    else notificationCentre.shown.push(request);
  },
  cancelScheduledNotificationAsync: async (id: string) => notificationCentre.scheduled.delete(id),
  dismissAllNotificationsAsync: async () => notificationCentre.shown.splice(0),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    notificationCentre.tapListeners.add(listener);
    return { remove: () => notificationCentre.tapListeners.delete(listener) };
  },
};
