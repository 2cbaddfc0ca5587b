import { expect, test } from 'vitest';
import { axisTicks } from '../src/stats/axisTicks';
import { monthlyAverage } from '../src/stats/monthlyAverage';
import { monthsEndingWith, shiftMonth } from '../src/stats/months';
import { partsOfWhole, percentChange } from '../src/stats/percentages';

test('months run across the turn of a year', () => {
  expect(monthsEndingWith('2027-02', 4)).toEqual(['2026-11', '2026-12', '2027-01', '2027-02']);
  expect(shiftMonth('2026-12', 13)).toBe('2028-01');
});

test('a change needs something to compare with', () => {
  expect([percentChange(200, 250), percentChange(200, 0)]).toEqual([25, -100]);
  expect([percentChange(0, 250), percentChange(-50, 250)]).toEqual([null, null]);
});

test('a total below zero has no part of a pie', () => {
  expect(partsOfWhole([300, 100, -50])).toEqual([0.75, 0.25, 0]);
  expect(partsOfWhole([0, -50])).toEqual([0, 0]);
});

test('an axis has round steps and reaches the highest bar', () => {
  expect(axisTicks(341_200)).toEqual([0, 100_000, 200_000, 300_000, 400_000]);
  expect(axisTicks(1000)).toEqual([0, 200, 400, 600, 800, 1000]);
  expect(axisTicks(0)).toEqual([0, 1]);
});

test('the monthly average leaves out the months before a house began', () => {
  const average = (monthlyMinor: number[], previousMinor: number) => {
    const totals = { totalMinor: 1200, previousMinor };
    const categories = [{ ...totals, category: 'rent' as const, monthlyMinor }];
    return monthlyAverage({ ...totals, months: monthsEndingWith('2027-02', 4), categories });
  };
  expect(average([0, 600, 0, 600], 0)).toBe(400);
  expect(average([0, 600, 0, 600], 50)).toBe(300);
  expect(average([0, 0, 0, 1200], 0)).toBeNull();
});
