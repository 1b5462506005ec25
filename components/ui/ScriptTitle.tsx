import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { getTextDirection } from '@/services/scripts/textDirection';
import type { ColorRole, TextVariant } from '@/styles/designTokens';

interface ScriptTitleProps {
  title: string;
  variant: TextVariant;
  color?: ColorRole;
}

/** One line in the title's own direction, so that a long title is truncated at its end in every interface language. */
export function ScriptTitle({ title, variant, color }: ScriptTitleProps): ReactElement {
  return (
    <DirectionView direction={getTextDirection(title)} style={styles.title}>
      <AppText variant={variant} color={color} numberOfLines={1}>
        {title}
      </AppText>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, alignSelf: 'flex-start', maxWidth: '100%' },
});
