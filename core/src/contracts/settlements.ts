import * as z from '@evenhouse/core/zod';
import { transferSchema } from './balances';
import { defineEndpoint } from './endpoint';
import { formerMemberQuery } from './expenses';
import {
  amountField,
  dayField,
  idField,
  instantField,
  okSchema,
  pageOf,
  pageQuery,
} from './fields';

export const settlementSchema = transferSchema.extend({
  id: idField,
  houseId: idField,
  date: dayField,
  /** No money moved: the receiver let the debt go. */
  forgiven: z.boolean(),
  /** Undone. Lists leave these out. */
  deleted: z.boolean(),
  createdBy: idField,
  createdAt: instantField,
});
export type Settlement = z.infer<typeof settlementSchema>;

export const paymentSchema = z
  .object({
    fromUserId: idField,
    toUserId: idField,
    amountMinor: amountField,
    date: dayField,
    /** One of the transfers that the balances list; refused if it no longer is. */
    suggested: z.boolean().default(false),
    forgiven: z.boolean().default(false),
  })
  .refine(({ fromUserId, toUserId }) => fromUserId !== toUserId, {
    path: ['toUserId'],
    message: 'settlement_to_self',
  });

const newSettlementSchema = paymentSchema.safeExtend({ clientId: idField });
export type NewSettlement = z.infer<typeof newSettlementSchema>;

export const listSettlements = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/settlements',
  summary: 'Payments between members',
  access: 'member',
  resource: 'settlements',
  query: pageQuery,
  response: pageOf(settlementSchema),
});

export const createSettlement = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/settlements',
  summary: 'Record a payment, or forgive a debt',
  access: 'member',
  resource: 'settlements',
  body: newSettlementSchema,
  response: settlementSchema,
});

export const undoSettlement = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/settlements/:id',
  summary: 'Undo a payment',
  access: 'member',
  resource: 'settlements',
  query: formerMemberQuery,
  response: okSchema,
});

export const sendNudge = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/nudges',
  summary: 'Remind someone of the transfer that they owe you, once a day',
  access: 'member',
  resource: 'notifications',
  body: z.object({ userId: idField }),
  response: okSchema,
});
