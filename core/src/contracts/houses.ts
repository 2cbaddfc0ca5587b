import * as z from '@evenhouse/core/zod';
import { isCurrency } from '../money/currencies';
import { defineEndpoint } from './endpoint';
import { idField, okSchema, optionalTextField, pageOf, textField, versionField } from './fields';
import { houseSchema } from './house';
import { inviteCodeBody } from './invites';

export const MAX_HOUSES_PER_USER = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    // Intl also takes a bare offset, which knows nothing of summer time.
    return /^[a-z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const houseBasics = z.object({
  name: textField(1, 40),
  currency: z.string().trim().toUpperCase().refine(isCurrency, 'unknown_currency'),
  timeZone: textField(1, 64).refine(isTimeZone, 'unknown_time_zone'),
  address: optionalTextField(200),
});

export const newHouseSchema = houseBasics.extend({ clientId: idField.optional() });
export type NewHouse = z.infer<typeof newHouseSchema>;

export const houseEditSchema = houseBasics.extend({
  wifiNote: optionalTextField(200),
  rules: optionalTextField(2000),
  version: versionField,
});
export type HouseEdit = z.infer<typeof houseEditSchema>;

/** A house in the picker, with the reader's own balance. */
export const listedHouseSchema = houseSchema.extend({ memberCount: z.int(), netMinor: z.int() });
export type ListedHouse = z.infer<typeof listedHouseSchema>;

export const listHouses = defineEndpoint({
  method: 'get',
  path: '/houses',
  summary: 'The houses that you are in',
  access: 'user',
  resource: 'houses',
  response: pageOf(listedHouseSchema),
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
  summary: 'Join a house by its code, or claim a place in one by a personal code',
  access: 'user',
  resource: 'houses',
  body: inviteCodeBody,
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

export const updateHouse = defineEndpoint({
  method: 'put',
  path: '/houses/:houseId',
  summary: 'Edit a house. Its currency is fixed once it has an expense, settlement or bill.',
  access: 'admin',
  resource: 'house',
  body: houseEditSchema,
  response: houseSchema,
});

export const deleteHouse = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId',
  summary: 'Delete a house and everything in it, by giving its name',
  access: 'admin',
  resource: 'houses',
  body: z.object({ name: textField(1, 100) }),
  response: okSchema,
});

export const listTimeZones = defineEndpoint({
  method: 'get',
  path: '/time-zones',
  summary: 'Time zones to choose from, with the country and main cities of each',
  access: 'user',
  resource: 'timeZones',
  response: pageOf(z.object({ name: z.string(), places: z.string() })),
});
