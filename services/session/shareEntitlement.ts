import type { Unsubscribe } from '@/services/events/EventChannel';
import type { Entitlement } from '@/services/platform/Billing';
import type { ReadonlyStore } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** Reports this phone's own purchase now and on each change. Pro that a peer granted is not in `store`. */
export function shareEntitlement(store: ReadonlyStore<Entitlement>, connection: PeerConnection): Unsubscribe {
  const sendEntitlement = (pro: boolean): void => {
    connection.sendMessage({ type: 'entitlement', payload: { pro } });
  };
  sendEntitlement(store.getState().pro);
  return watchSelection(store, (entitlement) => entitlement.pro, sendEntitlement);
}

export function getProSource(store: ReadonlyStore<Entitlement>): 'self' | 'peer' {
  return store.getState().pro ? 'self' : 'peer';
}
