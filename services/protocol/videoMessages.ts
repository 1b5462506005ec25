import { z } from 'zod';

/** Messages from `VideoReceiver` to `VideoSender`. */
export const videoPayloadSchemas = {
  'decoder.state': z.object({ isFull: z.boolean() }),
  'video.pause': z.object({ isPaused: z.boolean() }),
  'keyframe.request': z.object({}),
};
