import type { IdentityProvider } from '@evenhouse/backend/config/identityProviders';
import type { Providers } from '@evenhouse/backend/services/providers';
import { printingPushSender } from '../services/pushSender';
import { localReceiptCheck } from '../services/receiptCheck';
import { printingSms } from '../services/sms';

/** The server's stand-ins, for `npm run dev` and the browser journeys. */
export function devProviders(identityProvider: IdentityProvider): Providers {
  return {
    identityProviders: [identityProvider],
    pushSender: printingPushSender,
    receiptCheck: localReceiptCheck,
    sms: printingSms,
  };
}
