import type { PushSender } from '@evenhouse/backend/services/providers';

/** Prints each push in place of handing it to a vendor. */
export const printingPushSender: PushSender = {
  async send(token, { title, body }) {
    console.info(`Push to ${token}: ${title}: ${body}`);
    return 'sent';
  },
};
