import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReferencePicture } from '@/components/looks/ReferencePicture';
import { useSelectedLook } from '@/hooks/looks/useSelectedLook';
import { useLookFlowStore } from '@/hooks/useStores';
import type { Size } from '@/services/overlays/pictureGeometry';

/** The selected look's picture over the live one. Whatever has moved appears twice. */
export function MatchOverlay({ size, isFlipped }: { size: Size; isFlipped: boolean }): ReactElement | null {
  const reference = useSelectedLook()?.reference;
  const isMatching = useLookFlowStore((flow) => flow.isMatching);
  if (!isMatching || !reference) return null;

  return <ReferencePicture reference={reference} bounds={size} style={[styles.overlay, isFlipped && styles.flipped]} />;
}

const styles = StyleSheet.create({
  overlay: { opacity: 0.45 },
  flipped: { transform: [{ scaleX: -1 }] },
});
