import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { spacing } from '@/styles/designTokens';

/** Takes the position of a message's icon. */
export function PhotoThumbnail({ base64 }: { base64: string }): ReactElement {
  return (
    <Image testID="photo-thumbnail" source={{ uri: `data:image/jpeg;base64,${base64}` }} style={styles.thumbnail} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, marginStart: -spacing.sm, borderRadius: spacing.sm },
});
