import { darkColors, lightColors, liveColors, liveThemeColors } from '@/styles/designTokens';

const SURFACES = ['surface', 'surfaceContainer', 'surfaceContainerHighest', 'sheet'];
const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'caution', 'error'];
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_ROLES.map((textRole) => [textRole, surface])),
  ['onSurfaceMuted', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['primaryContainer', 'primary'],
  ['onCautionSurface', 'cautionSurface'],
  ['onError', 'error'],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOverWhite(rgbaColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  const channels = [red, green, blue].map((channel) => Math.round(channel * alpha + 255 * (1 - alpha)));
  return `#${Buffer.from(channels).toString('hex')}`;
}

test('getContrast gives the known 4.54:1 for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['live', liveThemeColors],
])('%s colors', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5:1', (textRole, surfaceRole) => {
    expect(getContrast(colors[textRole], colors[surfaceRole])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('outline on %s has a contrast of 3:1', (surfaceRole) => {
    expect(getContrast(colors.outline, colors[surfaceRole])).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['onBackground', 'recordingSurface'],
  ['onBackground', 'control'],
  ['amber', 'control'],
  ['onAmber', 'amber'],
])('liveColors.%s on %s has a contrast of 4.5:1', (textRole, surfaceRole) => {
  expect(getContrast(liveColors[textRole], liveColors[surfaceRole])).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['onBackground', 'scrim'],
  ['onBackground', 'areaScrim'],
  ['amber', 'scrim'],
  ['amber', 'areaScrim'],
])('liveColors.%s on %s over a white picture has a contrast of 4.5:1', (textRole, scrimRole) => {
  expect(getContrast(liveColors[textRole], blendOverWhite(liveColors[scrimRole]))).toBeGreaterThanOrEqual(4.5);
});

test.each(['onSurfaceVariant', 'primary', 'success'])(
  '%s on a gradient over a white wall has a contrast of 4.5:1',
  (textRole) => {
    expect(getContrast(liveThemeColors[textRole], blendOverWhite(liveColors.areaScrim))).toBeGreaterThanOrEqual(4.5);
  },
);
