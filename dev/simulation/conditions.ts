import type { StoreBehavior } from '@/dev/FakeBilling';
import type { ReaderBehavior } from '@/dev/speech/SimulatedReader';
import type { ProductId } from '@/services/platform/Billing';
import type { PermissionName } from '@/services/platform/Permissions';
import type { ThermalLevel } from '@/services/protocol/sessionTypes';

/** The circumstances of one phone. */
export interface PhoneConditions {
  /** `ios26` cannot mirror its screen. A change restarts the app. */
  platform: 'android' | 'ios' | 'ios26';
  screenSize: 'small' | 'phone' | 'tablet';
  /** How the phone is held. The screen follows only where the app allows rotation. */
  orientation: 'portrait' | 'landscape' | 'reverseLandscape';
  appState: 'foreground' | 'background' | 'locked';
  /** Shortens the app's window by the height of a keyboard. */
  isKeyboardShown: boolean;
  wifi: 'connected' | 'noNetwork' | 'off';
  thermalLevel: ThermalLevel;
  storageFreeMb: number;
  batteryPercent: number;
  isCharging: boolean;
  deniedPermission: PermissionName | 'localNetwork' | null;
  fault: Fault | null;
  pictureSource: 'studio' | 'webcam' | 'videoFile';
  /** A lamp is darker and warmer than daylight, which shows under manual values. The flickering one runs on 50 Hz. */
  lighting: 'daylight' | 'lamp' | 'flickeringLamp';
  /** Changes the scene's light, as another time of day would. */
  brightnessPercent: number;
  /** Clockwise, as seen from behind the camera. */
  tiltDegrees: number;
  /** Decides anti-flicker, and the frame rate of a fresh install. */
  regionCode: 'US' | 'DE' | 'JP';
  /** A `basic` camera has one lens, 24 and 30 fps, and no 4K, stabilization or manual controls. */
  cameraHardware: 'full' | 'basic';
  microphone: 'builtIn' | 'usb' | 'bluetooth' | 'call';
  sound: 'speech' | 'quiet' | 'silent' | 'clipping';
  /** Whom Follow my voice hears. `repeat` and `skip` happen once, and then change to `read`. */
  reader: ReaderBehavior;
  recognizer: 'working' | 'crashing' | 'languageMissing' | 'languageUnsupported' | 'phoneTooOld';
  isCameraInterrupted: boolean;
  /** False refuses the consent prompt and ends a running capture. */
  allowsScreenCapture: boolean;
  scannerTarget: 'otherPhone' | 'nothing' | 'unrelatedCode' | 'tamperedCode' | 'newerVersionCode';
  /** A change to `success` approves a pending purchase. */
  storeBehavior: StoreBehavior;
  offersTrial: boolean;
  ownedProduct: ProductId | null;
}

/** A `…Hangs` call stays pending until the fault is cleared. */
export const FAULTS = [
  'storageWriteFails',
  'storageReadFails',
  'listenerFails',
  'directWifiFails',
  'directWifiHangs',
  'cameraOpenFails',
  'cameraOpenHangs',
  'encoderHangs',
  'recordingFails',
  'galleryFails',
  'soundIsLost',
  'soundExtractionFails',
  'soundExtractionHangs',
  'unsavedFileIsDamaged',
  'scannerCrashes',
  'languageListFails',
  'languageListHangs',
  'languageDownloadFails',
] as const;
export type Fault = (typeof FAULTS)[number];

/** What lies between the two phones. */
export interface LinkConditions {
  /** `dropped` spares the cable. `cameraBusy` answers as a camera that has another monitor. */
  radio: 'up' | 'dropped' | 'udpBlocked' | 'refused' | 'cameraBusy';
  /** One way. */
  delayMs: number;
  bandwidthMbps: number;
  lossPercent: number;
  isCableConnected: boolean;
  /** Caps the frames that the camera draws, to spare a slow computer. */
  maxFps: number;
}

export const DEFAULT_PHONE_CONDITIONS: PhoneConditions = {
  platform: 'android',
  screenSize: 'phone',
  orientation: 'portrait',
  appState: 'foreground',
  isKeyboardShown: false,
  wifi: 'connected',
  thermalLevel: 0,
  storageFreeMb: 48_000,
  batteryPercent: 82,
  isCharging: false,
  deniedPermission: null,
  fault: null,
  pictureSource: 'studio',
  lighting: 'daylight',
  brightnessPercent: 100,
  tiltDegrees: 0,
  regionCode: 'US',
  cameraHardware: 'full',
  microphone: 'builtIn',
  sound: 'speech',
  reader: 'read',
  recognizer: 'working',
  isCameraInterrupted: false,
  allowsScreenCapture: true,
  scannerTarget: 'otherPhone',
  storeBehavior: 'success',
  offersTrial: true,
  ownedProduct: null,
};

export const DEFAULT_LINK_CONDITIONS: LinkConditions = {
  radio: 'up',
  delayMs: 2,
  bandwidthMbps: 100,
  lossPercent: 0,
  isCableConnected: false,
  maxFps: navigator.hardwareConcurrency > 4 ? 30 : 15,
};
