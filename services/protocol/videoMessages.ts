import { z } from 'zod';

/** Messages from `VideoReceiver` to `VideoSender`. */
export const videoPayloadSchemas = {
  'video.ack': z.object({ receivedSeq: z.int(), consumedSeq: z.int() }),
  'keyframe.request': z.object({}),
};
