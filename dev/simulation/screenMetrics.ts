import type { PhoneConditions } from '@/dev/simulation/conditions';

export interface ScreenMetrics {
  width: number;
  height: number;
  cornerRadius: number;
  insets: [top: number, right: number, bottom: number, left: number];
}

const SCREENS: Record<PhoneConditions['screenSize'], Record<'portrait' | 'landscape', ScreenMetrics>> = {
  small: {
    portrait: { width: 320, height: 568, cornerRadius: 4, insets: [20, 0, 0, 0] },
    landscape: { width: 568, height: 320, cornerRadius: 4, insets: [0, 0, 0, 0] },
  },
  phone: {
    portrait: { width: 390, height: 844, cornerRadius: 44, insets: [47, 0, 24, 0] },
    landscape: { width: 844, height: 390, cornerRadius: 44, insets: [0, 47, 16, 47] },
  },
  tablet: {
    portrait: { width: 820, height: 1180, cornerRadius: 18, insets: [24, 0, 20, 0] },
    landscape: { width: 1180, height: 820, cornerRadius: 18, insets: [24, 0, 16, 0] },
  },
};

export function getScreenMetrics(
  { screenSize, orientation, isKeyboardShown }: PhoneConditions,
  isRotationAllowed: boolean,
): ScreenMetrics {
  const isLandscape = orientation !== 'portrait' && (isRotationAllowed || screenSize === 'tablet');
  const screen = SCREENS[screenSize][isLandscape ? 'landscape' : 'portrait'];
  const [top, right, bottom, left] = screen.insets;
  return { ...screen, insets: [top, right, isKeyboardShown ? 0 : bottom, left] };
}
