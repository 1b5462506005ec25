import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { LayoutDirectionContext } from '@/hooks/useLayoutDirection';
import { useRuntime } from '@/hooks/useRuntime';
import type { LayoutDirection } from '@/services/i18n/languages';

interface DirectionViewProps extends ViewProps {
  direction: LayoutDirection;
}

/** A view that sets the layout direction of everything inside it. */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps): ReactElement {
  const { platform } = useRuntime();
  return (
    <LayoutDirectionContext value={direction}>
      <View {...viewProps} {...platform.getDirectionProps?.(direction)} style={[style, { direction }]} />
    </LayoutDirectionContext>
  );
}
