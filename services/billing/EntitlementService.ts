import type { EntitlementStore } from '@/services/billing/entitlementStore';
import { entitlementSchema, type Entitlement, type ProductId, type PurchaseResult } from '@/services/platform/Billing';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const STORAGE_KEY = 'entitlement';
const RECORD_FORMAT: RecordFormat<Entitlement> = { version: 1, schema: entitlementSchema };

/** Keeps the cached entitlement, which only a successful store answer changes. */
export class EntitlementService {
  private readonly records: RecordStorage;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: EntitlementStore,
  ) {
    this.records = new RecordStorage(context.platform);
    const { billing, appLifecycle } = context.platform;
    billing.onEntitlementChange((entitlement) => void this.updateCache(entitlement));
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void this.refresh();
    });
  }

  async load(): Promise<void> {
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
    const result = await this.context.platform.billing.purchase(productId);
    if (result.status === 'purchased') await this.updateCache(result.entitlement);
    return result;
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.context.platform.billing.restore();
    await this.updateCache(entitlement);
    return entitlement;
  }

  private updateCache(entitlement: Entitlement): Promise<void> {
    this.store.setState(entitlement);
    this.records.setRecord(STORAGE_KEY, RECORD_FORMAT, entitlement);
    return this.records.saveChanges();
  }
}
