import { FakeBilling } from '@/dev/FakeBilling';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import sample from '@/test/storedPurchasesVersion1.json';

async function startPurchases(behavior, ...productIds) {
  const phone = await createTestPhone();
  phone.fakes.billing.behavior = behavior;
  const purchase = jest.spyOn(phone.fakes.billing, 'purchase');
  await phone.clock.advanceUntilResolved(Promise.all(productIds.map((id) => phone.runtime.entitlements.purchase(id))));
  return { phone, purchase };
}

test.each([
  ['yearly', 'lifetime'],
  ['lifetime', 'yearly'],
])('buying %s and then %s gives Lifetime with ownsBothProducts', async (...productIds) => {
  const { phone } = await startPurchases('slow', ...productIds);

  expect(phone.stores.entitlement.getState()).toMatchObject({ product: 'lifetime', ownsBothProducts: true });
});

test('clears ownsBothProducts when the plan has ended', async () => {
  const { phone } = await startPurchases('success', 'yearly', 'lifetime');

  phone.fakes.billing.setOwnedProduct('lifetime');

  expect(phone.stores.entitlement.getState().ownsBothProducts).toBeUndefined();
});

test('sends one request for a product whose purchase is still open', async () => {
  const { purchase } = await startPurchases('slow', 'yearly', 'yearly');

  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  [2, [{ productId: 'yearly' }]],
  [4, []],
])('a launch %i days after a pending purchase lists %j', async (dayCount, expectedPurchases) => {
  const { phone } = await startPurchases('pending', 'yearly');

  phone.clock.wallClockOriginMs += dayCount * 86_400_000;

  expect((await restartPhone(phone)).stores.purchases.getState().pendingPurchases).toMatchObject(expectedPurchases);
});

test('an approval ends the pending purchase', async () => {
  const { phone } = await startPurchases('pending', 'yearly');

  phone.fakes.billing.approvePendingPurchase();

  expect(phone.stores.purchases.getState().pendingPurchases).toEqual([]);
});

test.each(['purchases', 'entitlement'])('opens the %s record of version 1', async (key) => {
  const phone = await createTestPhone();
  await phone.clock.advanceTime(0);
  phone.fakes.storage.items.set(key, JSON.stringify(sample[key]));
  const billing = Object.assign(new FakeBilling(phone.clock), { behavior: 'unreachable' });

  const { stores } = await restartPhone(phone, { overrides: { billing } });

  expect(stores[key].getState()).toMatchObject(sample[key].data);
});
