import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { expenseValuesSchema } from './expenses';
import { amountField, dayField, idField, instantField, pageOf, pageQuery } from './fields';

const entrySchema = z.object({
  id: z.int(),
  subjectId: idField,
  action: z.enum(['added', 'changed', 'deleted', 'restored']),
  actorId: idField,
  at: instantField,
});

/** `values` are the subject's after the action, or its last ones if it was deleted. */
export const historyEntrySchema = z.discriminatedUnion('subject', [
  entrySchema.extend({
    subject: z.literal('expense'),
    values: expenseValuesSchema,
    /** The values that a change replaced. */
    previous: expenseValuesSchema.nullable(),
    /** This entry deleted the expense, and nothing has happened to it since. */
    stillDeleted: z.boolean(),
  }),
  entrySchema.extend({
    subject: z.literal('settlement'),
    action: z.enum(['added', 'deleted']),
    values: z.object({
      fromUserId: idField,
      toUserId: idField,
      amountMinor: amountField,
      date: dayField,
      forgiven: z.boolean(),
    }),
  }),
  entrySchema.extend({
    subject: z.literal('import'),
    action: z.enum(['added', 'deleted']),
    values: z.object({ count: z.int() }),
  }),
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryEntryOf<Subject> = Extract<HistoryEntry, { subject: Subject }>;

export const listHistory = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/history',
  summary: 'List who added, changed, deleted or restored what in the ledger, newest first',
  access: 'member',
  resource: 'history',
  query: pageQuery.extend({ subjectId: idField.optional() }),
  response: pageOf(historyEntrySchema),
});
