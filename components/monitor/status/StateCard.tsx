import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type Action } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { darkColors, radius, spacing } from '@/styles/designTokens';

interface StateCardProps {
  /** Without an icon, the card shows a spinner. */
  icon?: IconName;
  /** Replaces the icon or spinner, and shows on a compact card too. */
  headline?: ReactNode;
  title: string;
  /** One paragraph each. */
  messages: string[];
  /** The first is the main action. */
  actions?: Action[];
  /** For the space beside the teleprompter or a sheet: no graphic, and only the main action. */
  isCompact: boolean;
}

/** Explains why there is no live picture. Its text scrolls when space is short, and its actions stay visible. */
export function StateCard({ icon, headline, title, messages, actions = [], isCompact }: StateCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isWide = useIsLandscape() && isShortScreen;
  const hasGraphic = !headline && !isCompact && !(isShortScreen && actions.length > 1);
  const [mainAction, ...otherActions] = isCompact ? actions.slice(0, 1) : actions;

  useAnnouncement(title);

  return (
    <View
      style={[
        styles.card,
        isWide && actions.length > 1 && styles.wideCard,
        (isCompact || isShortScreen) && styles.compactCard,
        Boolean(headline) && styles.headlineCard,
      ]}
    >
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        {headline}
        {hasGraphic && <View style={styles.graphic}>{icon ? <IconTile icon={icon} size={56} /> : <Spinner />}</View>}
        <AppText role="heading" variant={isCompact || headline ? 'subtitle' : 'title'} isCentered>
          {title}
        </AppText>
        <View>
          {messages.map((message, index) => (
            <AppText key={index} variant="bodySmall" color="onSurfaceVariant" isCentered isTabular={!icon}>
              {message}
            </AppText>
          ))}
        </View>
      </ScrollView>
      {mainAction && (
        <View style={styles.actions}>
          <Button {...mainAction} isCompact={isCompact} style={isWide ? styles.action : styles.fullWidthAction} />
          {otherActions.map((action) => (
            <Button key={action.label} {...action} variant="text" style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 342,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: darkColors.surfaceContainer,
  },
  wideCard: { maxWidth: 420 },
  compactCard: { gap: spacing.md, padding: spacing.lg },
  headlineCard: { maxWidth: 420, padding: spacing.md },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.xs },
  graphic: { alignItems: 'center', paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
  fullWidthAction: { width: '100%' },
});
