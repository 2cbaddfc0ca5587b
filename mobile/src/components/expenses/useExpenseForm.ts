import {
  expenseInputSchema,
  type Expense,
  type ExpenseInput,
} from '@evenhouse/core/contracts/expenses';
import type { Member } from '@evenhouse/core/contracts/member';
import { nameableMembers } from '@evenhouse/core/expenses/people';
import { useForm, type Form } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import type { ExpenseDraft } from './expenseDraft';
import { resolveSplit } from './splitDraft';

export interface ExpenseFormState extends Form<ExpenseDraft> {
  /** Who can pay or take part. */
  people: Member[];
}

interface ExpenseFormOptions {
  initial: ExpenseDraft;
  /** The stored expense that is being edited. */
  stored?: Expense;
  onSubmit: (input: ExpenseInput, typed: ExpenseDraft) => Promise<void>;
}

export function useExpenseForm({
  initial,
  stored,
  onSubmit,
}: ExpenseFormOptions): ExpenseFormState {
  const {
    house: { currency },
    members,
  } = useHouse();
  const peopleFor = ({ refund }: ExpenseDraft): Member[] =>
    nameableMembers(members, refund, stored);

  const form = useForm({
    initial,
    schema: expenseInputSchema,
    toInput: (typed, { readAmount, reject }) => {
      const people = peopleFor(typed);
      const amountMinor = readAmount('amountMinor', currency);
      const { input, problem, leftMinor } = resolveSplit(typed.shares, {
        amountMinor,
        currency,
        people,
      });
      if (problem)
        reject('shares', leftMinor ? t('expenses.split.mismatch', { problem }) : problem);
      if (!people.some(({ userId }) => userId === typed.payerId)) {
        reject('payerId', t('errors.expense_names_former_member'));
      }
      return { ...typed, ...input, amountMinor };
    },
    onSubmit,
  });
  return { ...form, people: peopleFor(form.values) };
}
