import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField } from './fields';

export const netSchema = z.object({ userId: idField, netMinor: z.int() });
export type Net = z.infer<typeof netSchema>;

export const transferSchema = z.object({
  fromUserId: idField,
  toUserId: idField,
  amountMinor: z.int().min(1),
});
export type Transfer = z.infer<typeof transferSchema>;

export const balancesSchema = z.object({
  nets: z.array(netSchema),
  transfers: z.array(transferSchema),
  /** The caller's latest expenses that the nets include, so that a queued one never counts twice. */
  countedClientIds: z.array(idField),
});
export type Balances = z.infer<typeof balancesSchema>;

export const getBalances = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/balances',
  summary: "Every member's net, in membership order, and the transfers that settle them",
  access: 'member',
  resource: 'balances',
  response: balancesSchema,
});
