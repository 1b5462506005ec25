import { createStore, type StoreApi } from 'zustand/vanilla';

import { FakeNetwork } from '@/dev/network/FakeNetwork';
import {
  DEFAULT_LINK_CONDITIONS,
  DEFAULT_PHONE_CONDITIONS,
  type LinkConditions,
  type PhoneConditions,
} from '@/dev/simulation/conditions';
import { Gallery } from '@/dev/simulation/Gallery';
import { SimulationClock } from '@/dev/simulation/SimulationClock';
import type { AppRuntime } from '@/services/createAppRuntime';
import { EventChannel } from '@/services/events/EventChannel';

/** Each is also the `name` of the phone's iframe. */
export const PHONE_IDS = ['left', 'right'] as const;
export type PhoneId = (typeof PHONE_IDS)[number];

/** What the running app holds of its phone's operating system. Each launch resets it. */
export interface AppProcessState {
  runtime: AppRuntime | null;
  isDimmed: boolean;
  isRotationAllowed: boolean;
}

export interface SimulatedPhone {
  id: PhoneId;
  conditions: StoreApi<PhoneConditions>;
  appProcess: StoreApi<AppProcessState>;
  gallery: Gallery;
  backPresses: EventChannel;
  /** Plays the webcam or the video file that `pictureSource` selects. */
  sourceVideo: HTMLVideoElement;
}

/** The world around the two apps. The page owns it, and the iframes and Playwright reach it as `window.simulation`. */
export interface Simulation {
  clock: SimulationClock;
  link: StoreApi<LinkConditions>;
  network: FakeNetwork;
  phones: Record<PhoneId, SimulatedPhone>;
}

declare global {
  interface Window {
    simulation: Simulation;
  }
}

/** The conditions survive a reload of the tab, which an edit to a service causes. */
function createConditionsStore<Conditions extends object>(name: string, defaults: Conditions): StoreApi<Conditions> {
  const storageKey = `conditions/${name}`;
  const store = createStore<Conditions>(() => defaults);
  store.setState(JSON.parse(sessionStorage.getItem(storageKey) ?? '{}'));
  store.subscribe((conditions) => sessionStorage.setItem(storageKey, JSON.stringify(conditions)));
  return store;
}

function createPhone(id: PhoneId): SimulatedPhone {
  return {
    id,
    conditions: createConditionsStore(id, DEFAULT_PHONE_CONDITIONS),
    appProcess: createStore<AppProcessState>(() => ({
      runtime: null,
      isDimmed: false,
      isRotationAllowed: false,
    })),
    gallery: new Gallery(),
    backPresses: new EventChannel(),
    sourceVideo: Object.assign(document.createElement('video'), { muted: true, loop: true }),
  };
}

export function createSimulation(): Simulation {
  const clock = new SimulationClock();
  return {
    clock,
    link: createConditionsStore('link', DEFAULT_LINK_CONDITIONS),
    network: new FakeNetwork(clock),
    phones: { left: createPhone('left'), right: createPhone('right') },
  };
}

export function getPhoneWindow(phoneId: PhoneId): Window | null {
  return window.parent.document.querySelector<HTMLIFrameElement>(`iframe[name="${phoneId}"]`)?.contentWindow ?? null;
}
