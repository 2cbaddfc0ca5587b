import { currentLocale, t } from './translate';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  monthLong: { month: 'long', year: 'numeric' },
  monthMedium: { month: 'short', year: 'numeric' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  long: 'monthLong',
  medium: 'monthMedium',
  short: 'monthShort',
  narrow: 'monthNarrow',
} as const;

type Instant = string | number | Date;

// Making a formatter costs far more than using one, and a list formats a date for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(instant: Instant, style: keyof typeof STYLES, timeZone?: string): string {
  const key = `${currentLocale()} ${style} ${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(currentLocale(), { ...STYLES[style], timeZone });
    formatters.set(key, formatter);
  }
  return formatter.format(new Date(instant));
}

/** A `YYYY-MM-DD` day, the same in every time zone: "5 Sep", "5 Sep 2027" or "Sun 5 Sep". */
export function formatDay(
  day: string,
  style: 'short' | 'medium' | 'long' | 'weekday' = 'medium',
): string {
  return format(`${day}T12:00:00Z`, style, 'UTC');
}

// A list asks for the month of every loaded row each time that it gains a page.
const monthNames: Record<string, string> = {};

/** The month of a `YYYY-MM` or a `YYYY-MM-DD`: "September 2027", "Sep 2027", "Sep" or "S". */
export function formatMonth(month: string, style: keyof typeof MONTH_STYLES = 'long'): string {
  const yearAndMonth = month.slice(0, 7);
  const key = `${currentLocale()} ${style} ${yearAndMonth}`;
  return (monthNames[key] ??= format(`${yearAndMonth}-15T12:00:00Z`, MONTH_STYLES[style], 'UTC'));
}

/** The time of day, on the device's clock unless a zone is named. */
export function formatTime(instant: Instant, timeZone?: string): string {
  return format(instant, 'time', timeZone);
}

/** The date and the time of day. */
export function formatMoment(instant: Instant, timeZone?: string): string {
  return format(instant, 'moment', timeZone);
}

/** "just now", "5 min ago", and after a week the date. */
export function formatAgo(instant: Instant, now: number = Date.now()): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.justNow');
  if (hours < 1) return t('common.minutesAgo', { count: minutes });
  if (days < 1) return t('common.hoursAgo', { count: hours });
  return days < 7 ? t('common.daysAgo', { count: days }) : format(instant, 'medium');
}
