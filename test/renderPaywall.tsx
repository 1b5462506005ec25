import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import type { FakeBilling, StoreBehavior } from '@/dev/FakeBilling';
import { createTestPhone } from '@/test/createTestPhone';
import { renderApp, renderScreen } from '@/test/renderScreen';

export const TRIAL_BUTTON = 'Start 7-day free trial';
export const SLOW_RESPONSE_MS = 5000;

export async function renderPaywall(configureStore: (billing: FakeBilling) => unknown = () => {}) {
  const phone = await createTestPhone();
  configureStore(phone.fakes.billing);
  const controls = await renderScreen(<PaywallScreen />, phone);
  return { ...controls, phone, billing: phone.fakes.billing, getEntitlement: phone.stores.entitlement.getState };
}

/** The store changes to `behavior` after the prices have loaded. */
export async function renderLoadedPaywall(behavior: StoreBehavior) {
  const paywall = await renderPaywall();
  paywall.billing.behavior = behavior;
  return paywall;
}

export async function openPaywallFromHome(behavior: StoreBehavior) {
  const phone = await createTestPhone();
  const controls = await renderApp(phone);
  await controls.pressControl('Get Pro');
  phone.fakes.billing.behavior = behavior;
  return { ...controls, billing: phone.fakes.billing };
}
