import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { dayField, idField, pageOf, pageQuery } from './fields';

const statementLineSchema = z.object({
  id: idField,
  kind: z.enum(['expense', 'refund', 'payment', 'forgiven']),
  date: dayField,
  /** Null for a settlement. */
  title: z.string().nullable(),
  amountMinor: z.int(),
  /** Who paid, received the refund or sent the settlement. */
  payerId: idField,
  /** Who received the settlement. */
  receiverId: idField.nullable(),
  shareMinor: z.int(),
  changeMinor: z.int(),
  /** The member's net after this line. The first line's is their net now. */
  runningMinor: z.int(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

export const getStatement = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/members/:userId/statement',
  summary: "Everything that makes up a member's net, with a running total",
  access: 'member',
  resource: 'history',
  query: pageQuery,
  response: pageOf(statementLineSchema),
});
