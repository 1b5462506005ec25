import { z } from 'zod';

import type { SavedVideo } from '@/services/platform/CameraDevice';
import { trackFormatSchema } from '@/services/protocol/takeMessages';

const receiptSchema = z.object({
  version: z.literal(1),
  galleryUri: z.string(),
  readableUri: z.string(),
  fileName: z.string(),
  trackFormat: trackFormatSchema,
  durationMs: z.number(),
  audioDurationMs: z.number(),
});

/** `text` was stored by modules/media/ios/Recording/VideoReceipt.swift, in this release or an earlier one. */
export function parseVideoReceipt(text: string): SavedVideo {
  return receiptSchema.parse(JSON.parse(text));
}
