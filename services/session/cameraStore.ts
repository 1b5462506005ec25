import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_CAMERA_SETTINGS,
  PLAIN_SETTINGS_STATUS,
  UNKNOWN_SENSOR_VALUES,
  type CameraCapabilities,
  type CameraSettings,
  type MainsHz,
  type SensorValues,
  type SettingsStatus,
} from '@/services/protocol/cameraSettings';
import type {
  CameraStatus,
  CaptureMode,
  CaptureState,
  CountdownAction,
  Recording,
  RecordingPhase,
  RecoveryReport,
} from '@/services/protocol/sessionTypes';

/** `cameraClosed`: the camera phone is reachable and refuses connections, as after a crash. */
export type RecordingDoubt = 'linkLost' | 'cameraClosed';

/**
 * What the camera reports: the truth on the camera phone, and the last known copy on the monitor. Every `…AtMs` value
 * is this phone's `Clock` time.
 */
export interface CameraState {
  mode: CaptureMode;
  captureState: CaptureState;
  recordingPhase: RecordingPhase;
  recordingStartedAtMs: number | null;
  /** The number of the current or latest recording; 0 before the first. */
  takeNumber: number;
  lastRecording: Recording | null;
  /** Of the running recording. */
  isWatermarked: boolean;
  /** True while the phone's orientation differs from the one that the running recording keeps. */
  isCameraTurned: boolean;
  /** Only on the monitor: why it cannot know whether the camera is recording. */
  recordingDoubt: RecordingDoubt | null;
  recovery: RecoveryReport;
  countdown: { action: CountdownAction; endsAtMs: number } | null;
  /** On the monitor, this includes changes that the camera has not confirmed yet. */
  settings: CameraSettings;
  /** Null while mirroring. */
  capabilities: CameraCapabilities | null;
  settingsStatus: SettingsStatus;
  sensorValues: SensorValues;
  /** The camera's clockwise tilt in whole degrees, as seen from behind it. Null while no level is shown. */
  levelDegrees: number | null;
  cameraStatus: CameraStatus | null;
}

export type CameraStore = StoreApi<CameraState>;

export function createCameraStore(): CameraStore {
  return createStore<CameraState>(() => ({
    mode: 'camera',
    captureState: 'active',
    recordingPhase: 'idle',
    recordingStartedAtMs: null,
    takeNumber: 0,
    lastRecording: null,
    isWatermarked: false,
    isCameraTurned: false,
    recordingDoubt: null,
    recovery: { unsavedCount: 0, damagedCount: 0, lastRecovered: null },
    countdown: null,
    settings: DEFAULT_CAMERA_SETTINGS,
    capabilities: null,
    settingsStatus: PLAIN_SETTINGS_STATUS,
    sensorValues: UNKNOWN_SENSOR_VALUES,
    levelDegrees: null,
    cameraStatus: null,
  }));
}

/** True while frames go into a file. */
export function isRecordingRunning({ recordingPhase }: CameraState): boolean {
  return recordingPhase === 'recording';
}

/** True from the first frame of a recording until it is saved. */
export function hasOpenFile({ recordingPhase }: CameraState): boolean {
  return recordingPhase === 'recording' || recordingPhase === 'saving';
}

/** True from the request for a recording until it is saved. The format cannot change meanwhile. */
export function isRecorderBusy({ recordingPhase }: CameraState): boolean {
  return recordingPhase !== 'idle';
}

/** Tells one take from the next, from its timer until it is saved. `takeNumber` cannot: it counts per section. */
export function getTakeKey({ lastRecording }: CameraState): string {
  return `after ${lastRecording?.id}`;
}

/** True also while the timer counts down to a recording. */
export function isTakeUnderway(camera: CameraState): boolean {
  return isRecorderBusy(camera) || camera.countdown?.action === 'record';
}

/** The frequency of the lamps: the user's choice, or else that of the camera phone's region. */
export function getMainsHz({ settings, capabilities }: Pick<CameraState, 'settings' | 'capabilities'>): MainsHz | null {
  return settings.mainsHz ?? capabilities?.regionMainsHz ?? null;
}
