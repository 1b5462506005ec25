import { randomBytes, randomUUID } from 'node:crypto';

import type { RandomSource } from '@/services/platform/RandomSource';

export const nodeRandom: RandomSource = {
  createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
};
