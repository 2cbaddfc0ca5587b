import { wallClock } from './wallClock';

/** The calendar day (YYYY-MM-DD) that it is in an IANA time zone at the instant `now`. */
export function todayIn(timeZone: string, now: Date): string {
  return wallClock(timeZone, now).toISOString().slice(0, 10);
}
