import { randomUUID } from 'node:crypto';

import type { TakeLabel, TakeReport } from '@/services/protocol/takeMessages';

export function createTakeReport(label: Partial<TakeLabel> = {}, changes: Partial<TakeReport> = {}): TakeReport {
  return {
    id: randomUUID(),
    label: { namePrefix: 'Viewpair', takeNumber: 1, position: null, replacedTakeId: null, ...label },
    status: 'saved',
    fileName: 'Viewpair_T01_20270115-1200.mp4',
    startedAt: '2027-01-15T12:00:00.000Z',
    durationMs: 10_000,
    resolution: '1080p',
    fps: 30,
    trackFormat: { width: 1920, height: 1080, rotationDegrees: 0, audioChannelCount: 2, audioSampleRateHz: 48_000 },
    endReason: 'user',
    faults: [],
    ...changes,
  };
}
