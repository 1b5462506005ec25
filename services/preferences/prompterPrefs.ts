import { z } from 'zod';

import { clampToRange } from '@/services/math/clampToRange';

export const SPEED_WPM_RANGE = { min: 60, max: 300, step: 10 } as const;
export const FONT_PT_RANGE = { min: 24, max: 96, step: 4 } as const;
export const LENS_EDGES = ['top', 'bottom', 'left', 'right'] as const;
/** A physical side of the screen, also in a right-to-left interface. */
export type LensEdge = (typeof LENS_EDGES)[number];

export const prompterPrefsSchema = z.object({
  speedWpm: z.int().min(SPEED_WPM_RANGE.min).max(SPEED_WPM_RANGE.max).default(140),
  fontPt: z.int().min(FONT_PT_RANGE.min).max(FONT_PT_RANGE.max).default(32),
  mirrored: z.boolean().default(false),
  lastScriptId: z.string().nullable().default(null),
  portraitLensEdge: z.enum(LENS_EDGES).default('top'),
  landscapeLensEdge: z.enum(LENS_EDGES).default('left'),
  followsRecording: z.boolean().default(true),
  pacing: z.enum(['steady', 'pauseWithVoice', 'followVoice']).default('steady'),
  usesBeamSplitter: z.boolean().default(false),
  isFlippedVertically: z.boolean().default(false),
  /** The value of `mirrored` when beam-splitter mode was last turned off. */
  wasMirroredInBeamSplitter: z.boolean().optional(),
});
export type PrompterPrefs = z.infer<typeof prompterPrefsSchema>;
export type Pacing = PrompterPrefs['pacing'];

/** Version 1 had the switch `followsVoice`, for Pause when I pause. */
export const prompterPrefsVersion1Schema = prompterPrefsSchema
  .extend({ followsVoice: z.boolean().default(false) })
  .transform(({ followsVoice, ...prefs }): PrompterPrefs => ({
    ...prefs,
    pacing: followsVoice ? 'pauseWithVoice' : 'steady',
  }));

/** The vertical flip applies only in beam-splitter mode. */
export function getVerticalScale({ usesBeamSplitter, isFlippedVertically }: PrompterPrefs): 1 | -1 {
  return usesBeamSplitter && isFlippedVertically ? -1 : 1;
}

/** Most glass needs the horizontal flip, so the mode starts with it unless only the vertical flip was chosen. */
export function isMirroredInBeamSplitter(prefs: PrompterPrefs): boolean {
  return prefs.wasMirroredInBeamSplitter ?? (prefs.mirrored || !prefs.isFlippedVertically);
}

export interface SteppedRange {
  min: number;
  max: number;
  step: number;
}

export function stepValue(value: number, stepCount: number, range: SteppedRange): number {
  return clampToRange(value + stepCount * range.step, range);
}
