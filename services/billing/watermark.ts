import type { Watermark } from '@/services/platform/CameraDevice';

/** The camera burns it into a free recording, and the monitor draws it in the same place. */
export const WATERMARK: Watermark = { text: 'Viewpair', fontSizeFraction: 0.04, marginFraction: 0.035, opacity: 0.8 };
