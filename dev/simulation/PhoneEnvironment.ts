import type { StoreApi } from 'zustand/vanilla';

import type { FakeNetwork } from '@/dev/network/FakeNetwork';
import type { Fault, LinkConditions, PhoneConditions } from '@/dev/simulation/conditions';
import type { PhoneId, SimulatedPhone, Simulation } from '@/dev/simulation/Simulation';
import type { Subscribe, Unsubscribe } from '@/services/events/EventChannel';
import { PlatformError, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';
import type { CancelTimer, Clock } from '@/services/time/Clock';

/** One app's view of the simulation. The simulation outlives the app, so every listener and timer ends with the iframe. */
export class PhoneEnvironment {
  readonly phone: SimulatedPhone;
  readonly otherPhone: SimulatedPhone;
  readonly clock: Clock;
  readonly network: FakeNetwork;
  private readonly stores: StoreApi<object>[];

  constructor(
    private readonly simulation: Simulation,
    phoneId: PhoneId,
  ) {
    const { clock, link, network, phones } = simulation;
    this.network = network;
    this.phone = phones[phoneId];
    this.otherPhone = phones[phoneId === 'left' ? 'right' : 'left'];
    this.stores = [link, ...Object.values(phones).flatMap((phone) => [phone.conditions, phone.appProcess])];
    this.clock = {
      getMonotonicMs: () => clock.getMonotonicMs(),
      getDate: () => new Date(),
      startInterval: (intervalMs, callback) => this.releaseOnExit(clock.startInterval(intervalMs, callback)),
      startTimeout: (delayMs, callback) => {
        const cancelTimeout = this.releaseOnExit(
          clock.startTimeout(delayMs, () => {
            cancelTimeout();
            callback();
          }),
        );
        return cancelTimeout;
      },
    };
  }

  get conditions(): PhoneConditions {
    return this.phone.conditions.getState();
  }

  get linkConditions(): LinkConditions {
    return this.simulation.link.getState();
  }

  get platform(): PhonePlatform {
    return this.conditions.platform === 'android' ? 'android' : 'ios';
  }

  /** Calls `release` when the app exits. The returned function calls it earlier instead. */
  releaseOnExit(release: () => void): Unsubscribe {
    window.addEventListener('pagehide', release);
    return () => {
      window.removeEventListener('pagehide', release);
      release();
    };
  }

  startSensorInterval(intervalMs: number, callback: () => void): CancelTimer {
    return this.releaseOnExit(this.simulation.clock.startRealTimeInterval(intervalMs, callback));
  }

  /** Returns an event that is emitted when a change to the simulation changes the JSON of `getValue()`. */
  watchValue<Value>(getValue: () => Value): Subscribe<Value> {
    return (listener) => {
      let previousJson = JSON.stringify(getValue());
      function emitIfChanged(): void {
        const value = getValue();
        if (JSON.stringify(value) === previousJson) return;
        previousJson = JSON.stringify(value);
        listener(value);
      }
      const subscriptions = this.stores.map((store) => store.subscribe(emitIfChanged));
      return this.releaseOnExit(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
    };
  }

  throwOnFault(fault: Fault, code: PlatformErrorCode): void {
    if (this.conditions.fault === fault) throw new PlatformError(code, `simulated fault ${fault}`);
  }

  async waitWhileFault(fault: Fault): Promise<void> {
    if (this.conditions.fault !== fault) return;
    await new Promise<void>((resolve) => {
      const onFaultChange = this.watchValue(() => this.conditions.fault);
      const unsubscribe = onFaultChange(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
