import { dayField } from '@evenhouse/core/contracts/fields';
import { DATE_ORDERS, type DateOrder, type ImportPreview } from '@evenhouse/core/contracts/imports';
import { shiftDay } from '@evenhouse/core/dates/days';
import { foldText } from '@evenhouse/core/text/foldText';

const EXPORT_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt', 'sv', 'tr'];
const TIME_OF_DAY = /(?:t|,? +)\d{1,2}:\d{2}.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 60;

let monthNames: [name: string, month: number][] | undefined;

function monthNamed(word: string): number | undefined {
  monthNames ??= EXPORT_LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
    return Array.from({ length: 12 }, (_, index): [string, number] => {
      const parts = format.formatToParts(new Date(2001, index, 15));
      return [foldText(parts.find(({ type }) => type === 'month')?.value ?? ''), index + 1];
    });
  }).concat([['mrz', 3]]);
  const months = new Set(
    monthNames.filter(([name]) => name.startsWith(word)).map(([, month]) => month),
  );
  return months.size === 1 ? [...months][0] : undefined;
}

function toDay(year = '', month: string | number = '', day = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayField.safeParse(text).data;
}

function readDate(written: string, order: DateOrder): string | undefined {
  if (written.length > LONGEST_DATE) return undefined;
  const text = foldText(written).replace(TIME_OF_DAY, '');
  if (/^\d{8}$/.test(text)) return toDay(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (/^[3-6]\d{4}$/.test(text)) return shiftDay(SPREADSHEET_DAY_ZERO, Number(text));

  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (numbers.length === 2) {
    // A weekday comes before the month, and the Spanish and French "mar" is both.
    const month = (text.match(/[a-z]{3,}/g) ?? []).map(monthNamed).findLast(Boolean);
    return first.length === 4 ? toDay(first, month, second) : toDay(second, month, first);
  }
  if (numbers.length !== 3) return undefined;
  if (first.length === 4) return toDay(first, second, third);
  if (order === 'ymd')
    return /^\d\d-\d\d-\d\d$/.test(text) ? toDay(first, second, third) : undefined;
  // Nobody who writes dots puts the month first.
  if (order === 'mdy' && !text.includes('.')) return toDay(third, first, second);
  return toDay(third, second, first);
}

interface FileDates {
  days: Map<string, string>;
  question: ImportPreview['dateQuestion'];
}

/** Reads every date in the order that makes sense of most of them, and asks where several do. */
export function readDates(texts: string[], chosen?: DateOrder): FileDates {
  const distinct = [...new Set(texts)];
  const readings = DATE_ORDERS.map((order) => {
    const days = new Map<string, string>();
    for (const text of distinct) {
      const day = readDate(text, order);
      if (day) days.set(text, day);
    }
    return { order, days };
  });
  const likeliest = readings.reduce((best, reading) =>
    reading.days.size > best.days.size ? reading : best,
  );
  const possible = readings.filter(({ days }) => days.size === likeliest.days.size);
  const text = distinct.find((each) =>
    possible.some(({ days }) => days.get(each) !== likeliest.days.get(each)),
  );
  if (text === undefined) return { days: likeliest.days, question: null };
  return {
    days: (possible.find(({ order }) => order === chosen) ?? likeliest).days,
    question: {
      text,
      readings: possible.flatMap(({ order, days }) => {
        const date = days.get(text);
        return date ? [{ order, date }] : [];
      }),
    },
  };
}
