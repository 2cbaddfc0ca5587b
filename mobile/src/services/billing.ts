export interface BillingPackage {
  id: string;
  period: 'month' | 'year' | 'lifetime';
  /** As the store words it, in the buyer's currency: "€2.49". */
  price: string;
}

/** A receipt proves nothing until the server has checked it with the store. */
export interface StorePurchase {
  receipt: string;
}

/** A store's client. An entry point may hand one in; without it, nothing can be bought. */
export interface BillingService {
  getPackages(): Promise<BillingPackage[]>;
  /** Answers null when the user cancels, and rejects when the purchase fails. */
  purchase(id: string): Promise<StorePurchase | null>;
  /** Looks for an earlier purchase, and may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase | null>;
  /** The subscription that the store counts as running now. Never asks the user anything. */
  getEntitlement(): Promise<StorePurchase | null>;
}
