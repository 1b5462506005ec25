import { z } from 'zod';

import { durationMsSchema } from '@/services/protocol/tolerantSchemas';

/** Messages that a `PeerConnection` handles itself. */
export const linkPayloadSchemas = {
  ping: z.object({ sentAtMs: durationMsSchema }),
  pong: z.object({ pingSentAtMs: durationMsSchema, repliedAtMs: durationMsSchema }),
};
