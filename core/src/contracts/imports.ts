import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { formerMemberQuery } from './expenses';
import { dayField, idField, instantField, okSchema, pageOf, pageQuery } from './fields';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_PEOPLE = 100;

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A member's id, a new name-only member, or a new former member. */
const matchSchema = z.union([z.enum(['new', 'former']), idField]);

/** How much of the house's currency one unit of another buys. */
export const RATE_PATTERN = /^(?=.*[1-9])\d{1,9}(\.\d{1,10})?$/;

const rateSchema = z.tuple([
  z.string().regex(/^[A-Z]{3}$/),
  z.union([z.literal('skip'), z.string().regex(RATE_PATTERN)]),
]);

const importOptionsSchema = z.object({
  /** One match per person of the preview, joined by commas. */
  people: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(matchSchema).max(MAX_IMPORT_PEOPLE + 1))
    .optional(),
  /** As in `GBP:1.17,CHF:skip`. */
  rates: z
    .string()
    .transform((list): unknown => list.split(',').map((pair) => pair.split(':')))
    .pipe(z.array(rateSchema))
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  skipUnreadable: z.stringbool().optional(),
  removeVanished: z.stringbool().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importPersonSchema = z.object({
  name: z.string(),
  /** Over the rows in the house's currency and those that have a rate. */
  netMinor: z.number(),
  /** What the file's own total row says, in the house's currency. It can be stale. */
  fileTotalMinor: z.number().nullable(),
  match: matchSchema,
});
export type ImportPerson = z.infer<typeof importPersonSchema>;

/** A payment has no title. */
const listedRowSchema = z.object({
  date: dayField,
  title: z.string().nullable(),
  amountMinor: z.number(),
});
export type ListedRow = z.infer<typeof listedRowSchema>;

const importPreviewSchema = z.object({
  people: z.array(importPersonSchema),
  /** Stands for whoever the rows involve without a column. Its match comes last in `people=`. */
  unlisted: importPersonSchema.nullable(),
  problems: z.array(z.object({ line: z.int(), message: z.string(), unreadable: z.boolean() })),
  /** Rows that the house already holds. */
  heldCount: z.int(),
  newRows: z.array(listedRowSchema),
  /** Rows of earlier imports that this file no longer has. */
  vanishedRows: z.array(listedRowSchema),
  otherCurrencies: z.array(z.object({ currency: z.string(), rowCount: z.int() })),
  /** Set when the file's dates can be read in more than one way. */
  dateQuestion: z
    .object({
      text: z.string(),
      readings: z.array(z.object({ order: z.enum(DATE_ORDERS), date: dayField })),
    })
    .nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const ledgerImportSchema = z.object({
  id: idField,
  addedCount: z.int(),
  removedCount: z.int(),
  createdBy: idField,
  createdAt: instantField,
});
export type LedgerImport = z.infer<typeof ledgerImportSchema>;

const csvFile = { contentTypes: ['text/csv'], maxBytes: MAX_IMPORT_BYTES };

export const previewImport = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/imports/preview',
  summary: 'Show what importing a Splitwise export would do',
  access: 'admin',
  resource: 'imports',
  query: importOptionsSchema,
  rawBody: csvFile,
  response: importPreviewSchema,
});

export const createImport = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/imports',
  summary: 'Import a Splitwise export, all or nothing',
  access: 'admin',
  resource: 'imports',
  query: importOptionsSchema.extend({ clientId: idField }),
  rawBody: csvFile,
  response: ledgerImportSchema,
});

export const listImports = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/imports',
  summary: 'The imports that can be undone',
  access: 'admin',
  resource: 'imports',
  query: pageQuery,
  response: pageOf(ledgerImportSchema),
});

export const previewImportUndo = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/imports/:id/undo',
  summary: 'Show the nets that undoing an import would change',
  access: 'admin',
  resource: 'balances',
  response: z.object({
    nets: z.array(z.object({ userId: idField, beforeMinor: z.number(), afterMinor: z.number() })),
  }),
});

export const undoImport = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/imports/:id',
  summary: 'Remove the rows that an import added and bring back those it removed',
  access: 'admin',
  resource: 'imports',
  query: formerMemberQuery,
  response: okSchema,
});

export const exportLedger = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/export.csv',
  summary: "The whole ledger, in the layout of Splitwise's export",
  access: 'member',
  resource: 'imports',
  response: z.string(),
  responseType: 'text/csv',
});
