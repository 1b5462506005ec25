import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { Banner } from '@/components/ui/Banner';
import { useLayoutSize } from '@/hooks/monitor/useLayoutSize';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/styles/designTokens';

/** Below this width, which occurs beside the teleprompter, the text needs the room of the icon and the action. */
const MIN_WIDTH_FOR_ICON_AND_ACTION = 270;

function PhotoThumbnail({ base64 }: { base64: string }): ReactElement {
  return (
    <Image testID="photo-thumbnail" source={{ uri: `data:image/jpeg;base64,${base64}` }} style={styles.thumbnail} />
  );
}

export function MessageStack({ messages }: { messages: MonitorMessage[] }): ReactElement | null {
  // More would cover the face. The next message appears when a visible one ends.
  const maxVisibleCount = useIsShortScreen() ? 1 : 2;
  const [{ width }, handleLayout] = useLayoutSize();
  if (messages.length === 0) return null;

  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_ICON_AND_ACTION;
  return (
    <View style={styles.stack} onLayout={handleLayout}>
      {messages.slice(0, maxVisibleCount).map(({ id, icon, action, thumbnailBase64, ...bannerProps }) => (
        <Banner
          key={id}
          {...bannerProps}
          icon={isNarrow ? undefined : icon}
          action={isNarrow ? undefined : action}
          leading={thumbnailBase64 ? <PhotoThumbnail base64={thumbnailBase64} /> : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center', width: '100%', maxWidth: 480, gap: spacing.sm, paddingVertical: spacing.xs },
  thumbnail: { width: 48, height: 48, marginStart: -spacing.sm, borderRadius: spacing.sm },
});
