import * as z from '@evenhouse/core/zod';
import { idField, instantField, versionField } from './fields';

export const houseSchema = z.object({
  id: idField,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  address: z.string().nullable(),
  wifiNote: z.string().nullable(),
  rules: z.string().nullable(),
  inviteCode: z.string(),
  inviteCodeExpiresAt: instantField,
  createdBy: idField,
  createdAt: instantField,
  version: versionField,
});
export type House = z.infer<typeof houseSchema>;
