// @date-fns/tz reads offsets through an Intl option that Hermes only has with polyfills. Plain
// numeric fields in a named zone are all that this module asks of the engine.

const DAY_MS = 86_400_000;

// Building a formatter costs far more than using one, and there are only a few hundred zones.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** What a clock on the wall in `timeZone` shows, to the minute, held in a Date's UTC fields. */
export function wallClock(timeZone: string, instant: Date): Date {
  const fields = formatterFor(timeZone).format(instant).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // Some engines write midnight as 24:00.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** The instant at which clocks in `timeZone` strike `hour` on `day` (YYYY-MM-DD). */
export function instantAt(timeZone: string, day: string, hour: number): Date {
  const wanted = new Date(day).setUTCHours(hour);
  const offsetAt = (time: number): number => wallClock(timeZone, new Date(time)).getTime() - time;
  // Start from the day before's offset, then correct it in case the clocks changed overnight.
  const guess = wanted - offsetAt(wanted - DAY_MS);
  return new Date(wanted - offsetAt(guess));
}
