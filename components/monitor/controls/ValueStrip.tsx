import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useControlDisplay } from '@/hooks/monitor/useControlDisplay';
import { useFormatters } from '@/hooks/useFormatters';
import type { RulerControl } from '@/services/controls/rulerStops';
import { darkColors, DISABLED_OPACITY, liveColors, MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

const MODE_LABEL_KEYS = {
  auto: 'monitor.controls.auto',
  locked: 'monitor.controls.locked',
  manual: 'monitor.controls.manual',
  disabled: 'common.off',
} as const;

interface ValueButtonProps {
  control: RulerControl;
  isSelected: boolean;
  onPress(): void;
}

function ValueButton({ control, isSelected, onPress }: ValueButtonProps): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { mode, shortName, fullName, valueText } = useControlDisplay(control);
  const modeLabel = t(MODE_LABEL_KEYS[mode]);

  return (
    <PressableSurface
      aria-label={joinDetails(valueText === modeLabel ? [fullName, modeLabel] : [fullName, valueText, modeLabel])}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <View style={[styles.content, mode === 'disabled' && styles.disabled]}>
        <View style={styles.nameRow}>
          <AppText
            variant="caption"
            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={styles.name}
          >
            {shortName}
          </AppText>
          {mode === 'locked' && <Icon name="lock" size={11} color={liveColors.amber} />}
          {mode === 'manual' && <View style={styles.manualMarker} />}
        </View>
        {/* In a right-to-left view, Android would draw "+0.3" as "0.3+". */}
        <DirectionView direction="ltr">
          <AppText
            variant="labelLarge"
            color={mode === 'manual' ? 'caution' : 'onSurface'}
            isTabular
            numberOfLines={1}
            style={styles.value}
          >
            {valueText}
          </AppText>
        </DirectionView>
      </View>
    </PressableSurface>
  );
}

interface ValueStripProps {
  controls: RulerControl[];
  selectedControl?: RulerControl | null;
  onSelect(control: RulerControl): void;
}

/** The camera's current values. A manual one is amber with a dot, and a locked one has a padlock. */
export function ValueStrip({ controls, selectedControl, onSelect }: ValueStripProps): ReactElement {
  return (
    <View style={styles.strip}>
      {controls.map((control) => (
        <ValueButton
          key={control}
          control={control}
          isSelected={control === selectedControl}
          onPress={() => onSelect(control)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: darkColors.primaryContainer },
  // As wide as the longest value, so that only a long name widens a button and a changing value moves nothing.
  content: { alignItems: 'center', minWidth: 52 },
  disabled: { opacity: DISABLED_OPACITY },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  // Fixed line heights keep Latin text level with the taller scripts beside it.
  name: { flexShrink: 1, lineHeight: 19 },
  manualMarker: { width: 4, height: 4, borderRadius: radius.full, backgroundColor: liveColors.amber },
  value: { fontSize: 15, lineHeight: 22 },
});
