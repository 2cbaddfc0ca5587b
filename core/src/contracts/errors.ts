import * as z from '@evenhouse/core/zod';

export const errorBodySchema = z.object({
  code: z.string(),
  /** In the language of the request's Accept-Language header. */
  message: z.string(),
  /** A message per field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** What the caller needs to recover, such as `current` for a stale edit. */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
