import type { StreamFormat } from '@/services/platform/VideoSource';
import type { Resolution } from '@/services/protocol/cameraSettings';

/** The monitor reads this table for its badges and the camera enforces it. Recording and photos are never gated. */
const FEATURE_TIERS = {
  frameRate: 'free',
  antiFlicker: 'free',
  grid: 'free',
  videoFlip: 'free',
  zoom: 'pro',
  stabilization: 'pro',
  exposure: 'pro',
  focus: 'pro',
  whiteBalance: 'pro',
  timer: 'pro',
  looks: 'pro',
  resolution4K: 'pro',
  zebra: 'pro',
  peaking: 'pro',
  magnifier: 'pro',
  histogram: 'pro',
  falseColor: 'pro',
  safeArea: 'pro',
  cropGuide: 'pro',
  voicePacing: 'pro',
  roughCut: 'pro',
} as const satisfies Record<string, 'free' | 'pro'>;

export type Feature = keyof typeof FEATURE_TIERS;

/** Null means unlimited. */
interface TierLimits {
  sessionDurationMs: number | null;
  prompterWordCount: number | null;
  mirrorShortSidePx: StreamFormat['shortSidePx'];
  isWatermarked: boolean;
}

export const FREE_LIMITS = {
  sessionDurationMs: 10 * 60_000,
  prompterWordCount: 150,
  mirrorShortSidePx: 720,
  isWatermarked: true,
} as const satisfies TierLimits;

const PRO_LIMITS: TierLimits = {
  sessionDurationMs: null,
  prompterWordCount: null,
  mirrorShortSidePx: 1080,
  isWatermarked: false,
};

export function isFeatureLocked(feature: Feature, isPro: boolean): boolean {
  return !isPro && FEATURE_TIERS[feature] === 'pro';
}

export function isResolutionLocked(resolution: Resolution, isPro: boolean): boolean {
  return resolution === '4K' && isFeatureLocked('resolution4K', isPro);
}

export function getTierLimits(isPro: boolean): TierLimits {
  return isPro ? PRO_LIMITS : FREE_LIMITS;
}
