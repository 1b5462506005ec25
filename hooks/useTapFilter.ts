import { createContext, useContext, useId } from 'react';
import { Dimensions } from 'react-native';

import type { TapFilter } from '@/services/controls/TapFilter';
import type { Point } from '@/services/overlays/pictureGeometry';

export const TapFilterContext = createContext<TapFilter | null>(null);

/** Returns `TapFilter.acceptTap` for the calling control. `point` is in window coordinates. */
export function useTapFilter({ isRepeatable }: { isRepeatable: boolean }): (point: Point) => boolean {
  const tapFilter = useContext(TapFilterContext);
  if (tapFilter === null) throw new Error('useTapFilter was called outside a TapFilterContext provider');
  const controlId = useId();
  return (point) =>
    tapFilter.acceptTap({ controlId, point, windowWidth: Dimensions.get('window').width, isRepeatable });
}
