import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';

interface IconTileProps {
  icon: IconName;
  size?: number;
  isMuted?: boolean;
}

/** An icon on a rounded tonal square. */
export function IconTile({ icon, size = 44, isMuted }: IconTileProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isMuted ? colors.surfaceContainerHighest : colors.primaryContainer;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.29, backgroundColor }]}>
      <Icon name={icon} size={Math.max(24, size / 2)} color={isMuted ? colors.onSurface : colors.onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
