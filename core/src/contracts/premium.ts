import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField, instantField, textField } from './fields';

export const entitlementSchema = z.object({
  userId: idField,
  premium: z.boolean(),
  /** Null for premium that does not end, and for a user who never had it. */
  expiresAt: instantField.nullable(),
  /** The store's name, `operator`, or `none`. */
  source: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const getEntitlement = defineEndpoint({
  method: 'get',
  path: '/me/entitlement',
  summary: 'Whether you have premium, and until when',
  access: 'user',
  resource: 'entitlement',
  response: entitlementSchema,
});

export const redeemReceipt = defineEndpoint({
  method: 'post',
  path: '/me/purchases',
  summary: 'Get premium for a purchase, once the store has vouched for its receipt',
  access: 'user',
  resource: 'entitlement',
  body: z.object({ receipt: textField(1, 20_000) }),
  response: entitlementSchema,
});
