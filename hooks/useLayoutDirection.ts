import { createContext, useContext } from 'react';

import type { LayoutDirection } from '@/services/i18n/languages';

export const LayoutDirectionContext = createContext<LayoutDirection>('ltr');

/** The direction of the nearest `DirectionView`. Unlike `I18nManager.isRTL`, it changes without a restart. */
export function useLayoutDirection(): LayoutDirection {
  return useContext(LayoutDirectionContext);
}
