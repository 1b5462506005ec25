import { FakeBilling, type StoreBehavior } from '@/dev/FakeBilling';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';

async function createPhoneWithStore(behavior: StoreBehavior, { isPro = false } = {}) {
  const phone = await createTestPhone({ isPro });
  await phone.clock.advanceTime(0);
  phone.fakes.billing.behavior = behavior;
  return { ...phone, entitlements: phone.runtime.entitlements, isPro: () => phone.stores.entitlement.getState().pro };
}

/** Relaunches a phone that has Pro in its cache, against a store that holds no purchase. */
async function relaunchProPhone(behavior: StoreBehavior) {
  const phone = await createPhoneWithStore('success', { isPro: true });
  const billing = Object.assign(new FakeBilling(phone.clock), { behavior });
  return restartPhone(phone, { overrides: { billing } });
}

const FAILURES = [
  ['unreachable', 'ERR_STORE_UNREACHABLE'],
  ['refused', 'ERR_STORE_REFUSED'],
] as const;

describe('purchase', () => {
  test.each([
    ['success', 'purchased', true],
    ['slow', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
  ] as const)('store behavior %s gives status %s and pro %s', async (behavior, status, pro) => {
    const { entitlements, clock, isPro } = await createPhoneWithStore(behavior);

    const result = await clock.advanceUntilResolved(entitlements.purchase('yearly'));

    expect([result.status, isPro()]).toEqual([status, pro]);
  });

  test.each(FAILURES)('store behavior %s rejects with %s and grants nothing', async (behavior, code) => {
    const { entitlements, isPro } = await createPhoneWithStore(behavior);

    await expect(entitlements.purchase('yearly')).rejects.toMatchObject({ code });
    expect(isPro()).toBe(false);
  });

  test('a pending purchase grants Pro when it is approved', async () => {
    const { entitlements, fakes, isPro } = await createPhoneWithStore('pending');
    await entitlements.purchase('lifetime');

    fakes.billing.approvePendingPurchase();

    expect(isPro()).toBe(true);
  });

  test('is not undone by an older query that answers after it', async () => {
    const { entitlements, fakes, stores, isPro } = await createPhoneWithStore('success');
    const staleEntitlement = stores.entitlement.getState();
    let answerQuery = () => {};
    jest
      .spyOn(fakes.billing, 'getEntitlement')
      .mockReturnValue(new Promise((resolve) => (answerQuery = () => resolve(staleEntitlement))));
    const refreshing = entitlements.refresh();

    await entitlements.purchase('lifetime');
    answerQuery();
    await refreshing;

    expect(isPro()).toBe(true);
  });
});

describe('restore', () => {
  test.each(['success', 'slow', 'pending'] as const)('store behavior %s rewrites the cache', async (behavior) => {
    const { entitlements, clock, fakes } = await createPhoneWithStore(behavior, { isPro: true });
    fakes.storage.items.delete('entitlement');

    await clock.advanceUntilResolved(entitlements.restore());

    expect(JSON.parse(fakes.storage.items.get('entitlement')!)).toMatchObject({
      version: 1,
      data: { product: 'lifetime' },
    });
  });

  test('resolves without Pro when there is nothing to restore', async () => {
    const { entitlements } = await createPhoneWithStore('success');

    expect((await entitlements.restore()).pro).toBe(false);
  });

  test('keeps the cache when the user cancels', async () => {
    const { entitlements, isPro } = await createPhoneWithStore('cancel', { isPro: true });

    expect([await entitlements.restore(), isPro()]).toEqual([null, true]);
  });

  test.each(FAILURES)('store behavior %s rejects with %s and keeps the cache', async (behavior, code) => {
    const { entitlements, isPro } = await createPhoneWithStore(behavior, { isPro: true });

    await expect(entitlements.restore()).rejects.toMatchObject({ code });
    expect(isPro()).toBe(true);
  });
});

describe('the cache', () => {
  test('gives Pro at launch, before a slow store answers', async () => {
    const phone = await relaunchProPhone('slow');

    expect(phone.stores.entitlement.getState().pro).toBe(true);
  });

  test('keeps Pro through a cold start offline and a failed Restore', async () => {
    const phone = await relaunchProPhone('unreachable');

    await expect(phone.runtime.entitlements.restore()).rejects.toThrow('unreachable');

    expect(phone.stores.entitlement.getState().pro).toBe(true);
  });

  test('loses Pro at launch when the store answers without a purchase', async () => {
    const phone = await relaunchProPhone('success');

    await phone.clock.advanceTime(0);

    expect(phone.stores.entitlement.getState().pro).toBe(false);
  });

  test('keeps Pro offline after expiresAt', async () => {
    const { entitlements, fakes, clock, system, isPro } = await createPhoneWithStore('success');
    await entitlements.purchase('yearly');
    fakes.billing.behavior = 'unreachable';

    clock.wallClockOriginMs = Date.UTC(2030, 0, 1);
    system.setForeground(true);
    await clock.advanceTime(0);

    expect(isPro()).toBe(true);
  });

  test('is refreshed on return to the foreground', async () => {
    const { clock, system, stores } = await createPhoneWithStore('success');
    await clock.advanceTime(60_000);

    system.setForeground(true);
    await clock.advanceTime(0);

    expect(stores.entitlement.getState().checkedAt).toBe('2027-01-15T12:01:00.000Z');
  });
});
