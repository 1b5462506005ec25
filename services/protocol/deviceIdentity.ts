import { z } from 'zod';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export const MAX_DEVICE_NAME_LENGTH = 40;
export const deviceNameSchema = z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH);
