export const lightColors = {
  primary: '#5145CD',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4DFFF',
  onPrimaryContainer: '#1B1263',
  surface: '#FCF8FF',
  onSurface: '#1C1B20',
  onSurfaceVariant: '#47464F',
  onSurfaceMuted: '#6B6974',
  surfaceContainer: '#F0ECF6',
  surfaceContainerHighest: '#E5E1EC',
  sheet: '#F7F2FC',
  outline: '#787680',
  outlineVariant: '#C8C5D0',
  success: '#146C2E',
  caution: '#7A5200',
  cautionSurface: '#FFE2B8',
  onCautionSurface: '#3D2800',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  cue: '#00598A',
  cueSurface: '#DDF0FF',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  primary: '#C6C0FF',
  onPrimary: '#251A80',
  primaryContainer: '#3D33A8',
  onPrimaryContainer: '#E4DFFF',
  surface: '#131318',
  onSurface: '#E5E1E9',
  onSurfaceVariant: '#C8C5D0',
  onSurfaceMuted: '#928F99',
  surfaceContainer: '#201F26',
  surfaceContainerHighest: '#34333C',
  sheet: '#18171D',
  outline: '#928F99',
  outlineVariant: '#47464F',
  success: '#7EDC93',
  caution: '#FFC860',
  cautionSurface: '#4A3200',
  onCautionSurface: '#FFE2B8',
  error: '#FFB4AB',
  onError: '#690005',
  cue: '#8FD3FF',
  cueSurface: '#12303F',
};

/** Black at this opacity gives text a contrast of 4.5:1 over a white picture. */
export const AREA_SCRIM_OPACITY = 0.7;

/** Colors on and around the picture. They are the same in both themes. */
export const liveColors = {
  background: '#000000',
  onBackground: '#FFFFFF',
  /** Behind a control. It darkens the picture as much as `areaScrim`, but stays visible on the black letterbox. */
  scrim: 'rgba(30, 29, 36, 0.8)',
  /** Over a large area of the picture. */
  areaScrim: `rgba(0, 0, 0, ${AREA_SCRIM_OPACITY})`,
  /** Darker, so that the script's dimmed lines keep their contrast over a white picture. */
  scriptScrim: 'rgba(0, 0, 0, 0.8)',
  sheet: darkColors.sheet,
  control: '#26252C',
  /** The empty part of a meter or a scale over the picture. */
  track: 'rgba(255, 255, 255, 0.3)',
  recording: '#FF3B30',
  /** Darker than `recording`, so that white text on it has a contrast of 4.5:1. */
  recordingSurface: '#D92D24',
  /** Emphasized words in the teleprompter. */
  emphasis: '#FFF176',
  amber: darkColors.caution,
  onAmber: lightColors.onCautionSurface,
} as const;

/** The dark roles on black, for Scan, the live screens and the teleprompter. */
export const liveThemeColors: Colors = {
  ...darkColors,
  surface: liveColors.background,
  onSurface: liveColors.onBackground,
};

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';
export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.56)';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const motion = { pressMs: 150, sheetMs: 250 } as const;

export const ICON_FONT_FAMILY = 'MaterialIcons-Regular';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { weight: 'semibold', fontSize: 76, lineHeight: 88 },
  clock: { weight: 'bold', fontSize: 56, lineHeight: 68 },
  /** Its capitals are 4.4 mm tall, which normal sight (5 minutes of arc) reads from three metres. */
  distant: { weight: 'bold', fontSize: 36, lineHeight: 42 },
  headline: { weight: 'bold', fontSize: 28, lineHeight: 34 },
  title: { weight: 'semibold', fontSize: 22, lineHeight: 28 },
  subtitle: { weight: 'semibold', fontSize: 16, lineHeight: 24 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 24 },
  bodySmall: { weight: 'regular', fontSize: 14, lineHeight: 20 },
  labelLarge: { weight: 'semibold', fontSize: 14, lineHeight: 20 },
  label: { weight: 'semibold', fontSize: 12, lineHeight: 16 },
  caption: { weight: 'regular', fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export const MIN_TOUCH_SIZE = 48;
export const SECTION_LABEL_HEIGHT = 24;
export const MAX_CONTENT_WIDTH = 600;
export const DISABLED_OPACITY = 0.38;
export const MAX_FONT_SCALE = 2;
export const MAX_LIVE_FONT_SCALE = 1.3;
export const MIN_REGULAR_WINDOW_HEIGHT = 700;
