import type { EntitlementStore } from '@/services/billing/entitlementStore';
import { TaskQueue } from '@/services/events/TaskQueue';
import { entitlementSchema, type Entitlement, type ProductId, type PurchaseResult } from '@/services/platform/Billing';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { loadRecord } from '@/services/storage/loadRecord';
import { serializeRecord, type RecordFormat } from '@/services/storage/storedRecord';

const STORAGE_KEY = 'entitlement';
const RECORD_FORMAT: RecordFormat<Entitlement> = { version: 1, schema: entitlementSchema };

/** Keeps the cached entitlement, which only a successful store answer changes. */
export class EntitlementService {
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: EntitlementStore,
  ) {
    const { billing, appLifecycle } = context.platform;
    billing.onEntitlementChange((entitlement) => void this.updateCache(entitlement));
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void this.refresh();
    });
  }

  async load(): Promise<void> {
    const { platform } = this.context;
    const cachedEntitlement = await loadRecord(platform, STORAGE_KEY, RECORD_FORMAT);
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

  private async updateCache(entitlement: Entitlement): Promise<void> {
    const { storage, logError } = this.context.platform;
    this.store.setState(entitlement);
    try {
      await this.writeQueue.enqueue(() => storage.setItem(STORAGE_KEY, serializeRecord(RECORD_FORMAT, entitlement)));
    } catch (error) {
      // The store still holds the purchase, and the next refresh writes it again.
      logError(`storage.setItem ${STORAGE_KEY}`, error);
    }
  }
}
