import type { Entitlements, PurchaseResult } from '../../src/core/services/entitlements';
import type { KeyValueStore } from './keyValueStore';

const UNLOCKED_KEY = 'isUnlocked';

export class FakeEntitlements implements Entitlements {
  purchaseResult: PurchaseResult = 'purchased';
  /** Whether the store account owns the purchase, which `restorePurchase` then finds. */
  hasEarlierPurchase = false;
  isStoreReachable = true;

  constructor(private readonly store: KeyValueStore = new Map<string, string>()) {}

  async isUnlocked(): Promise<boolean> {
    return this.store.get(UNLOCKED_KEY) === 'true';
  }

  async purchaseUnlock(): Promise<PurchaseResult> {
    this.assertStoreReachable();
    if (this.purchaseResult === 'purchased') {
      this.hasEarlierPurchase = true;
      this.setUnlocked(true);
    }
    return this.purchaseResult;
  }

  async restorePurchase(): Promise<boolean> {
    this.assertStoreReachable();
    if (this.hasEarlierPurchase) this.setUnlocked(true);
    return this.isUnlocked();
  }

  setUnlocked(isUnlocked: boolean): void {
    this.store.set(UNLOCKED_KEY, String(isUnlocked));
  }

  private assertStoreReachable(): void {
    if (!this.isStoreReachable) throw new Error('The store is unreachable');
  }
}
