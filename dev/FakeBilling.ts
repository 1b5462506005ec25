import { addYears } from 'date-fns/addYears';

import { EventChannel } from '@/services/events/EventChannel';
import type { Billing, Entitlement, Product, ProductId, PurchaseResult } from '@/services/platform/Billing';
import { PlatformError } from '@/services/platform/PlatformError';
import type { Clock } from '@/services/time/Clock';

export const STORE_BEHAVIORS = ['success', 'cancel', 'slow', 'unreachable', 'refused', 'pending'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const SLOW_RESPONSE_MS = 5_000;

/** An app store that holds its purchases in memory. */
export class FakeBilling implements Billing {
  behavior: StoreBehavior = 'success';
  offersTrial = true;
  private ownedProducts: ProductId[] = [];
  private pendingProducts: ProductId[] = [];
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
      this.pendingProducts.push(product);
      return { status: 'pending' };
    }
    this.ownedProducts.push(product);
    return { status: 'purchased', entitlement: this.createEntitlement([product]) };
  }

  async restore(): Promise<Entitlement | null> {
    return this.behavior === 'cancel' ? null : this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForResponse();
    return this.createEntitlement();
  }

  /** A purchase or refund outside the app. */
  setOwnedProduct(product: ProductId | null): void {
    this.ownedProducts = product === null ? [] : [product];
    this.entitlementChanges.emit(this.createEntitlement());
  }

  approvePendingPurchase(): void {
    if (this.pendingProducts.length === 0) return;
    this.ownedProducts.push(...this.pendingProducts.splice(0));
    this.entitlementChanges.emit(this.createEntitlement());
  }

  private async waitForResponse(): Promise<void> {
    if (this.behavior === 'unreachable') throw new PlatformError('ERR_STORE_UNREACHABLE', 'behavior is unreachable');
    if (this.behavior === 'refused') throw new PlatformError('ERR_STORE_REFUSED', 'behavior is refused');
    if (this.behavior === 'slow')
      await new Promise<void>((resolve) => this.clock.startTimeout(SLOW_RESPONSE_MS, resolve));
  }

  createEntitlement(products = this.ownedProducts): Entitlement {
    const now = this.clock.getDate();
    const product = products.includes('lifetime') ? 'lifetime' : (products.at(0) ?? null);
    return {
      pro: product !== null,
      product,
      ownsBothProducts: new Set(products).size > 1 || undefined,
      expiresAt: product === 'yearly' ? addYears(now, 1).toISOString() : null,
      checkedAt: now.toISOString(),
    };
  }
}
