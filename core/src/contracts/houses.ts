import * as z from 'zod';
import { isCurrency } from '../money/currencies';
import { defineEndpoint } from './endpoint';
import { optionalTextField, pageOf, textField } from './fields';
import { houseSchema } from './house';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const newHouseSchema = z.object({
  name: textField(1, 40),
  currency: z.string().trim().toUpperCase().refine(isCurrency),
  timeZone: textField(1, 64).refine(isTimeZone),
  address: optionalTextField(200),
});
export type NewHouse = z.infer<typeof newHouseSchema>;

export const listHouses = defineEndpoint({
  method: 'get',
  path: '/houses',
  summary: 'The houses that you are in',
  access: 'user',
  resource: 'houses',
  response: pageOf(houseSchema),
});

export const createHouse = defineEndpoint({
  method: 'post',
  path: '/houses',
  summary: 'Create a house and become its admin',
  access: 'user',
  resource: 'houses',
  body: newHouseSchema,
  response: houseSchema,
});

export const joinHouse = defineEndpoint({
  method: 'post',
  path: '/houses/join',
  summary: 'Join a house by its code',
  access: 'user',
  resource: 'houses',
  body: z.object({
    code: textField(1, 40).transform((code) => code.replace(/\s/g, '').toUpperCase()),
  }),
  response: houseSchema,
});

export const getHouse = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId',
  summary: 'Read a house',
  access: 'member',
  resource: 'house',
  response: houseSchema,
});
