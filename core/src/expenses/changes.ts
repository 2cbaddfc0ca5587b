import type { ExpenseInput } from '../contracts/expenses';

/** What each field compares by. Shares count as they were asked for, not as they worked out. */
const FIELDS = {
  title: (expense) => expense.title,
  amount: (expense) => expense.amountMinor,
  refund: (expense) => expense.refund ?? false,
  payer: (expense) => expense.payerId,
  date: (expense) => expense.date,
  category: (expense) => expense.category,
  photo: (expense) => expense.photoUrl ?? null,
  splitMode: (expense) => expense.splitMode,
  shares: ({ splitMode, shares }) =>
    shares
      .map(({ userId, shareMinor, weight }) =>
        [userId, { equal: 1, exact: shareMinor, shares: weight }[splitMode]].join(':'),
      )
      .sort()
      .join(),
} satisfies Record<string, (expense: ExpenseInput) => unknown>;

export type ExpenseField = keyof typeof FIELDS;

/** The fields in which two versions differ. Either may be a stored expense or a request for one. */
export function changedFields(before: ExpenseInput, after: ExpenseInput): ExpenseField[] {
  const fields = Object.keys(FIELDS) as ExpenseField[];
  return fields.filter((field) => FIELDS[field](before) !== FIELDS[field](after));
}
