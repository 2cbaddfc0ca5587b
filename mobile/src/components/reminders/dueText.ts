import { daysBetween } from '@evenhouse/core/dates/days';
import { formatDay, t } from '../../locales';

const NEAR_DAYS = 180;

/** "Thu 14 Jan", or with the year once that is no longer obvious. */
export function nearDay(day: string, today: string): string {
  return formatDay(day, Math.abs(daysBetween(today, day)) < NEAR_DAYS ? 'weekday' : 'medium');
}

/** "3 days overdue", "Due today" or "Due Thu 14 Jan". */
export function dueText(day: string, today: string): string {
  const days = daysBetween(today, day);
  if (days < 0) return t('reminders.overdue', { count: -days });
  if (days > 1) return t('reminders.dueOn', { date: nearDay(day, today) });
  return t(days === 0 ? 'reminders.dueToday' : 'reminders.dueTomorrow');
}
