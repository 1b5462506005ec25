import { storedPurchasesSchema, type PurchasesStore, type StoredPurchases } from '@/services/billing/purchasesStore';
import type { Entitlement, ProductId, PurchaseResult } from '@/services/platform/Billing';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const STORAGE_KEY = 'purchases';
const RECORD_FORMAT: RecordFormat<StoredPurchases> = { version: 1, schema: storedPurchasesSchema };
/** A store sends no event for a pending purchase that is declined or left unpaid. */
const PENDING_TIMEOUT_MS = 3 * 24 * 60 * 60_000;

/** Keeps track of each purchase that may still be charged, for longer than any screen waits for it. */
export class PurchaseTracker {
  private readonly openRequests = new Map<ProductId, Promise<PurchaseResult>>();

  constructor(
    private readonly platform: ServicePlatform,
    private readonly store: PurchasesStore,
    private readonly records: RecordStorage,
  ) {}

  async load(): Promise<void> {
    const stored = await this.records.loadRecord(STORAGE_KEY, RECORD_FORMAT);
    if (stored === null) return;
    const oldestMs = this.platform.clock.getDate().getTime() - PENDING_TIMEOUT_MS;
    const pendingPurchases = stored.pendingPurchases.filter(({ requestedAt }) => Date.parse(requestedAt) > oldestMs);
    this.store.setState({ ...stored, pendingPurchases });
  }

  /** Joins the open request for `productId`, if there is one. */
  requestPurchase(productId: ProductId): Promise<PurchaseResult> {
    const request = this.openRequests.get(productId) ?? this.sendRequest(productId);
    this.openRequests.set(productId, request);
    this.store.setState({ openProductIds: [...this.openRequests.keys()] });
    return request;
  }

  /** A pending purchase ends when the store reports its product as owned. */
  applyEntitlement({ product, ownsBothProducts }: Entitlement): void {
    for (const { productId } of this.store.getState().pendingPurchases) {
      if (ownsBothProducts || productId === product) this.removePendingPurchase(productId);
    }
  }

  removePendingPurchase(productId: ProductId): void {
    this.saveChanges({ pendingPurchases: this.listOtherPendingPurchases(productId) });
  }

  dismissPlanReminder(): void {
    this.saveChanges({ isPlanReminderDismissed: true });
  }

  private async sendRequest(productId: ProductId): Promise<PurchaseResult> {
    try {
      const result = await this.platform.billing.purchase(productId);
      if (result.status === 'pending') {
        const purchase = { productId, requestedAt: this.platform.clock.getDate().toISOString() };
        this.saveChanges({ pendingPurchases: [...this.listOtherPendingPurchases(productId), purchase] });
      }
      return result;
    } finally {
      this.openRequests.delete(productId);
      this.store.setState({ openProductIds: [...this.openRequests.keys()] });
    }
  }

  private listOtherPendingPurchases(productId: ProductId): StoredPurchases['pendingPurchases'] {
    return this.store.getState().pendingPurchases.filter((purchase) => purchase.productId !== productId);
  }

  private saveChanges(changes: Partial<StoredPurchases>): void {
    this.store.setState(changes);
    this.records.setRecord(STORAGE_KEY, RECORD_FORMAT, storedPurchasesSchema.parse(this.store.getState()));
    void this.records.saveChanges();
  }
}
