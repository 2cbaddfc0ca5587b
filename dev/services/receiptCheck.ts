import type { ReceiptCheck } from '@evenhouse/backend/services/providers';
import { testReceiptSchema } from './testReceipt';

/** Vouches for whatever the test store in billing.ts says that it sold. */
export const localReceiptCheck: ReceiptCheck = {
  async verify(receipt) {
    try {
      const { purchaseId, expiresAt } = testReceiptSchema.parse(JSON.parse(receipt));
      return {
        source: 'test store',
        purchaseId,
        expiresAt: expiresAt ? new Date(expiresAt) : null,
      };
    } catch {
      return null;
    }
  },
};
