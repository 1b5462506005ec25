import type { EntitlementStore } from '@/services/billing/entitlementStore';
import type { PurchasesStore } from '@/services/billing/purchasesStore';
import { PurchaseTracker } from '@/services/billing/PurchaseTracker';
import { entitlementSchema, type Entitlement, type ProductId, type PurchaseResult } from '@/services/platform/Billing';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const STORAGE_KEY = 'entitlement';
const RECORD_FORMAT: RecordFormat<Entitlement> = { version: 1, schema: entitlementSchema };

function addPurchase(owned: Entitlement, purchased: Entitlement): Entitlement {
  if (!owned.ownsBothProducts && (owned.product === null || owned.product === purchased.product)) return purchased;
  return { ...purchased, product: 'lifetime', ownsBothProducts: true, expiresAt: null };
}

/** Keeps the cached entitlement, which only a successful store answer changes. */
export class EntitlementService {
  readonly purchases: PurchaseTracker;
  private readonly records: RecordStorage;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: EntitlementStore,
    purchasesStore: PurchasesStore,
  ) {
    this.records = new RecordStorage(context.platform);
    this.purchases = new PurchaseTracker(context.platform, purchasesStore, this.records);
    const { billing, appLifecycle } = context.platform;
    billing.onEntitlementChange((entitlement) => void this.updateCache(entitlement));
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void this.refresh();
    });
  }

  async load(): Promise<void> {
    await this.purchases.load();
    const cachedEntitlement = await this.records.loadRecord(STORAGE_KEY, RECORD_FORMAT);
    const hasStoreAnswered = this.store.getState().checkedAt !== null;
    if (cachedEntitlement !== null && !hasStoreAnswered) this.store.setState(cachedEntitlement);
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    const { platform } = this.context;
    const entitlementAtStart = this.store.getState();
    try {
      const entitlement = await platform.billing.getEntitlement();
      // A purchase that completed during this query is newer than its answer.
      if (this.store.getState() === entitlementAtStart) await this.updateCache(entitlement);
    } catch (error) {
      // The app is made to be used offline, so an unreachable store is not a fault.
      if (getPlatformErrorCode(error) !== 'ERR_STORE_UNREACHABLE') platform.logError('billing.getEntitlement', error);
    }
  }

  /** Grants Pro when the store completes the purchase, even if the caller has stopped waiting. */
  async purchase(productId: ProductId): Promise<PurchaseResult> {
    const result = await this.purchases.requestPurchase(productId);
    if (result.status === 'purchased') await this.updateCache(addPurchase(this.store.getState(), result.entitlement));
    return result;
  }

  /** Resolves with null when the user cancels. */
  async restore(): Promise<Entitlement | null> {
    const entitlement = await this.context.platform.billing.restore();
    if (entitlement !== null) await this.updateCache(entitlement);
    return entitlement;
  }

  private updateCache(entitlement: Entitlement): Promise<void> {
    // Replaces the state, because an answer without `ownsBothProducts` must clear that field.
    this.store.setState(entitlement, true);
    this.purchases.applyEntitlement(entitlement);
    this.records.setRecord(STORAGE_KEY, RECORD_FORMAT, entitlement);
    return this.records.saveChanges();
  }
}
