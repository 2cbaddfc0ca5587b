import * as z from '@evenhouse/core/zod';
import { MAX_AMOUNT_MINOR } from '../money/limits';

export const PAGE_SIZE = 50;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text that the database can hold. A refinement's message is a key of `errors`. */
export function textField(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'unsupported_character');
}

/** Text that may be left out, null or blank, which all mean "none". */
export function optionalTextField(
  max: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return textField(0, max)
    .nullish()
    .transform((text) => text || null);
}

// Lower case, so that an id compares equal to the one the database answers with.
export const idField = z.guid().toLowerCase();

/** A calendar day, `YYYY-MM-DD`. */
export const dayField = z.iso
  .date()
  .refine((day) => day >= '1970-01-01' && day <= '2199-12-31', 'date_out_of_range');

export const instantField = z.iso.datetime({ offset: true });

export const amountField = z.int().min(1).max(MAX_AMOUNT_MINOR);

export const versionField = z.int32().min(1);

export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const pageQuery = z.object({ cursor: textField(1, 200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The answer of a call that has nothing to return. */
export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;
