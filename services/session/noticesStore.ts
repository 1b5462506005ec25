import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording, RefusalReason } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';

/** An event that the user has not dismissed yet. */
export type SessionNotice =
  | { kind: 'recordingEnded'; recording: Recording }
  | { kind: 'photoSaved'; thumbnailBase64: string }
  | { kind: 'commandRefused'; reason: RefusalReason }
  | { kind: 'newerPeer' }
  | { kind: 'transportFallback'; transport: Transport; selectedTransport: Transport }
  | { kind: 'freeTimeWarning'; remainingSec: number };

export interface NoticesState {
  /** At most one of each kind, oldest first. */
  notices: SessionNotice[];
}

export type NoticesStore = StoreApi<NoticesState>;

export function createNoticesStore(): NoticesStore {
  return createStore<NoticesState>(() => ({ notices: [] }));
}
