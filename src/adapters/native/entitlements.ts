import type { Entitlements } from '../../core/services/entitlements';

/** The app is sold as a paid store listing, so every installed copy has been purchased. */
export const paidListingEntitlements: Entitlements = {
  isUnlocked: async () => true,
  purchaseUnlock: async () => 'purchased',
  restorePurchase: async () => true,
};
