import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { dayField, idField, okSchema, pageOf } from './fields';

/** Per member, counting those that have not ended. */
export const MAX_ABSENCES = 20;

export const absenceSchema = z.object({
  id: idField,
  userId: idField,
  firstDay: dayField,
  lastDay: dayField,
});
export type Absence = z.infer<typeof absenceSchema>;

export const listAbsences = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/absences',
  summary: 'List the away dates that have not ended or still bear on an overdue turn',
  access: 'member',
  resource: 'absences',
  response: pageOf(absenceSchema),
});

export const createAbsence = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/absences',
  summary: 'Add away dates: your own, or as an admin anyone’s',
  access: 'member',
  resource: 'absences',
  body: z
    .object({
      clientId: idField,
      userId: idField.optional(),
      firstDay: dayField,
      lastDay: dayField,
    })
    .refine((span) => span.firstDay <= span.lastDay, {
      error: 'away_backwards',
      path: ['lastDay'],
    }),
  response: absenceSchema,
});

export const deleteAbsence = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/absences/:id',
  summary: 'Cancel away dates',
  access: 'member',
  resource: 'absences',
  response: okSchema,
});
