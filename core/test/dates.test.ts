import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dateToDay, daysBetween, dayToDate, shiftDay } from '../src/dates/days';
import { anchorDayOf, catchUpDay, stepDay, type Period } from '../src/dates/recurrence';
import { todayIn } from '../src/dates/today';
import { instantAt, wallClock } from '../src/dates/wallClock';

const seeded = { seed: 4, numRuns: 300 };
const anyDay = fc.integer({ min: 0, max: 20_000 }).map((days) => shiftDay('2015-01-01', days));
const anyPeriod = fc.constantFrom<Period>(
  'daily',
  'weekly',
  'biweekly',
  'monthly',
  'bimonthly',
  'quarterly',
);

function series(start: string, period: Period, length: number) {
  const days = [start];
  while (days.length <= length)
    days.push(stepDay(days.at(-1) ?? start, period, anchorDayOf(start)));
  return days.slice(1);
}

describe('today in a house', () => {
  it('is still 5 September at 20:00 in Los Angeles', () => {
    const now = new Date('2026-09-06T03:00:00Z');
    expect(todayIn('America/Los_Angeles', now)).toBe('2026-09-05');
    expect(todayIn('Europe/Berlin', now)).toBe('2026-09-06');
  });

  it('turns over at local midnight', () => {
    expect(todayIn('Asia/Kathmandu', new Date('2027-03-01T18:14:59Z'))).toBe('2027-03-01');
    expect(todayIn('Asia/Kathmandu', new Date('2027-03-01T18:15:00Z'))).toBe('2027-03-02');
  });
});

describe('09:00 in a house', () => {
  it('is 08:00Z in Berlin on 27 March 2027 and 07:00Z the day after', () => {
    expect(instantAt('Europe/Berlin', '2027-03-27', 9)).toEqual(new Date('2027-03-27T08:00Z'));
    expect(instantAt('Europe/Berlin', '2027-03-28', 9)).toEqual(new Date('2027-03-28T07:00Z'));
  });

  it('reads 09:00 on the wall on any day in any zone', () => {
    const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const law = fc.property(anyZone, anyDay, (zone, day) => {
      expect(wallClock(zone, instantAt(zone, day, 9)).toISOString()).toBe(`${day}T09:00:00.000Z`);
    });
    fc.assert(law, seeded);
  });

  it.each(['America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Chatham', 'America/Santiago'])(
    'holds through both clock changes in %s',
    (zone) => {
      for (const day of series('2026-12-31', 'daily', 365)) {
        expect(wallClock(zone, instantAt(zone, day, 9)).toISOString()).toBe(`${day}T09:00:00.000Z`);
      }
    },
  );
});

describe('a series', () => {
  it('keeps 31 January as its anchor', () => {
    expect(series('2027-01-31', 'monthly', 3)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('keeps 30 November as its anchor every quarter', () => {
    expect(series('2026-11-30', 'quarterly', 2)).toEqual(['2027-02-28', '2027-05-30']);
  });

  it('uses 29 February in a leap year', () => {
    expect(series('2027-12-31', 'bimonthly', 2)).toEqual(['2028-02-29', '2028-04-30']);
  });

  it('never drifts: many single steps equal one long step', () => {
    const law = fc.property(
      anyDay,
      anyPeriod,
      fc.integer({ min: 1, max: 40 }),
      (start, period, steps) => {
        const days = series(start, period, steps);
        expect(days.at(-1)).toBe(stepDay(start, period, anchorDayOf(start), steps));
        expect([start, ...days]).toEqual([...new Set([start, ...days])].sort());
      },
    );
    fc.assert(law, seeded);
  });

  it('catches up to its first day that is not past', () => {
    const law = fc.property(
      anyDay,
      anyPeriod,
      fc.integer({ min: -5, max: 120 }),
      (start, period, late) => {
        const today = shiftDay(start, late);
        const expected = [start, ...series(start, period, 120)].find((day) => day >= today);
        expect(catchUpDay(start, period, anchorDayOf(start), today)).toBe(expected);
      },
    );
    fc.assert(law, seeded);
  });
});

it('shifts, measures and converts days without losing one', () => {
  const law = fc.property(anyDay, fc.integer({ min: -900, max: 900 }), (day, days) => {
    expect(daysBetween(day, shiftDay(day, days))).toBe(days);
    expect(dateToDay(dayToDate(day))).toBe(day);
  });
  fc.assert(law, seeded);
});
