import * as z from '@evenhouse/core/zod';
import { MAX_AMOUNT_MINOR, MAX_WEIGHT } from '../money/limits';
import { SPLIT_MODES } from '../money/split';
import { defineEndpoint } from './endpoint';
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

export const CATEGORIES = ['groceries', 'utilities', 'rent', 'household', 'fun', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_TITLE_LENGTH = 60;
/** Above the twelve active members, because an imported expense can name former ones too. */
export const MAX_PARTICIPANTS = 100;

export const categoryField = z.enum(CATEGORIES);
export const expenseTitleField = textField(1, MAX_TITLE_LENGTH);

/** What someone enters, with the split worked out. History keeps these before and after a change. */
export const expenseValuesSchema = z.object({
  title: z.string(),
  amountMinor: amountField,
  /** Money that came back to the payer. Amount and shares stay positive and count negated. */
  refund: z.boolean(),
  payerId: idField,
  date: dayField,
  category: categoryField,
  splitMode: z.enum(SPLIT_MODES),
  /** In membership order. */
  shares: z.array(z.object({ userId: idField, shareMinor: z.int(), weight: z.int().nullable() })),
  photoUrl: z.string().nullable(),
});
export type ExpenseValues = z.infer<typeof expenseValuesSchema>;

export const expenseSchema = expenseValuesSchema.extend({
  id: idField,
  houseId: idField,
  /** Null for an expense that came from a bill or an import. */
  clientId: idField.nullable(),
  billId: idField.nullable(),
  importId: idField.nullable(),
  createdBy: idField,
  updatedAt: instantField,
  deleted: z.boolean(),
  version: versionField,
});
export type Expense = z.infer<typeof expenseSchema>;

/** Who shares a cost, and how. An exact split reads `shareMinor`, a split by shares `weight`. */
export const splitInputSchema = z.object({
  splitMode: z.enum(SPLIT_MODES),
  shares: z
    .array(
      z.object({
        userId: idField,
        shareMinor: z.int().min(0).max(MAX_AMOUNT_MINOR).nullish(),
        weight: z.int().min(1).max(MAX_WEIGHT).nullish(),
      }),
    )
    .min(1, 'split_nobody')
    .max(MAX_PARTICIPANTS),
});
export type SplitInput = z.infer<typeof splitInputSchema>;

export const expenseInputSchema = splitInputSchema.extend({
  title: expenseTitleField,
  amountMinor: amountField,
  payerId: idField,
  date: dayField,
  category: categoryField.default('other'),
  // An edit that leaves one of these two out keeps what is there.
  refund: z.boolean().optional(),
  photoUrl: textField(1, 200).nullish(),
});
export type ExpenseInput = z.infer<typeof expenseInputSchema>;

export const newExpenseSchema = expenseInputSchema.extend({
  clientId: idField,
  /** What the amount was typed in. A queued expense is refused if the house's has changed since. */
  currency: textField(3, 3).optional(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expenseEditSchema = expenseInputSchema.extend({ version: versionField });
export type ExpenseEdit = z.infer<typeof expenseEditSchema>;

export const expenseFilterSchema = z.object({
  /** Every word must be in the title, whatever its case and accents. */
  q: textField(0, MAX_TITLE_LENGTH).optional(),
  /** Paid by or shared with this person. */
  personId: idField.optional(),
  payerId: idField.optional(),
  category: categoryField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
});
export type ExpenseFilter = z.infer<typeof expenseFilterSchema>;

/** For a call that answers `former_member_net` until its warning has been confirmed. */
export const formerMemberQuery = z.object({ confirmFormerMember: z.stringbool().optional() });

const PATH = '/houses/:houseId/expenses';
const common = { access: 'member', resource: 'expenses' } as const;

export const listExpenses = defineEndpoint({
  ...common,
  method: 'get',
  path: PATH,
  summary: 'List or search expenses, latest date first',
  query: pageQuery.extend(expenseFilterSchema.shape),
  response: pageOf(expenseSchema),
});

export const sumExpenses = defineEndpoint({
  ...common,
  method: 'get',
  path: '/houses/:houseId/expense-total',
  summary: 'Count and add up the expenses that match a search, less refunds',
  query: expenseFilterSchema,
  response: z.object({ count: z.int(), totalMinor: z.number() }),
});

export const getExpense = defineEndpoint({
  ...common,
  method: 'get',
  path: `${PATH}/:id`,
  summary: 'Read one expense, also a deleted one',
  response: expenseSchema,
});

export const createExpense = defineEndpoint({
  ...common,
  method: 'post',
  path: PATH,
  summary: 'Add an expense or a refund; a repeated clientId answers with the first',
  body: newExpenseSchema,
  response: expenseSchema,
});

export const updateExpense = defineEndpoint({
  ...common,
  method: 'put',
  path: `${PATH}/:id`,
  summary: 'Edit an expense, as its payer or an admin',
  query: formerMemberQuery,
  body: expenseEditSchema,
  response: expenseSchema,
});

export const deleteExpense = defineEndpoint({
  ...common,
  method: 'delete',
  path: `${PATH}/:id`,
  summary: 'Delete an expense, as its payer or an admin; it can be restored',
  query: formerMemberQuery,
  response: expenseSchema,
});

export const restoreExpense = defineEndpoint({
  ...common,
  method: 'post',
  path: `${PATH}/:id/restore`,
  summary: 'Restore a deleted expense, as its payer or an admin',
  query: formerMemberQuery,
  response: expenseSchema,
});
