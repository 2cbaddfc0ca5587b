import * as z from 'zod';
import { idField, instantField } from './fields';

export const notificationSchema = z.object({
  id: z.int(),
  houseId: idField,
  title: z.string(),
  body: z.string(),
  createdAt: instantField,
});
export type AppNotification = z.infer<typeof notificationSchema>;
