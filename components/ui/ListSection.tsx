import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/styles/designTokens';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A heading over a tonal card, with a divider between its children. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="labelLarge" color="primary" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.surfaceContainerHighest }]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
