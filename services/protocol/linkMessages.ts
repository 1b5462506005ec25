import { z } from 'zod';

/** Messages that a `PeerConnection` handles itself. */
export const linkPayloadSchemas = {
  ping: z.object({ sentAtMs: z.number() }),
  pong: z.object({ pingSentAtMs: z.number(), repliedAtMs: z.number() }),
};
