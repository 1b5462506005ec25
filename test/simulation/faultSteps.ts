import * as fc from 'fast-check';

const role = fc.constantFrom('camera', 'monitor');

const command = fc.record({
  kind: fc.constant('command'),
  name: fc.constantFrom(
    'startRecording',
    'startRecording',
    'startRecording',
    'stopRecording',
    'retakeRecording',
    'takePhoto',
    'cancelCountdown',
  ),
});

const settingsChange = fc.record({
  kind: fc.constant('settings'),
  changes: fc.constantFrom(
    { zoom: 3 },
    { iso: 800 },
    { resolution: '4K' },
    { resolution: '720p' },
    { fps: 60 },
    { timerSec: 3 },
    { timerSec: 0 },
  ),
});

const linkFault = fc.oneof(
  fc.record({ kind: fc.constant('dropAfterBytes'), byteCount: fc.nat(3_000), isDroppedFirst: fc.boolean() }),
  fc.record({ kind: fc.constant('halfOpen') }),
  fc.record({ kind: fc.constant('outage'), role, durationMs: fc.constantFrom(100, 4_000, 40_000) }),
);

const statusChange = fc.record({
  kind: fc.constant('status'),
  changes: fc.oneof(
    fc.record({ thermalLevel: fc.constantFrom(0, 0, 2, 3) }),
    fc.record({ storageFreeMb: fc.constantFrom(48_000, 48_000, 400, 100) }),
    fc.record({ batteryPercent: fc.constantFrom(80, 80, 6, 4), isCharging: fc.boolean() }),
  ),
});

const nativeFault = fc.oneof(
  fc.record({
    kind: fc.constant('failCall'),
    method: fc.constantFrom(
      'startCapture',
      'stopCapture',
      'limitFrameRate',
      'applyControls',
      'startRecording',
      'stopRecording',
      'takePhoto',
    ),
  }),
  fc.record({ kind: fc.constant('repairCalls') }),
  fc.record({ kind: fc.constant('interruption'), isInterrupted: fc.boolean() }),
  fc.record({ kind: fc.constant('recorderError') }),
);

const userEvent = fc.record({ kind: fc.constantFrom('restart', 'disconnect', 'purchase', 'foreground'), role });

const suspension = fc.record({
  kind: fc.constant('suspension'),
  role,
  durationMs: fc.constantFrom(2_000, 40_000),
  isForegroundEventFirst: fc.boolean(),
});

/** Short waits overlap a step with the previous one's messages and native calls. */
const waitMs = fc.oneof(fc.nat(60), fc.nat(600), fc.nat(5_000));

const action = fc.oneof(
  { weight: 24, arbitrary: command },
  { weight: 8, arbitrary: settingsChange },
  { weight: 10, arbitrary: linkFault },
  { weight: 8, arbitrary: statusChange },
  { weight: 6, arbitrary: nativeFault },
  { weight: 6, arbitrary: userEvent },
  { weight: 2, arbitrary: suspension },
  { weight: 10, arbitrary: fc.record({ kind: fc.constant('reconnect') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('approachDeadline'), remainingMs: fc.nat(3_000) }) },
);

export const scenarioArbitrary = fc.record({
  transport: fc.constantFrom('wifi', 'wifi', 'direct', 'usb'),
  linkDelayMs: fc.constantFrom(0, 5, 40),
  callDurationMs: fc.constantFrom(0, 20, 300),
  startsRecording: fc.constantFrom(true, true, true, false),
  failsSaves: fc.constantFrom(false, false, false, true),
  steps: fc.array(fc.record({ action, waitMs }), { minLength: 1, maxLength: 25, size: 'max' }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type FaultAction = Scenario['steps'][number]['action'];
