import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import {
  categoryField,
  expenseTitleField,
  expenseValuesSchema,
  formerMemberQuery,
  splitInputSchema,
} from './expenses';
import {
  amountField,
  dayField,
  idField,
  instantField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from './fields';

export const RECURRENCES = ['none', 'monthly', 'bimonthly', 'quarterly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export const MAX_UNPAID_BILLS = 200;
export const MAX_REMIND_DAYS = 7;

const ownSplitSchema = expenseValuesSchema.pick({ splitMode: true, shares: true }).extend({
  /** Members who lived in the house when the split was set, and are not in it. */
  leftOut: z.array(idField),
});
export type OwnSplit = z.infer<typeof ownSplitSchema>;

export const billSchema = z.object({
  id: idField,
  houseId: idField,
  name: z.string(),
  /** What was really paid, once it is; `plannedMinor` until then. */
  amountMinor: amountField,
  plannedMinor: amountField,
  // A series may step past the last day that can be typed.
  dueDate: z.iso.date(),
  anchorDay: z.int(),
  recurrence: z.enum(RECURRENCES),
  remindDaysBefore: z.int(),
  category: categoryField,
  /** Null splits equally among all active members. */
  ownSplit: ownSplitSchema.nullable(),
  photoUrl: z.string().nullable(),
  status: z.enum(['upcoming', 'overdue', 'paid']),
  paidBy: idField.nullable(),
  paidAt: instantField.nullable(),
  expenseId: idField.nullable(),
  nextBillId: idField.nullable(),
  deleted: z.boolean(),
  version: versionField,
});
export type Bill = z.infer<typeof billSchema>;

export const billDetailsSchema = z.object({
  // It becomes the title of the bill's expense.
  name: expenseTitleField,
  amountMinor: amountField,
  dueDate: dayField,
  recurrence: z.enum(RECURRENCES),
  remindDaysBefore: z.int().min(0).max(MAX_REMIND_DAYS),
  // An edit that leaves one of these three out keeps what is there.
  category: categoryField.optional(),
  ownSplit: splitInputSchema.nullish(),
  photoUrl: textField(1, 200).nullish(),
});
export type BillDetails = z.infer<typeof billDetailsSchema>;

const reviewSchema = z.object({
  /** Replaces the bill's split, for it and the next bill. Null means equally among everyone. */
  ownSplit: splitInputSchema.nullish(),
});

const paymentSchema = reviewSchema.extend({
  paidBy: idField,
  split: z.boolean(),
  amountMinor: amountField.optional(),
});
export type BillPayment = z.infer<typeof paymentSchema>;

const PATH = '/houses/:houseId/bills';
const common = { access: 'member', resource: 'bills', response: billSchema } as const;

export const listBills = defineEndpoint({
  ...common,
  method: 'get',
  path: PATH,
  summary: 'List every unpaid bill, then the paid ones, latest first',
  query: pageQuery,
  response: pageOf(billSchema),
});

export const getBill = defineEndpoint({
  ...common,
  method: 'get',
  path: `${PATH}/:id`,
  summary: 'Read one bill, also a deleted one',
});

export const createBill = defineEndpoint({
  ...common,
  method: 'post',
  path: PATH,
  summary: 'Add a bill',
  body: billDetailsSchema.extend({ clientId: idField }),
});

export const updateBill = defineEndpoint({
  ...common,
  method: 'put',
  path: `${PATH}/:id`,
  summary: 'Edit an unpaid bill',
  body: billDetailsSchema.extend({ version: versionField }),
});

export const deleteBill = defineEndpoint({
  ...common,
  method: 'delete',
  path: `${PATH}/:id`,
  summary: 'Delete an unpaid bill, which ends its series',
});

export const restoreBill = defineEndpoint({
  ...common,
  method: 'post',
  path: `${PATH}/:id/restore`,
  summary: 'Restore a deleted bill',
});

export const payBill = defineEndpoint({
  ...common,
  method: 'post',
  path: `${PATH}/:id/payment`,
  summary: 'Mark a bill as paid, add the next of its series and, if asked, split it',
  body: paymentSchema,
});

export const undoBillPayment = defineEndpoint({
  ...common,
  method: 'delete',
  path: `${PATH}/:id/payment`,
  summary: 'Undo a payment, as its payer or an admin',
  query: formerMemberQuery,
});

export const splitBill = defineEndpoint({
  ...common,
  method: 'post',
  path: `${PATH}/:id/expense`,
  summary: 'Split a paid bill, which adds its linked expense',
  body: reviewSchema,
});
