import * as z from '@evenhouse/core/zod';

/** What the test store hands out, as JSON, and the test receipt check believes. */
export const testReceiptSchema = z.object({
  purchaseId: z.guid(),
  expiresAt: z.iso.datetime().nullable(),
});
export type TestReceipt = z.infer<typeof testReceiptSchema>;
