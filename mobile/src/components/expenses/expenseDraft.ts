import type { Category, ExpenseInput } from '@evenhouse/core/contracts/expenses';
import { toAmountText } from '@evenhouse/core/money/formatMoney';
import { currentLocale } from '../../locales';
import { draftOf, EVERYONE_EQUALLY, type SplitDraft } from './splitDraft';

/** An expense as it is being typed. The names are the API's, so that its errors find their fields. */
export interface ExpenseDraft {
  amountMinor: string;
  title: string;
  refund: boolean;
  payerId: string;
  date: string;
  category: Category;
  shares: SplitDraft;
  photoUrl: string | null;
}

export function blankDraft(payerId: string, today: string): ExpenseDraft {
  return {
    amountMinor: '',
    title: '',
    refund: false,
    payerId,
    date: today,
    category: 'other',
    shares: EVERYONE_EQUALLY,
    photoUrl: null,
  };
}

export function expenseDraftOf(expense: ExpenseInput, currency: string): ExpenseDraft {
  return {
    amountMinor: toAmountText(expense.amountMinor, currency, currentLocale()),
    title: expense.title,
    refund: expense.refund ?? false,
    payerId: expense.payerId,
    date: expense.date,
    category: expense.category,
    shares: draftOf(expense, currency),
    photoUrl: expense.photoUrl ?? null,
  };
}

/** Someone else's newer version, under the fields that were changed here since `start`. */
export function rebased(
  typed: ExpenseDraft,
  start: ExpenseDraft,
  theirs: ExpenseDraft,
): ExpenseDraft {
  const changedHere = Object.entries(typed).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name as keyof ExpenseDraft]),
  );
  return { ...theirs, ...Object.fromEntries(changedHere) };
}
