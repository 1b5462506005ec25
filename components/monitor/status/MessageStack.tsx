import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/styles/designTokens';

/** More would hide the picture. The next message appears when one of these ends. */
const MAX_VISIBLE_COUNT = 2;

function PhotoThumbnail({ base64 }: { base64: string }): ReactElement {
  return (
    <Image testID="photo-thumbnail" source={{ uri: `data:image/jpeg;base64,${base64}` }} style={styles.thumbnail} />
  );
}

export function MessageStack({ messages }: { messages: MonitorMessage[] }): ReactElement | null {
  if (messages.length === 0) return null;

  return (
    <View style={styles.stack}>
      {messages.slice(0, MAX_VISIBLE_COUNT).map(({ id, thumbnailBase64, ...bannerProps }) => (
        <Banner
          key={id}
          {...bannerProps}
          leading={thumbnailBase64 ? <PhotoThumbnail base64={thumbnailBase64} /> : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center', width: '100%', maxWidth: 480, gap: spacing.sm },
  thumbnail: { width: 48, height: 48, marginStart: -spacing.sm, borderRadius: spacing.sm },
});
