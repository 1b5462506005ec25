import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { AudioInput } from '@/services/protocol/audioState';
import type {
  CaptureState,
  RecordingEndReason,
  RefusalReason,
  SessionEndReason,
  ThermalLevel,
} from '@/services/protocol/sessionTypes';
import type { RecordingDoubt } from '@/services/session/cameraStore';
import type { SessionWarning } from '@/services/session/noticesStore';

export interface MessageKeys {
  icon: IconName;
  messageKey: ParseKeys;
}

export interface ExplanationKeys extends MessageKeys {
  titleKey: ParseKeys;
}

export const RECORDING_END_KEYS: Record<Exclude<RecordingEndReason, 'user'>, MessageKeys> = {
  thermal: { icon: 'thermostat', messageKey: 'session.recordingEnded.thermal' },
  storage: { icon: 'sd-card-alert', messageKey: 'session.recordingEnded.storage' },
  link: { icon: 'link-off', messageKey: 'session.recordingEnded.link' },
  limit: { icon: 'hourglass-bottom', messageKey: 'session.recordingEnded.limit' },
  battery: { icon: 'battery-alert', messageKey: 'session.recordingEnded.battery' },
  interrupted: { icon: 'videocam-off', messageKey: 'session.recordingEnded.interrupted' },
  error: { icon: 'error-outline', messageKey: 'session.recordingEnded.error' },
};

export const REFUSAL_KEYS: Record<RefusalReason, MessageKeys> = {
  proRequired: { icon: 'lock', messageKey: 'session.refused.proRequired' },
  thermal: { icon: 'thermostat', messageKey: 'session.refused.thermal' },
  storage: { icon: 'sd-card-alert', messageKey: 'session.refused.storage' },
  battery: { icon: 'battery-alert', messageKey: 'session.refused.battery' },
  recording: { icon: 'videocam', messageKey: 'session.refused.recording' },
  unsupported: { icon: 'block', messageKey: 'session.refused.unsupported' },
  unavailable: { icon: 'videocam-off', messageKey: 'session.capture.interrupted.message' },
  countdown: { icon: 'timer', messageKey: 'session.refused.countdown' },
  gallery: { icon: 'photo-library', messageKey: 'session.refused.gallery' },
  photoUnavailable: { icon: 'no-photography', messageKey: 'session.refused.photoUnavailable' },
  updateRequired: { icon: 'system-update', messageKey: 'session.refused.updateRequired' },
  rateLimited: { icon: 'speed', messageKey: 'session.refused.rateLimited' },
  failed: { icon: 'error-outline', messageKey: 'session.refused.failed' },
};

export const WARNING_KEYS: Record<SessionWarning, MessageKeys> = {
  tooHot: { icon: 'thermostat', messageKey: 'session.warning.tooHot' },
  hot: { icon: 'thermostat', messageKey: 'session.warning.hot' },
  storageLow: { icon: 'sd-card-alert', messageKey: 'session.warning.storageLow' },
  batteryLow: { icon: 'battery-alert', messageKey: 'session.warning.batteryLow' },
  stalePicture: { icon: 'pause-circle', messageKey: 'monitor.status.stale' },
  voiceFallback: { icon: 'mic-off', messageKey: 'prompter.voice.fallbackReason.failed' },
  unsavedVideo: { icon: 'error-outline', messageKey: 'session.warning.unsavedVideo' },
  damagedVideo: { icon: 'broken-image', messageKey: 'session.warning.damagedVideo' },
  cameraTurned: { icon: 'screen-rotation', messageKey: 'session.warning.cameraTurned' },
  watermarkedTake: { icon: 'branding-watermark', messageKey: 'session.warning.watermarkedTake' },
  clipping: { icon: 'volume-up', messageKey: 'session.audioWarning.clipping' },
  inputChanged: { icon: 'mic', messageKey: 'session.audioWarning.inputChanged' },
  noSignal: { icon: 'mic-off', messageKey: 'session.audioWarning.noSignal' },
  interrupted: { icon: 'mic-off', messageKey: 'session.audioWarning.interrupted' },
};

export const RECORDING_DOUBT_KEYS = {
  linkLost: 'monitor.status.mayBeRecording',
  cameraClosed: 'monitor.status.cameraClosed',
} as const satisfies Record<RecordingDoubt, ParseKeys>;

export const SESSION_END_KEYS: Record<SessionEndReason, ExplanationKeys> = {
  limit: { icon: 'hourglass-bottom', titleKey: 'session.ended.limitTitle', messageKey: 'session.ended.limit' },
  monitorLeft: { icon: 'link-off', titleKey: 'session.ended.title', messageKey: 'session.ended.monitorLeft' },
  cameraLeft: { icon: 'link-off', titleKey: 'session.ended.title', messageKey: 'session.ended.cameraLeft' },
  cameraRestarted: { icon: 'videocam', titleKey: 'session.ended.title', messageKey: 'session.ended.cameraRestarted' },
  linkLost: { icon: 'wifi-off', titleKey: 'session.ended.linkLostTitle', messageKey: 'session.ended.linkLost' },
  mirroringStopped: {
    icon: 'stop-screen-share',
    titleKey: 'session.ended.mirroringStoppedTitle',
    messageKey: 'session.ended.mirroringStopped',
  },
};

export const CAPTURE_STATE_KEYS: Record<Exclude<CaptureState, 'active'>, ExplanationKeys> = {
  resting: {
    icon: 'bedtime',
    titleKey: 'session.capture.resting.title',
    messageKey: 'session.capture.resting.message',
  },
  interrupted: {
    icon: 'videocam-off',
    titleKey: 'session.capture.interrupted.title',
    messageKey: 'session.capture.interrupted.message',
  },
  screenLocked: {
    icon: 'screen-lock-portrait',
    titleKey: 'session.capture.screenLocked.title',
    messageKey: 'session.capture.screenLocked.message',
  },
  failed: {
    icon: 'error-outline',
    titleKey: 'session.capture.failed.title',
    messageKey: 'session.capture.failed.message',
  },
};

export const MICROPHONE_KEYS: Record<AudioInput['kind'], ParseKeys> = {
  builtIn: 'session.microphone.builtIn',
  wired: 'session.microphone.wired',
  usb: 'session.transport.usb',
  bluetooth: 'session.microphone.bluetooth',
  other: 'session.microphone.other',
};

export const THERMAL_LEVEL_KEYS: Record<ThermalLevel, ParseKeys> = {
  0: 'session.thermal.normal',
  1: 'session.thermal.warm',
  2: 'session.thermal.hot',
  3: 'session.thermal.tooHot',
};
