import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { DevSettings } from 'react-native';

import { App } from '@/components/App';
import { FakeBilling, STORE_BEHAVIORS } from '@/dev/FakeBilling';
import { ThermalOverride } from '@/dev/phone/ThermalOverride';
import { createNativePlatform } from '@/platform/createNativePlatform';
import { createAppRuntime } from '@/services/createAppRuntime';

const nativePlatform = createNativePlatform();
const billing = new FakeBilling(nativePlatform.clock);
const systemStatus = new ThermalOverride(nativePlatform.systemStatus);
const runtime = createAppRuntime({ ...nativePlatform, billing, systemStatus });
const { KeyCapture } = nativePlatform.hardwareKeys;

DevSettings.addMenuItem('Thermal level: 2', () => systemStatus.forceLevel(2));
DevSettings.addMenuItem('Thermal level: 3', () => systemStatus.forceLevel(3));
DevSettings.addMenuItem('Thermal level: real', () => systemStatus.forceLevel(null));
DevSettings.addMenuItem('Pro: on', () => billing.setOwnedProduct('lifetime'));
DevSettings.addMenuItem('Pro: off', () => billing.setOwnedProduct(null));
DevSettings.addMenuItem('Approve the pending purchase', () => billing.approvePendingPurchase());
for (const behavior of STORE_BEHAVIORS) {
  DevSettings.addMenuItem(`Store: ${behavior}`, () => {
    billing.behavior = behavior;
  });
}

function Root(): ReactElement {
  return (
    <>
      <App runtime={runtime} />
      <KeyCapture />
    </>
  );
}

registerRootComponent(Root);
