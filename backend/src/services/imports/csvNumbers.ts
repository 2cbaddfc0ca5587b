/** A file's amounts are held exactly, as millionths of their currency's unit. */
export const FILE_DIGITS = 6;

export type NumberReader = (
  text: string,
  currencyDigits: number,
) => bigint | 'unreadable' | 'ambiguous';

const PLAIN = /^(-?\d{1,15})(?:\.(\d{1,2}))?$/;
const SCIENTIFIC = /^-?\d(?:[.,]\d{1,20})?e[+-]?\d{1,2}$/i;
const NEGATIVE = /^[-−–](.*)$|^(.*)[-−–]$|^\((.*)\)$/;
const BOTH_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const WITH_DECIMAL_MARK = {
  '.': /^(\d{0,15}|[1-9]\d{0,2}(?:,\d{2,3}){0,4},\d{3})(?:\.(\d*))?$/,
  ',': /^(\d{0,15}|[1-9]\d{0,2}(?:\.\d{3}){1,4})(?:,(\d*))?$/,
};
const MARKS = ['.', ','] as const;
type Mark = (typeof MARKS)[number];

/** Drops what a spreadsheet's number format adds: a currency, spaces, apostrophes, the sign. */
function bare(text: string): { digits: string; negative: boolean } {
  const signed = text
    .normalize('NFKC')
    .replace(/[A-Z]{0,2}\p{Sc}|^[A-Z]{3}|[A-Z]{3}$|[\s'’\p{Cf}]/gu, '');
  const [, ...forms] = NEGATIVE.exec(signed) ?? [];
  return { digits: forms.join('') || signed.replace(/^\+/, ''), negative: forms.length > 0 };
}

function scaled(whole: string, fraction = ''): bigint {
  const roundsUp = (fraction[FILE_DIGITS] ?? '0') >= '5';
  return (
    BigInt(whole + fraction.slice(0, FILE_DIGITS).padEnd(FILE_DIGITS, '0')) + (roundsUp ? 1n : 0n)
  );
}

/** What the numbers that read only one way show of how the file writes them. */
function habitsOf(texts: Iterable<string>): { decimalMarks: Set<Mark>; hasBareInteger: boolean } {
  const habits = { decimalMarks: new Set<Mark>(), hasBareInteger: false };
  for (const text of texts) {
    const { digits } = bare(text);
    if (/^\d+$/.test(digits)) habits.hasBareInteger = true;
    else if (digits && !BOTH_WAYS.test(digits)) {
      for (const mark of MARKS)
        if (WITH_DECIMAL_MARK[mark].test(digits)) habits.decimalMarks.add(mark);
    }
  }
  return habits;
}

/** Reads a file's numbers. `allTexts` is asked for only to settle one such as "1.234". */
export function numberReader(allTexts: () => Iterable<string>): NumberReader {
  let habits: ReturnType<typeof habitsOf> | undefined;

  function decimalMarkGiven(mark: Mark, currencyDigits: number): Mark | undefined {
    habits ??= habitsOf(allTexts());
    if (habits.decimalMarks.size > 1) return undefined;
    if (habits.decimalMarks.size === 1) return [...habits.decimalMarks][0];
    if (currencyDigits === 3) return mark;
    // Beside whole numbers, this is no column formatted to three decimals.
    return habits.hasBareInteger || currencyDigits === 0
      ? MARKS.find((other) => other !== mark)
      : undefined;
  }

  return (text, currencyDigits) => {
    const plain = PLAIN.exec(text);
    if (plain) return scaled(plain[1] ?? '', plain[2]);
    if (SCIENTIFIC.test(text))
      return BigInt(Math.round(Number(text.replace(',', '.')) * 10 ** FILE_DIGITS));
    const { digits, negative } = bare(text);
    // An accounting format writes zero as a dash.
    if (text === '' || /^[-−–]$/.test(digits)) return 0n;
    if (!/\d/.test(digits)) return 'unreadable';
    const unsure = BOTH_WAYS.exec(digits)?.[1] as Mark | undefined;
    const mark = unsure
      ? decimalMarkGiven(unsure, currencyDigits)
      : MARKS.find((each) => WITH_DECIMAL_MARK[each].test(digits));
    if (!mark) return unsure ? 'ambiguous' : 'unreadable';
    const [, whole = '', fraction] = WITH_DECIMAL_MARK[mark].exec(digits) ?? [];
    const value = scaled(whole.replace(/\D/g, ''), fraction);
    return negative ? -value : value;
  };
}
