import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreWaitingBanner } from '@/components/paywall/StoreWaitingBanner';
import { useColors } from '@/hooks/useColors';
import { PRODUCT_IDS } from '@/services/platform/Billing';
import { radius, spacing, typography } from '@/styles/designTokens';

/** Has the size of `PurchaseForm`, so that nothing moves when the prices arrive. */
export function PurchaseFormSkeleton({ onCancel }: { onCancel(): void }): ReactElement {
  const colors = useColors();
  const shapeStyle = { backgroundColor: colors.surfaceContainerHighest, borderRadius: radius.full };

  return (
    <>
      <View style={styles.plans}>
        {PRODUCT_IDS.map((productId) => (
          <View key={productId} style={[styles.plan, { backgroundColor: colors.surfaceContainer }]}>
            <View style={[shapeStyle, styles.radio]} />
            <View style={styles.texts}>
              <View style={[shapeStyle, styles.title]} />
              <View style={[shapeStyle, styles.summary]} />
            </View>
            <View style={[shapeStyle, styles.price]} />
          </View>
        ))}
      </View>
      <StoreWaitingBanner onCancel={onCancel} />
      <View style={styles.terms} />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 72,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  radio: { width: 22, height: 22 },
  texts: { flex: 1, gap: spacing.sm },
  title: { width: 64, height: 14 },
  summary: { width: 92, height: 10 },
  price: { width: 76, height: 20 },
  terms: { height: 2 * typography.caption.lineHeight },
});
