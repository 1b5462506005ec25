import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { PEAK_COLOR_CHANNELS } from '@/services/overlays/activeOverlays';
import { PEAK_COLORS, type OverlayPrefs } from '@/services/preferences/preferenceSchemas';
import { liveColors, MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

const COLOR_NAME_KEYS = {
  green: 'monitor.tools.colors.green',
  red: 'monitor.tools.colors.red',
  blue: 'monitor.tools.colors.blue',
  yellow: 'monitor.tools.colors.yellow',
} as const;

interface PeakColorPickerProps {
  value: OverlayPrefs['peakColor'];
  onChange(value: OverlayPrefs['peakColor']): void;
}

export function PeakColorPicker({ value, onChange }: PeakColorPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('monitor.tools.peakingColor')} style={styles.group}>
      {PEAK_COLORS.map((color) => (
        <PressableSurface
          key={color}
          role="radio"
          aria-label={t(COLOR_NAME_KEYS[color])}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.option}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: `rgb(${PEAK_COLOR_CHANNELS[color].join(', ')})` }]} />
          </View>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.full, borderColor: 'transparent' },
  selectedRing: { borderColor: liveColors.onBackground },
  swatch: { width: 22, height: 22, borderRadius: radius.full },
});
