import { addYears } from 'date-fns/addYears';

import { EventChannel } from '@/services/events/EventChannel';
import type { Billing, Entitlement, Product, ProductId, PurchaseResult } from '@/services/platform/Billing';
import { PlatformError } from '@/services/platform/PlatformError';
import type { Clock } from '@/services/time/Clock';

export const STORE_BEHAVIORS = ['success', 'cancel', 'slow', 'unreachable', 'refused', 'pending'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const SLOW_RESPONSE_MS = 5_000;

/** An app store that holds its one purchase in memory. */
export class FakeBilling implements Billing {
  behavior: StoreBehavior = 'success';
  offersTrial = true;
  private ownedProduct: ProductId | null = null;
  private pendingProduct: ProductId | null = null;
  private readonly entitlementChanges = new EventChannel<Entitlement>();

  readonly onEntitlementChange = this.entitlementChanges.subscribe;

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    await this.waitForResponse();
    return [
      { id: 'yearly', localizedPrice: '$19.99', trialDays: this.offersTrial ? 7 : null },
      { id: 'lifetime', localizedPrice: '$49.99', trialDays: null },
    ];
  }

  async purchase(product: ProductId): Promise<PurchaseResult> {
    await this.waitForResponse();
    if (this.behavior === 'cancel') return { status: 'cancelled' };
    if (this.behavior === 'pending') {
      this.pendingProduct = product;
      return { status: 'pending' };
    }
    this.ownedProduct = product;
    return { status: 'purchased', entitlement: this.createEntitlement() };
  }

  restore(): Promise<Entitlement> {
    // Dismissing the store's sign-in prompt makes a restore fail.
    if (this.behavior === 'cancel') return Promise.reject(new PlatformError('ERR_STORE_REFUSED', 'behavior is cancel'));
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForResponse();
    return this.createEntitlement();
  }

  /** A purchase or refund outside the app. */
  setOwnedProduct(product: ProductId | null): void {
    this.ownedProduct = product;
    this.entitlementChanges.emit(this.createEntitlement());
  }

  approvePendingPurchase(): void {
    if (this.pendingProduct === null) return;
    this.setOwnedProduct(this.pendingProduct);
    this.pendingProduct = null;
  }

  private async waitForResponse(): Promise<void> {
    if (this.behavior === 'unreachable') throw new PlatformError('ERR_STORE_UNREACHABLE', 'behavior is unreachable');
    if (this.behavior === 'refused') throw new PlatformError('ERR_STORE_REFUSED', 'behavior is refused');
    if (this.behavior === 'slow')
      await new Promise<void>((resolve) => this.clock.startTimeout(SLOW_RESPONSE_MS, resolve));
  }

  private createEntitlement(): Entitlement {
    const now = this.clock.getDate();
    return {
      pro: this.ownedProduct !== null,
      product: this.ownedProduct,
      expiresAt: this.ownedProduct === 'yearly' ? addYears(now, 1).toISOString() : null,
      checkedAt: now.toISOString(),
    };
  }
}
