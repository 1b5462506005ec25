import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_MESSAGES } from '@/components/paywall/storeLabels';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { StoreOutcome } from '@/hooks/paywall/usePurchaseRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/styles/designTokens';

interface StoreOutcomeCardProps {
  outcome: StoreOutcome;
  /** Replaces the outcome's own title. */
  title?: string;
  action: Action;
}

export function StoreOutcomeCard({ outcome, title, action }: StoreOutcomeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, titleKey, messageKey } = OUTCOME_MESSAGES[outcome];
  useAnnouncement(t(messageKey));

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      <EmptyState isCompact icon={icon} title={title ?? t(titleKey)} message={t(messageKey)} primaryAction={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: radius.card },
});
