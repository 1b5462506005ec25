import { z } from 'zod';

export const SPEED_WPM_RANGE = { min: 60, max: 300 } as const;
export const FONT_PT_RANGE = { min: 24, max: 96 } as const;
export const LENS_EDGES = ['top', 'bottom', 'left', 'right'] as const;

export const prompterPrefsSchema = z.object({
  speedWpm: z.int().min(SPEED_WPM_RANGE.min).max(SPEED_WPM_RANGE.max).default(140),
  fontPt: z.int().min(FONT_PT_RANGE.min).max(FONT_PT_RANGE.max).default(32),
  mirrored: z.boolean().default(false),
  lastScriptId: z.string().nullable().default(null),
  lensEdge: z.enum(LENS_EDGES).default('top'),
});
export type PrompterPrefs = z.infer<typeof prompterPrefsSchema>;
