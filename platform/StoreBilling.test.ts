import { StoreBilling } from '@/platform/StoreBilling';
import { createFakeNativeModule, createRejectingFunction } from '@/test/createFakeNativeModule';
import { FakeClock } from '@/test/FakeClock';

const YEARLY = { productId: 'viewpair.pro.yearly', state: 'purchased', expiresAtMs: Date.UTC(2028, 0, 15) };
const LIFETIME = { productId: 'viewpair.pro.lifetime', state: 'purchased', expiresAtMs: null };

function createBilling(functions) {
  const module = createFakeNativeModule(functions);
  return { module, billing: new StoreBilling(module, new FakeClock(), jest.fn()) };
}

function createBillingWithPurchases(purchases, isStoreReachable = true) {
  return createBilling({ queryPurchases: async () => ({ purchases, isStoreReachable }) });
}

describe('getProducts', () => {
  test.each([
    ['P7D', 7],
    ['P1W', 7],
    ['P4W2D', 30],
    [null, null],
  ])('maps the trial period %s to %s days', async (trialPeriod, trialDays) => {
    const storeProduct = { productId: YEARLY.productId, localizedPrice: '19,99 €', trialPeriod };
    const { billing } = createBilling({ queryProducts: async () => [storeProduct] });

    expect(await billing.getProducts()).toEqual([{ id: 'yearly', localizedPrice: '19,99 €', trialDays }]);
  });

  test('treats an empty answer as an unreachable store', async () => {
    const { billing } = createBilling({ queryProducts: async () => [] });

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'ERR_STORE_UNREACHABLE' });
  });
});

describe('purchase', () => {
  test.each([
    [YEARLY, 'purchased'],
    [{ ...YEARLY, state: 'pending' }, 'pending'],
    [null, 'cancelled'],
  ])('maps %j to status %s', async (purchase, status) => {
    const { billing } = createBilling({ purchaseProduct: async () => purchase });

    expect((await billing.purchase('yearly')).status).toBe(status);
  });

  test.each([
    ['ERR_STORE_UNREACHABLE', 'ERR_STORE_UNREACHABLE'],
    ['ERR_STORE_REFUSED', 'ERR_STORE_REFUSED'],
    ['ERR_MISSING_ACTIVITY', 'ERR_STORE_REFUSED'],
  ])('maps the native error %s to %s', async (nativeCode, code) => {
    const { billing } = createBilling({ purchaseProduct: createRejectingFunction(nativeCode) });

    await expect(billing.purchase('lifetime')).rejects.toMatchObject({ name: 'PlatformError', code });
  });
});

describe('getEntitlement', () => {
  test('maps a subscription with its expiry', async () => {
    const { billing } = createBillingWithPurchases([YEARLY]);

    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      product: 'yearly',
      expiresAt: '2028-01-15T00:00:00.000Z',
      checkedAt: '2027-01-15T12:00:00.000Z',
    });
  });

  test('prefers the lifetime purchase', async () => {
    const { billing } = createBillingWithPurchases([YEARLY, LIFETIME]);

    expect((await billing.getEntitlement()).product).toBe('lifetime');
  });

  test('reports a plan that runs beside the lifetime purchase', async () => {
    const { billing } = createBillingWithPurchases([YEARLY, LIFETIME]);

    expect((await billing.getEntitlement()).ownsBothProducts).toBe(true);
  });

  test.each(['pending', 'suspended'])('grants nothing for a %s purchase', async (state) => {
    const { billing } = createBillingWithPurchases([{ ...YEARLY, state }]);

    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  test("accepts a purchase from the store's offline cache", async () => {
    const { billing } = createBillingWithPurchases([LIFETIME], false);

    expect((await billing.getEntitlement()).pro).toBe(true);
  });

  test('treats an empty offline cache as an unreachable store', async () => {
    const { billing } = createBillingWithPurchases([], false);

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'ERR_STORE_UNREACHABLE' });
  });
});

test('restore returns the purchases that synchronizing loads', async () => {
  const purchases = [];
  const { billing } = createBilling({
    synchronizePurchases: async () => purchases.push(LIFETIME),
    queryPurchases: async () => ({ purchases, isStoreReachable: true }),
  });

  expect((await billing.restore()).product).toBe('lifetime');
});

test('emits the entitlement when the store reports a change', async () => {
  const { module, billing } = createBillingWithPurchases([LIFETIME]);
  const nextEntitlement = new Promise((resolve) => billing.onEntitlementChange(resolve));

  module.emit('onPurchasesChange');

  expect(await nextEntitlement).toMatchObject({ pro: true });
});

test('restore resolves with null when the user cancels the sign-in', async () => {
  const { billing } = createBilling({ synchronizePurchases: async () => false });

  expect(await billing.restore()).toBeNull();
});
