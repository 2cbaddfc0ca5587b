import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { categoryField } from './expenses';
import { idField } from './fields';

export const MAX_STATS_MONTHS = 24;

/** `YYYY-MM`, in the years that a day can have. */
const monthField = z.string().regex(/^(19[7-9]|2[01]\d)\d-(0[1-9]|1[0-2])$/);

/** Refunds are subtracted, so any total can be below zero. */
export const statsSchema = z.object({
  /** Oldest first. */
  months: z.array(z.string()),
  totalMinor: z.number(),
  /** For as many months just before. */
  previousMinor: z.number(),
  categories: z.array(
    z.object({
      category: categoryField,
      totalMinor: z.number(),
      previousMinor: z.number(),
      /** One for each of `months`. */
      monthlyMinor: z.array(z.number()),
    }),
  ),
  /** Largest first, without those whose share is zero. */
  members: z.array(z.object({ userId: idField, shareMinor: z.number() })),
});
export type Stats = z.infer<typeof statsSchema>;

export const getStats = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/stats',
  summary: 'Spending by category and member in the `months` that end with `to`. Needs premium.',
  access: 'member',
  resource: 'stats',
  query: z.object({
    to: monthField,
    months: z.coerce.number<number>().int().min(1).max(MAX_STATS_MONTHS).default(6),
  }),
  response: statsSchema,
});
export type StatsPeriod = z.output<typeof getStats.query>;
