import { STORE_BEHAVIORS } from '@/dev/FakeBilling';
import { FAULTS, type LinkConditions, type PhoneConditions } from '@/dev/simulation/conditions';
import { READER_BEHAVIORS } from '@/dev/speech/SimulatedReader';

/** One row of the panel. A field without `values` is a checkbox. */
export type ConditionField<Conditions> = {
  [Name in keyof Conditions]: { name: Name; label: string; values?: Conditions[Name][]; unit?: string };
}[keyof Conditions];

export const LINK_FIELDS: ConditionField<LinkConditions>[] = [
  { name: 'radio', label: 'Wireless link', values: ['up', 'dropped', 'udpBlocked', 'refused', 'cameraBusy'] },
  { name: 'delayMs', label: 'Delay', values: [2, 20, 100, 300, 800], unit: 'ms' },
  { name: 'bandwidthMbps', label: 'Bandwidth', values: [100, 20, 1.5, 0.5, 0.2], unit: 'Mbit/s' },
  { name: 'lossPercent', label: 'Packet loss', values: [0, 1, 5, 20], unit: '%' },
  { name: 'isCableConnected', label: 'USB cable' },
  { name: 'maxFps', label: 'Frame limit', values: [60, 30, 15, 5], unit: 'fps' },
];

export const PHONE_FIELD_GROUPS: Record<string, ConditionField<PhoneConditions>[]> = {
  Phone: [
    { name: 'orientation', label: 'Held in', values: ['portrait', 'landscape', 'reverseLandscape'] },
    { name: 'wifi', label: 'Wi-Fi', values: ['connected', 'noNetwork', 'off'] },
    { name: 'thermalLevel', label: 'Thermal level', values: [0, 1, 2, 3] },
    { name: 'storageFreeMb', label: 'Free storage', values: [48_000, 2000, 600, 450, 150], unit: 'MB' },
    { name: 'batteryPercent', label: 'Battery', values: [100, 82, 40, 15, 5], unit: '%' },
    { name: 'isCharging', label: 'Charging' },
  ],
  'Camera and sound': [
    { name: 'pictureSource', label: 'Picture', values: ['studio', 'webcam', 'videoFile'] },
    { name: 'lighting', label: 'Lighting', values: ['daylight', 'lamp', 'flickeringLamp'] },
    { name: 'brightnessPercent', label: 'Brightness', values: [25, 50, 100, 200, 400], unit: '%' },
    { name: 'tiltDegrees', label: 'Tilt', values: [-8, -3, 0, 3, 8], unit: '°' },
    { name: 'cameraHardware', label: 'Controls', values: ['full', 'basic'] },
    { name: 'microphone', label: 'Microphone', values: ['builtIn', 'usb', 'bluetooth', 'call'] },
    { name: 'sound', label: 'Sound', values: ['speech', 'quiet', 'silent', 'clipping'] },
    {
      name: 'scannerTarget',
      label: 'Scanner sees',
      values: ['otherPhone', 'nothing', 'unrelatedCode', 'tamperedCode', 'newerVersionCode'],
    },
    { name: 'isCameraInterrupted', label: 'Interrupted' },
  ],
  Voice: [
    { name: 'reader', label: 'Reader', values: [...READER_BEHAVIORS] },
    {
      name: 'recognizer',
      label: 'Recognizer',
      values: ['working', 'crashing', 'languageMissing', 'languageUnsupported', 'phoneTooOld'],
    },
  ],
  System: [
    { name: 'platform', label: 'Platform', values: ['android', 'ios', 'ios26'] },
    { name: 'regionCode', label: 'Region', values: ['US', 'DE', 'JP'] },
    { name: 'screenSize', label: 'Screen', values: ['small', 'phone', 'tablet'] },
    { name: 'appState', label: 'App state', values: ['foreground', 'background', 'locked'] },
    {
      name: 'deniedPermission',
      label: 'Denied access',
      values: [null, 'camera', 'microphone', 'gallery', 'nearbyWifi', 'localNetwork', 'notifications'],
    },
    { name: 'isKeyboardShown', label: 'Keyboard' },
    { name: 'allowsScreenCapture', label: 'Allow mirroring' },
    { name: 'fault', label: 'Fault', values: [null, ...FAULTS] },
  ],
  Store: [
    { name: 'ownedProduct', label: 'Owns Pro', values: [null, 'yearly', 'lifetime'] },
    { name: 'storeBehavior', label: 'Answer', values: [...STORE_BEHAVIORS] },
    { name: 'offersTrial', label: 'Offers a trial' },
  ],
};

const VALUE_LABELS: Record<string, string> = {
  null: 'None',
  ios: 'iPhone',
  ios26: 'iPhone, iOS 26',
  usb: 'USB',
  adLib: 'Ad-lib',
  flickeringLamp: 'Lamp, 50 Hz',
  US: 'United States',
  DE: 'Germany',
  JP: 'Japan',
  call: 'On a call',
};

/** Turns `noNetwork` into "No network". */
export function formatConditionValue(value: unknown, unit = ''): string {
  if (typeof value === 'number') return `${value.toLocaleString('en')} ${unit}`.trim();
  const words = String(value)
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace('wifi', 'Wi-Fi');
  return VALUE_LABELS[String(value)] ?? words[0].toUpperCase() + words.slice(1);
}
