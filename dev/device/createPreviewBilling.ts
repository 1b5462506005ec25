import { FakeBilling } from '@/dev/FakeBilling';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { Billing } from '@/services/platform/Billing';

/** A `FakeBilling` that follows the conditions. A purchase sets `ownedProduct`, so that it outlasts a restart. */
export function createPreviewBilling(environment: PhoneEnvironment): Billing {
  const billing = new FakeBilling(environment.clock);
  const { conditions } = environment.phone;

  function applyBehavior(): void {
    billing.behavior = environment.conditions.storeBehavior;
    billing.offersTrial = environment.conditions.offersTrial;
    if (billing.behavior === 'success') billing.approvePendingPurchase();
  }

  applyBehavior();
  billing.setOwnedProduct(environment.conditions.ownedProduct);
  const onBehaviorChange = environment.watchValue(() => [
    environment.conditions.storeBehavior,
    environment.conditions.offersTrial,
  ]);
  const onOwnedProductChange = environment.watchValue(() => environment.conditions.ownedProduct);
  onBehaviorChange(applyBehavior);
  onOwnedProductChange((product) => {
    // The condition holds one product, and must not end the plan of a subscriber who has just bought Lifetime.
    if (product !== billing.createEntitlement().product) billing.setOwnedProduct(product);
  });
  billing.onEntitlementChange(({ product }) => conditions.setState({ ownedProduct: product }));

  return {
    getProducts: () => billing.getProducts(),
    getEntitlement: () => billing.getEntitlement(),
    restore: () => billing.restore(),
    onEntitlementChange: billing.onEntitlementChange,
    async purchase(product) {
      const result = await billing.purchase(product);
      if (result.status === 'purchased') conditions.setState({ ownedProduct: billing.createEntitlement().product });
      return result;
    },
  };
}
