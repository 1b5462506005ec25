import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/services/platform/RandomSource';

export const phoneRandom: RandomSource = {
  // Not `getRandomBytes`, which can fall back to Math.random in a development build.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => randomUUID(),
};
