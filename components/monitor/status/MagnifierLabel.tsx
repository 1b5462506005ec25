import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useViewMapping, type Magnifier } from '@/hooks/monitor/useMagnifier';
import { fitRectangle, MAGNIFICATION, mapFramePointToOffset } from '@/services/overlays/pictureGeometry';
import { liveColors, radius, spacing } from '@/styles/designTokens';

const MAP_BOUNDS = { width: 28, height: 24 };

/** Says that only the monitor's picture is enlarged, beside a map of the part that it shows. */
export function MagnifierLabel({
  magnifier,
  aspectRatio,
}: {
  magnifier: Magnifier;
  aspectRatio: number;
}): ReactElement {
  const { t } = useTranslation();
  const [x, y] = useViewMapping(magnifier).viewCenter;
  const wholeFrameMapping = useViewMapping({ ...magnifier, isActive: false });
  const { width, height } = fitRectangle(MAP_BOUNDS, aspectRatio);
  const offset = mapFramePointToOffset({ x, y }, { width, height }, wholeFrameMapping) ?? { x: 0, y: 0 };
  const partStyle = {
    width: width / MAGNIFICATION,
    height: height / MAGNIFICATION,
    transform: [{ translateX: offset.x }, { translateY: offset.y }],
  };

  return (
    <View accessible style={styles.label}>
      <View style={[styles.map, { width, height }]}>
        <View style={[styles.part, partStyle]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" weight="bold" numberOfLines={1} style={styles.text}>
          {t('monitor.magnifier.active', { magnification: MAGNIFICATION })}
        </AppText>
        <AppText variant="caption" weight="medium" numberOfLines={1} style={[styles.text, styles.hint]}>
          {t('monitor.magnifier.hint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: liveColors.amber,
    pointerEvents: 'none',
  },
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
    borderColor: liveColors.onAmber,
  },
  part: { backgroundColor: liveColors.onAmber },
  texts: { flexShrink: 1 },
  text: { color: liveColors.onAmber },
  hint: { marginTop: -2, fontSize: 11 },
});
