import type { BillingModule, StorePurchase } from '@/modules/billing';
import { mapNativeError } from '@/platform/native/nativeCalls';
import { EventChannel } from '@/services/events/EventChannel';
import {
  PRODUCT_IDS,
  type Billing,
  type Entitlement,
  type Product,
  type ProductId,
  type PurchaseResult,
} from '@/services/platform/Billing';
import { PlatformError } from '@/services/platform/PlatformError';
import type { LogError } from '@/services/platform/ServicePlatform';
import type { Clock } from '@/services/time/Clock';

/** The same in App Store Connect and Play Console. */
const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  yearly: 'viewpair.pro.yearly',
  lifetime: 'viewpair.pro.lifetime',
};
const SUBSCRIPTION_IDS = [STORE_PRODUCT_IDS.yearly];
const ONE_TIME_IDS = [STORE_PRODUCT_IDS.lifetime];

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts an ISO 8601 period, such as "P1W" or "P4W2D", to days. */
function parsePeriodDays(period: string): number {
  const parts = [...period.matchAll(/(\d+)([DWMY])/g)];
  return parts.reduce((dayCount, [, count, unit]) => dayCount + Number(count) * DAYS_PER_PERIOD_UNIT[unit], 0);
}

/** Maps StoreKit's and Google Play's answers to `Billing`. */
export class StoreBilling implements Billing {
  private readonly entitlementChanges = new EventChannel<Entitlement>();

  readonly onEntitlementChange = this.entitlementChanges.subscribe;

  constructor(
    private readonly module: BillingModule,
    private readonly clock: Clock,
    logError: LogError,
  ) {
    module.addListener('onPurchasesChange', () => {
      this.getEntitlement().then(
        (entitlement) => this.entitlementChanges.emit(entitlement),
        (error: unknown) => logError('billing.queryPurchases', error),
      );
    });
  }

  async getProducts(): Promise<Product[]> {
    const query = this.module.queryProducts(SUBSCRIPTION_IDS, ONE_TIME_IDS);
    const storeProducts = await mapNativeError(query, 'ERR_STORE_UNREACHABLE');
    const products = PRODUCT_IDS.flatMap((id) =>
      storeProducts
        .filter(({ productId }) => productId === STORE_PRODUCT_IDS[id])
        .map(({ localizedPrice, trialPeriod }) => ({
          id,
          localizedPrice,
          trialDays: trialPeriod ? parsePeriodDays(trialPeriod) : null,
        })),
    );
    if (products.length === 0) throw new PlatformError('ERR_STORE_UNREACHABLE', 'the store returned no product');
    return products;
  }

  async purchase(product: ProductId): Promise<PurchaseResult> {
    const request = this.module.purchaseProduct(STORE_PRODUCT_IDS[product], product === 'yearly');
    const purchase = await mapNativeError(request, 'ERR_STORE_REFUSED');
    if (!purchase) return { status: 'cancelled' };
    if (purchase.state === 'pending') return { status: 'pending' };
    const entitlement = this.createEntitlement([purchase]);
    if (entitlement.pro) return { status: 'purchased', entitlement };
    throw new PlatformError('ERR_STORE_REFUSED', `purchase of ${purchase.productId} has state ${purchase.state}`);
  }

  async restore(): Promise<Entitlement | null> {
    const isSynchronized = await mapNativeError(this.module.synchronizePurchases(), 'ERR_STORE_UNREACHABLE');
    return isSynchronized ? this.getEntitlement() : null;
  }

  async getEntitlement(): Promise<Entitlement> {
    const query = this.module.queryPurchases(SUBSCRIPTION_IDS, ONE_TIME_IDS);
    const { purchases, isStoreReachable } = await mapNativeError(query, 'ERR_STORE_UNREACHABLE');
    const entitlement = this.createEntitlement(purchases);
    // The store's offline cache can be empty although the user owns Pro.
    if (entitlement.pro || isStoreReachable) return entitlement;
    throw new PlatformError('ERR_STORE_UNREACHABLE', 'the store is offline and its cache holds no purchase');
  }

  private createEntitlement(purchases: StorePurchase[]): Entitlement {
    const checkedAt = this.clock.getDate().toISOString();
    const findPurchase = (product: ProductId): StorePurchase | undefined =>
      purchases.find(({ productId, state }) => productId === STORE_PRODUCT_IDS[product] && state === 'purchased');
    const yearly = findPurchase('yearly');
    if (findPurchase('lifetime')) {
      return { pro: true, product: 'lifetime', ownsBothProducts: yearly && true, expiresAt: null, checkedAt };
    }
    if (!yearly) return { pro: false, product: null, expiresAt: null, checkedAt };
    const expiresAt = yearly.expiresAtMs ? new Date(yearly.expiresAtMs).toISOString() : null;
    return { pro: true, product: 'yearly', expiresAt, checkedAt };
  }
}
