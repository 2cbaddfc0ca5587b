import type { Bill, BillDetails, OwnSplit } from '../contracts/bills';
import type { Member } from '../contracts/member';
import { anchorDayOf, stepDay } from '../dates/recurrence';
import { sum } from '../money/split';

/** What one bill of a series hands on to the next. */
export type BillTerms = Pick<
  Bill,
  | 'name'
  | 'plannedMinor'
  | 'dueDate'
  | 'anchorDay'
  | 'recurrence'
  | 'remindDaysBefore'
  | 'category'
  | 'ownSplit'
>;

export function billStatus(bill: Pick<Bill, 'paidAt' | 'dueDate'>, today: string): Bill['status'] {
  if (bill.paidAt !== null) return 'paid';
  return today > bill.dueDate ? 'overdue' : 'upcoming';
}

export function mayUndoPayment(
  member: Pick<Member, 'userId' | 'role'>,
  bill: Pick<Bill, 'paidBy'>,
): boolean {
  return member.role === 'admin' || member.userId === bill.paidBy;
}

/** The terms that a form describes, for a new bill or as an edit of `before`. */
export function termsFrom(
  details: BillDetails,
  ownSplit: OwnSplit | null,
  before?: BillTerms,
): BillTerms {
  const { name, amountMinor, dueDate, recurrence, remindDaysBefore } = details;
  return {
    name,
    plannedMinor: amountMinor,
    dueDate,
    // Renaming February's bill must not pull a series off the 31st.
    anchorDay: before?.dueDate === dueDate ? before.anchorDay : anchorDayOf(dueDate),
    recurrence,
    remindDaysBefore,
    category: details.category ?? before?.category ?? 'utilities',
    ownSplit,
  };
}

/** Exact amounts bring their total with them, so that a raised rent is set once. */
export function withOwnSplit(terms: BillTerms, ownSplit: OwnSplit | null): BillTerms {
  if (ownSplit?.splitMode !== 'exact') return { ...terms, ownSplit };
  return {
    ...terms,
    ownSplit,
    plannedMinor: sum(ownSplit.shares.map((share) => share.shareMinor)),
  };
}

export function nextTerms(terms: BillTerms): BillTerms | null {
  const { dueDate, recurrence, anchorDay } = terms;
  return recurrence === 'none'
    ? null
    : { ...terms, dueDate: stepDay(dueDate, recurrence, anchorDay) };
}
