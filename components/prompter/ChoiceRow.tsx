import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ScriptTitle } from '@/components/ui/ScriptTitle';
import { useRevealRow } from '@/components/ui/SheetScrollView';
import { darkColors, liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

interface ChoiceRowProps {
  title: string;
  details: ReactNode;
  isSelected: boolean;
  trailing?: ReactNode;
  onPress(): void;
}

/** A script or a section in a list. The sheet opens on the selected row. */
export function ChoiceRow({ title, details, isSelected, trailing, onPress }: ChoiceRowProps): ReactElement {
  const revealRow = useRevealRow();

  return (
    <View onLayout={isSelected ? revealRow : undefined} style={[styles.row, isSelected && styles.selectedRow]}>
      <PressableSurface role="radio" aria-checked={isSelected} onPress={() => onPress()} style={styles.option}>
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? darkColors.primary : darkColors.outline}
        />
        <View style={styles.texts}>
          <ScriptTitle title={title} variant="subtitle" />
          {details}
        </View>
      </PressableSurface>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  selectedRow: { backgroundColor: liveColors.control },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
