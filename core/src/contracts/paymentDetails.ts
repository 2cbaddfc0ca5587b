import { isValidIBAN } from 'ibantools';
import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField, optionalTextField, pageOf } from './fields';

const paymentDetailsSchema = z.object({
  iban: z.string().nullable(),
  accountHolder: z.string().nullable(),
  note: z.string().nullable(),
});
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;

export const paymentDetailsInputSchema = z.object({
  iban: optionalTextField(60)
    .transform((typed) => typed && typed.toUpperCase().replace(/^IBAN:?|[\s.\p{Cf}-]/gu, ''))
    .refine((iban) => iban === null || isValidIBAN(iban), 'iban_invalid'),
  accountHolder: optionalTextField(70),
  note: optionalTextField(300),
});

export const getOwnPaymentDetails = defineEndpoint({
  method: 'get',
  path: '/me/payment-details',
  summary: 'How you like to be paid',
  access: 'user',
  resource: 'paymentDetails',
  response: paymentDetailsSchema,
});

export const saveOwnPaymentDetails = defineEndpoint({
  method: 'put',
  path: '/me/payment-details',
  summary: 'Set how you like to be paid',
  access: 'user',
  resource: 'paymentDetails',
  body: paymentDetailsInputSchema,
  response: paymentDetailsSchema,
});

export const listPaymentDetails = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/payment-details',
  summary: 'How each active member likes to be paid',
  access: 'member',
  resource: 'paymentDetails',
  response: pageOf(paymentDetailsSchema.extend({ userId: idField })),
});
