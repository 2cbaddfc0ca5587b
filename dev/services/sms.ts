import type { SmsService } from '@evenhouse/backend/services/providers';

export const printingSms: SmsService = {
  async send(phoneNumber, text) {
    console.log(`SMS to ${phoneNumber}: ${text}`);
  },
};
