import { isDeepStrictEqual } from 'node:util';

import type { TestPhone } from '@/test/createTestPhone';

const EXACT_FIELDS = [
  'connectionState',
  'sessionId',
  'proActive',
  'captureState',
  'settings',
  'recordingPhase',
  'takeNumber',
  'lastRecording',
] as const;
const TIME_FIELDS = ['recordingStartedAtMs', 'freeEndsAtMs'] as const;
const MAX_TIME_DIFFERENCE_MS = 500;

/** Lists where the monitor, the camera and its hardware differ from one live session. */
export function findDisagreements(camera: TestPhone, monitor: TestPhone): string[] {
  const [cameraSession, monitorSession] = [camera.getSession(), monitor.getSession()];
  const disagreements: string[] = [];
  for (const field of EXACT_FIELDS) {
    if (isDeepStrictEqual(cameraSession[field], monitorSession[field])) continue;
    disagreements.push(`${field} differs: ${JSON.stringify([cameraSession[field], monitorSession[field]])}`);
  }
  for (const field of TIME_FIELDS) {
    const differenceMs = (monitorSession[field] ?? 0) - (cameraSession[field] ?? 0);
    if (Math.abs(differenceMs) > MAX_TIME_DIFFERENCE_MS) disagreements.push(`${field} differs by ${differenceMs} ms`);
  }

  const { connectionState, recordingPhase } = monitorSession;
  const { isRecording } = camera.fakes.camera;
  if (isRecording !== (recordingPhase === 'recording')) {
    disagreements.push(`recordingPhase is ${recordingPhase} while isRecording is ${isRecording}`);
  }
  if (connectionState !== 'live') disagreements.push(`the monitor is ${connectionState}`);
  if (monitor.stores.video.getState().isStale) disagreements.push('the picture is stale');
  return disagreements;
}
