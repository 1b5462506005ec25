import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radius, spacing, type ColorRole } from '@/styles/designTokens';

export type BannerTone = 'neutral' | 'success' | 'caution' | 'error';

const MIN_REGULAR_WINDOW_WIDTH = 360;
/** In a narrow window, a longer action, or one beside Dismiss, moves under the message. */
const MAX_SHORT_ACTION_LENGTH = 10;

export const TONE_ROLES: Record<BannerTone, Record<'container' | 'icon' | 'text' | 'action', ColorRole>> = {
  neutral: { container: 'surfaceContainerHighest', icon: 'onSurface', text: 'onSurface', action: 'primary' },
  success: { container: 'surfaceContainerHighest', icon: 'success', text: 'onSurface', action: 'primary' },
  error: { container: 'surfaceContainerHighest', icon: 'error', text: 'onSurface', action: 'primary' },
  caution: {
    container: 'cautionSurface',
    icon: 'onCautionSurface',
    text: 'onCautionSurface',
    action: 'onCautionSurface',
  },
};

export interface BannerProps {
  message: string;
  icon?: IconName;
  /** Shown before the message, such as a thumbnail. */
  leading?: ReactElement;
  tone?: BannerTone;
  action?: Action;
  onDismiss?(): void;
  /** Square corners, for a banner that spans the screen. */
  isFullBleed?: boolean;
  /** Puts the action under the message, in a column that is too narrow for both. */
  isNarrow?: boolean;
  /** False where another component announces the message. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A message that blocks nothing. A screen reader announces it when it appears. */
export function Banner({
  message,
  icon,
  leading,
  tone = 'caution',
  action,
  onDismiss,
  isFullBleed,
  isNarrow = false,
  isAnnounced = true,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const roles = TONE_ROLES[tone];
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const hasWideActions = onDismiss !== undefined || (action?.label.length ?? 0) > MAX_SHORT_ACTION_LENGTH;
  const isStacked = action !== undefined && (isNarrow || isLargeText || (isNarrowWindow && hasWideActions));
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stackedBanner,
        !isFullBleed && styles.rounded,
        { backgroundColor: colors[roles.container] },
        style,
      ]}
    >
      <View accessible role="alert" style={[styles.content, isStacked ? styles.fullWidth : styles.fill]}>
        {leading ?? (icon && <Icon name={icon} size={22} color={colors[roles.icon]} />)}
        <AppText variant="bodySmall" color={roles.text} style={styles.fill}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} variant="text" color={roles.action} isCompact style={!isStacked && styles.inlineAction} />
      )}
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} diameter={36} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
  rounded: { borderRadius: radius.control },
  stackedBanner: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingStart: spacing.md,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  inlineAction: { maxWidth: '40%' },
});
