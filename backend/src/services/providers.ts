import type { IdentityProvider } from '../config/identityProviders';

export interface SmsService {
  send(phoneNumber: string, text: string): Promise<void>;
}

export interface PushMessage {
  /** Shared with the phone's own schedule, so that nothing shows twice. */
  key: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushSender {
  /** Throws to be retried; answers `gone` for a token that the provider no longer knows. */
  send(token: string, message: PushMessage): Promise<'sent' | 'gone'>;
}

export interface VerifiedPurchase {
  /** The store's id for the purchase, which serves one account only. */
  purchaseId: string;
  expiresAt: Date | null;
  source: string;
}

export interface ReceiptCheck {
  /** Answers null for a receipt that the store does not vouch for. */
  verify(receipt: string, userId: string): Promise<VerifiedPurchase | null>;
}

/** Outside services that an entry point may hand in. A feature without its provider is not offered. */
export interface Providers {
  identityProviders?: IdentityProvider[];
  sms?: SmsService;
  pushSender?: PushSender;
  receiptCheck?: ReceiptCheck;
}
