import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useReplayStore } from '@/hooks/useStores';
import { darkColors, liveColors, MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

/** A frame of the take. Without one, an icon tells whether it can be replayed. */
export function TakeThumbnail({ takeId, style }: { takeId: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const media = useReplayStore(({ mediaByTakeId }) => mediaByTakeId[takeId]);

  return (
    <View style={[styles.frame, style]}>
      {media?.thumbnailBase64 ? (
        <Image source={{ uri: `data:image/jpeg;base64,${media.thumbnailBase64}` }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={media ? 'slideshow' : 'movie'} color={media ? darkColors.onSurface : darkColors.outline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
});
