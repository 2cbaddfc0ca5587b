import { listReminders } from '@evenhouse/core/contracts/reminders';
import { useEffect } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useLanguage } from '../../locales';
import { scheduleNotices } from '../../services/noticeDisplay';
import { useSession } from '../../stores/session';

/** Keeps the phone's own schedule in step with the server, so 09:00 comes with the app closed. */
export function ReminderEffects(): null {
  const { data, refetch } = useApiQuery(listReminders);
  const { permission } = useNotificationPermission();
  const { user } = useSession();
  const language = useLanguage();

  // These change the schedule without changing any house, so no event announces them.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch, language, user?.notifyPrefs.chore, user?.notifyPrefs.bill]);

  useEffect(() => {
    if (!data || !permission) return;
    void scheduleNotices(
      data.items.map(({ at, houseId, subject, ...text }) => ({
        ...text,
        at: new Date(at),
        target: { houseId, subject },
      })),
    );
  }, [data, permission]);

  return null;
}
