import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { WarningCard } from '@/components/monitor/status/WarningCard';
import { Banner } from '@/components/ui/Banner';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/styles/designTokens';

/** Below this width, which occurs beside the teleprompter, the text needs the room of the icon and the action. */
const MIN_WIDTH_FOR_ICON_AND_ACTION = 270;

function PhotoThumbnail({ base64 }: { base64: string }): ReactElement {
  return (
    <Image testID="photo-thumbnail" source={{ uri: `data:image/jpeg;base64,${base64}` }} style={styles.thumbnail} />
  );
}

function Message({ message, width }: { message: MonitorMessage; width: number }): ReactElement {
  const { icon, headline, thumbnailBase64 } = message;
  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_ICON_AND_ACTION;
  const bannerProps = {
    message: message.message,
    action: isNarrow ? undefined : message.action,
    onDismiss: message.onDismiss,
  };

  if (headline !== undefined) return <WarningCard {...bannerProps} icon={icon} headline={headline} width={width} />;
  return (
    <Banner
      {...bannerProps}
      action={message.action}
      isNarrow={isNarrow}
      tone={message.tone}
      style={styles.banner}
      icon={isNarrow ? undefined : icon}
      leading={thumbnailBase64 ? <PhotoThumbnail base64={thumbnailBase64} /> : undefined}
    />
  );
}

interface MessageStackProps {
  messages: MonitorMessage[];
  /** The next message appears when a visible one ends. */
  maxVisibleCount: number;
}

export function MessageStack({ messages, maxVisibleCount }: MessageStackProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();

  return (
    <View style={[styles.stack, messages.length > 0 && styles.padded]} onLayout={handleLayout}>
      {messages.slice(0, maxVisibleCount).map((message) => (
        <Message key={message.id} message={message} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center', width: '100%', maxWidth: 660, gap: spacing.sm },
  banner: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  padded: { paddingVertical: spacing.xs },
  thumbnail: { width: 48, height: 48, marginStart: -spacing.sm, borderRadius: spacing.sm },
});
