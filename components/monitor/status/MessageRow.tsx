import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/monitor/status/Headline';
import { PhotoThumbnail } from '@/components/monitor/status/PhotoThumbnail';
import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { AppText } from '@/components/ui/AppText';
import { TONE_ROLES } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { liveThemeColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** The buttons show where they leave this much to the text. */
const MIN_TEXT_WIDTHS = { headline: 290, sentence: 110 };
const MAX_ACTION_WIDTH = 124;
const MIN_WIDTH_FOR_ICON = 230;
const MIN_WIDTH_FOR_HEADLINE_AND_SENTENCE = 470;

interface MessageRowProps {
  message: MonitorMessage;
  width: number;
  /** Shows the whole message. */
  onOpen(): void;
}

/** As much of a message as fits in one row: its headline or sentence first, and then its buttons. */
export function MessageRow({ message, width, onOpen }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { message: sentence, icon, tone, headline, thumbnailBase64, action, onDismiss } = message;
  const roles = TONE_ROLES[tone];
  const buttonsWidth = (action ? MAX_ACTION_WIDTH : 0) + (onDismiss ? MIN_TOUCH_SIZE : 0);
  const hasButtons = width - buttonsWidth >= MIN_TEXT_WIDTHS[headline === undefined ? 'sentence' : 'headline'];
  const textWidth = hasButtons ? width - buttonsWidth : width;
  const hasSentence = headline === undefined || textWidth >= MIN_WIDTH_FOR_HEADLINE_AND_SENTENCE;

  function renderLeading(): ReactElement | null {
    if (headline !== undefined) return <Headline icon={icon} text={headline} style={styles.headline} />;
    if (thumbnailBase64) return <PhotoThumbnail base64={thumbnailBase64} />;
    return textWidth >= MIN_WIDTH_FOR_ICON ? <Icon name={icon} size={22} color={liveThemeColors[roles.icon]} /> : null;
  }

  return (
    <View role="alert" style={[styles.row, { backgroundColor: liveThemeColors[roles.container] }]}>
      <PressableSurface aria-label={sentence} onPress={() => onOpen()} style={styles.summary}>
        {renderLeading()}
        {hasSentence && (
          <AppText variant="bodySmall" color={roles.text} numberOfLines={3} style={styles.sentence}>
            {sentence}
          </AppText>
        )}
        {!(hasSentence && hasButtons) && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" color={liveThemeColors[roles.text]} />
          </View>
        )}
      </PressableSurface>
      {hasButtons && action && (
        <Button {...action} variant="text" color={roles.action} isCompact style={styles.action} />
      )}
      {hasButtons && onDismiss && (
        <IconButton icon="close" label={t('common.dismiss')} diameter={36} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.xs,
    paddingStart: spacing.md,
    borderRadius: radius.control,
  },
  headline: { flex: 3 },
  sentence: { flex: 2, marginEnd: spacing.xs },
  // The glyph has margins of its own, and a long headline needs the width.
  chevron: { marginStart: -spacing.md, marginEnd: -spacing.xs },
  action: { maxWidth: MAX_ACTION_WIDTH, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
