import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_CAMERA_SETTINGS,
  UNKNOWN_SENSOR_VALUES,
  type CameraCapabilities,
  type CameraSettings,
  type SensorValues,
} from '@/services/protocol/cameraSettings';
import type {
  CameraStatus,
  CaptureMode,
  CaptureState,
  CountdownAction,
  Recording,
  RecordingPhase,
  RefusalReason,
  SessionEndReason,
} from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import type { Peer } from '@/services/transport/PeerConnection';

export type ConnectionState =
  'idle' | 'advertising' | 'connecting' | 'authenticated' | 'live' | 'reconnecting' | 'ended';

/** An event that the user has not dismissed yet. */
export type SessionNotice =
  | { kind: 'recordingEnded'; recording: Recording }
  | { kind: 'photoSaved'; thumbnailBase64: string }
  | { kind: 'commandRefused'; reason: RefusalReason }
  | { kind: 'freeTimeWarning'; remainingSec: number };

/** The session as this phone knows it, in either role. Every `…AtMs` value is this phone's `Clock` time. */
export interface SessionState {
  role: 'camera' | 'monitor' | null;
  connectionState: ConnectionState;
  /** Set when a session first goes live, and kept until the user leaves the live screen. */
  sessionId: string | null;
  mode: CaptureMode;
  transport: Transport;
  peer: Peer | null;
  proActive: boolean;
  proSource: 'self' | 'peer' | null;
  freeEndsAtMs: number | null;
  reconnectEndsAtMs: number | null;
  endReason: SessionEndReason | null;
  captureState: CaptureState;
  /** Independent of `connectionState`. Without a link, the monitor keeps the last known value. */
  recordingPhase: RecordingPhase;
  recordingStartedAtMs: number | null;
  /** The number of the current or latest recording; 0 before the first. */
  takeNumber: number;
  lastRecording: Recording | null;
  countdown: { action: CountdownAction; endsAtMs: number } | null;
  /** On the monitor, this includes changes that the camera has not confirmed yet. */
  settings: CameraSettings;
  /** Null while mirroring. */
  capabilities: CameraCapabilities | null;
  sensorValues: SensorValues;
  cameraStatus: CameraStatus | null;
  /** At most one of each kind, oldest first. */
  notices: SessionNotice[];
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    role: null,
    connectionState: 'idle',
    sessionId: null,
    mode: 'camera',
    transport: 'wifi',
    peer: null,
    proActive: false,
    proSource: null,
    freeEndsAtMs: null,
    reconnectEndsAtMs: null,
    endReason: null,
    captureState: 'active',
    recordingPhase: 'idle',
    recordingStartedAtMs: null,
    takeNumber: 0,
    lastRecording: null,
    countdown: null,
    settings: DEFAULT_CAMERA_SETTINGS,
    capabilities: null,
    sensorValues: UNKNOWN_SENSOR_VALUES,
    cameraStatus: null,
    notices: [],
  }));
}

export type SessionScreen = 'cameraSetup' | 'cameraLive' | 'monitorLive';

/** The screen that the session requires. Null leaves navigation to the user. */
export function getSessionScreen({ role, sessionId }: SessionState): SessionScreen | null {
  if (role === 'camera') return sessionId === null ? 'cameraSetup' : 'cameraLive';
  return role === 'monitor' && sessionId !== null ? 'monitorLive' : null;
}

export function addNotice(store: SessionStore, notice: SessionNotice): void {
  store.setState(({ notices }) => ({ notices: [...notices.filter(({ kind }) => kind !== notice.kind), notice] }));
}

export function dismissNotice(store: SessionStore, kind: SessionNotice['kind']): void {
  store.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.kind !== kind) }));
}

export function isSessionInProgress({ connectionState }: SessionState): boolean {
  return connectionState === 'live' || connectionState === 'reconnecting';
}

export function isCameraInSession(session: SessionState): boolean {
  return session.role === 'camera' && isSessionInProgress(session);
}

/** Home confirms a recording that Disconnect stopped, and reports one that did not reach the gallery. */
function isShownOnHome(notice: SessionNotice): boolean {
  if (notice.kind !== 'recordingEnded') return false;
  return notice.recording.endReason === 'link' || notice.recording.galleryUri === null;
}

export function resetSession(store: SessionStore): void {
  store.setState({ ...store.getInitialState(), notices: store.getState().notices.filter(isShownOnHome) });
}
