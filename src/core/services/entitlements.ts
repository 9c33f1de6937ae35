export type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

/** The one-time purchase. */
export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  purchaseUnlock(): Promise<PurchaseResult>;
  /** Resolves whether an earlier purchase was found. */
  restorePurchase(): Promise<boolean>;
}
