import { IDLE_CONNECTION, reduceConnection } from '@/services/session/reduceConnection';

const peer = { deviceId: 'peer', name: 'Pixel 9', platform: 'android' };
const session = { sessionId: 'first', peer };
const STATES = {
  idle: IDLE_CONNECTION,
  'camera advertising': { ...IDLE_CONNECTION, role: 'camera', phase: 'advertising' },
  'camera authenticated': { ...IDLE_CONNECTION, role: 'camera', phase: 'authenticated' },
  'camera live': { ...IDLE_CONNECTION, ...session, role: 'camera', phase: 'live' },
  'camera reconnecting': {
    ...IDLE_CONNECTION,
    ...session,
    role: 'camera',
    phase: 'reconnecting',
    reconnectEndsAtMs: 1,
  },
  'camera ended': { ...IDLE_CONNECTION, ...session, role: 'camera', phase: 'ended', endReason: 'limit' },
  'monitor connecting': { ...IDLE_CONNECTION, role: 'monitor', phase: 'connecting' },
  'monitor authenticated': { ...IDLE_CONNECTION, role: 'monitor', phase: 'authenticated' },
  'monitor live': { ...IDLE_CONNECTION, ...session, role: 'monitor', phase: 'live' },
  'monitor reconnecting': {
    ...IDLE_CONNECTION,
    ...session,
    role: 'monitor',
    phase: 'reconnecting',
    reconnectEndsAtMs: 1,
  },
  'monitor ended': { ...IDLE_CONNECTION, ...session, role: 'monitor', phase: 'ended', endReason: 'linkLost' },
  'monitor restarting': { ...IDLE_CONNECTION, ...session, role: 'monitor', phase: 'connecting', endReason: 'limit' },
};
const EVENT_FIELDS = { transport: 'usb', sessionId: 'second', peer, atMs: 5_000, reason: 'cameraLeft' };

test.each([
  ['idle', 'setupOpened', { role: 'camera', phase: 'advertising', transport: 'usb' }],
  ['idle', 'attemptStarted', { role: 'monitor', phase: 'connecting' }],
  ['camera advertising', 'transportSelected', { transport: 'usb' }],
  ['camera advertising', 'peerAuthenticated', { phase: 'authenticated' }],
  ['camera authenticated', 'linkLost', { phase: 'advertising' }],
  ['camera authenticated', 'sessionJoined', { phase: 'live', sessionId: 'second', peer, transport: 'usb' }],
  ['camera live', 'linkLost', { phase: 'reconnecting', reconnectEndsAtMs: 35_000 }],
  ['camera live', 'sessionEnded', { phase: 'ended', endReason: 'cameraLeft' }],
  ['camera reconnecting', 'reconnectWindowElapsed', { reconnectEndsAtMs: null }],
  ['camera ended', 'sessionJoined', { phase: 'live', sessionId: 'second', transport: 'usb', endReason: null }],
  ['camera ended', 'setupOpened', { phase: 'advertising', sessionId: null, transport: 'usb', endReason: null }],
  ['camera ended', 'roleLeft', IDLE_CONNECTION],
  ['monitor connecting', 'peerAuthenticated', { phase: 'authenticated' }],
  ['monitor connecting', 'attemptEnded', IDLE_CONNECTION],
  ['monitor authenticated', 'attemptEnded', IDLE_CONNECTION],
  ['monitor live', 'linkLost', { phase: 'reconnecting', reconnectEndsAtMs: 35_000 }],
  ['monitor live', 'roleLeft', IDLE_CONNECTION],
  ['monitor reconnecting', 'retriesRestarted', { reconnectEndsAtMs: 35_000 }],
  [
    'monitor reconnecting',
    'sessionJoined',
    { phase: 'live', sessionId: 'second', transport: 'usb', reconnectEndsAtMs: null },
  ],
  ['monitor reconnecting', 'sessionEnded', { phase: 'ended', endReason: 'cameraLeft', reconnectEndsAtMs: null }],
  ['monitor ended', 'retriesRestarted', { phase: 'reconnecting', endReason: null, reconnectEndsAtMs: 35_000 }],
  ['monitor ended', 'attemptStarted', { phase: 'connecting' }],
  ['monitor restarting', 'attemptEnded', { phase: 'ended' }],
])('%s with %s changes %j', (stateName, type, expectedChanges) => {
  const state = STATES[stateName];

  expect(reduceConnection(state, { ...EVENT_FIELDS, type })).toEqual({ ...state, ...expectedChanges });
});

test.each([
  ['idle', 'sessionJoined'],
  ['idle', 'linkLost'],
  ['idle', 'sessionEnded'],
  ['camera advertising', 'attemptStarted'],
  ['camera authenticated', 'attemptEnded'],
  ['camera live', 'setupOpened'],
  ['camera live', 'transportSelected'],
  ['camera live', 'reconnectWindowElapsed'],
  ['camera reconnecting', 'peerAuthenticated'],
  ['camera reconnecting', 'linkLost'],
  ['camera reconnecting', 'retriesRestarted'],
  ['camera ended', 'sessionEnded'],
  ['camera ended', 'attemptStarted'],
  ['monitor connecting', 'attemptStarted'],
  ['monitor authenticated', 'linkLost'],
  ['monitor live', 'attemptEnded'],
  ['monitor live', 'retriesRestarted'],
  ['monitor ended', 'setupOpened'],
])('%s ignores %s', (stateName, type) => {
  expect(reduceConnection(STATES[stateName], { ...EVENT_FIELDS, type })).toBe(STATES[stateName]);
});
