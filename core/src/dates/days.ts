import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

// A day is a YYYY-MM-DD string. It has no time zone, and two days compare with < and >.

/** A day as a Date at local noon, for date-fns, Intl and pickers. No clock change moves noon. */
export function dayToDate(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** The local calendar day of a Date. */
export function dateToDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: string, days: number): string {
  return dateToDay(addDays(dayToDate(day), days));
}

/** Positive when `to` is later than `from`. */
export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}
