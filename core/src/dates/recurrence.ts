import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { dateToDay, daysBetween, dayToDate, shiftDay } from './days';

const STEPS = {
  daily: { days: 1 },
  weekly: { days: 7 },
  biweekly: { days: 14 },
  monthly: { months: 1 },
  bimonthly: { months: 2 },
  quarterly: { months: 3 },
} as const;

export type Period = keyof typeof STEPS;

/** The day of the month that a series returns to after a month too short to hold it. */
export function anchorDayOf(day: string): number {
  return dayToDate(day).getDate();
}

export function stepDay(day: string, period: Period, anchorDay: number, steps = 1): string {
  const step = STEPS[period];
  if ('days' in step) return shiftDay(day, step.days * steps);
  const month = addMonths(dayToDate(day), step.months * steps);
  return dateToDay(setDate(month, Math.min(anchorDay, getDaysInMonth(month))));
}

/** The first day of the series, from `day` on, that is not before `today`. */
export function catchUpDay(day: string, period: Period, anchorDay: number, today: string): string {
  if (day >= today) return day;
  const step = STEPS[period];
  const steps = Math.floor(
    'days' in step
      ? daysBetween(day, today) / step.days
      : differenceInCalendarMonths(dayToDate(today), dayToDate(day)) / step.months,
  );
  const near = steps === 0 ? day : stepDay(day, period, anchorDay, steps);
  return near >= today ? near : stepDay(near, period, anchorDay);
}
