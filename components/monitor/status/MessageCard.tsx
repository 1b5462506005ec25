import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/monitor/status/Headline';
import { PhotoThumbnail } from '@/components/monitor/status/PhotoThumbnail';
import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { darkColors, radius, spacing } from '@/styles/designTokens';

interface MessageCardProps extends Pick<BannerProps, 'isNarrow'> {
  message: MonitorMessage;
}

/** A whole message. A warning's headline reads from three metres, and its sentence is for the user who comes closer. */
export function MessageCard({ message, isNarrow }: MessageCardProps): ReactElement {
  const { icon, tone, headline, thumbnailBase64, action, onDismiss } = message;
  const bannerProps = { message: message.message, action, onDismiss, isNarrow, isAnnounced: false };

  if (headline === undefined) {
    const thumbnail = thumbnailBase64 ? <PhotoThumbnail base64={thumbnailBase64} /> : undefined;
    return <Banner {...bannerProps} tone={tone} icon={icon} leading={thumbnail} />;
  }
  return (
    <View style={styles.card}>
      <Headline icon={icon} text={headline} style={styles.headline} />
      <Banner {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: darkColors.cautionSurface },
  // It takes the banner's top padding, and `zIndex` keeps its descenders above that banner.
  headline: {
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    marginStart: spacing.lg,
    marginEnd: spacing.xs,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
