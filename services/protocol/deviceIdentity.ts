import { z } from 'zod';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export const MAX_DEVICE_NAME_LENGTH = 40;
export const deviceNameSchema = z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH);

/** Control characters, line breaks, and the marks and overrides that change the direction of the text around them. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;
const FALLBACK_PEER_NAME = 'Viewpair';

export function removeUnsafeCharacters(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, '');
}

/** Accepts any text, and makes it safe to show inside a sentence. */
export const peerNameSchema = z.string().overwrite((name) => {
  const characters = Array.from(removeUnsafeCharacters(name).trim());
  return characters.slice(0, MAX_DEVICE_NAME_LENGTH).join('') || FALLBACK_PEER_NAME;
});

/** Null for a platform that this version does not know. */
export const peerPlatformSchema = z.enum(PHONE_PLATFORMS).nullable().catch(null);
