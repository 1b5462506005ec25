import { randomBytes, randomUUID } from 'node:crypto';

import type { RandomSource } from '@/services/device/RandomSource';

export const nodeRandom: RandomSource = {
  createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
};
