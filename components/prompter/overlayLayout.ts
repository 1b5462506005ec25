import type { ReactElement, ReactNode } from 'react';

/** Darker than the shared scrim, so that the dimmed lines keep their contrast over a white picture. */
export const SCRIPT_SCRIM_COLOR = 'rgba(0, 0, 0, 0.8)';

export interface OverlayLayoutProps {
  /** The edge nearest the lens. */
  edge: 'top' | 'bottom' | 'start' | 'end';
  /** What the top bar and the safe area cover. */
  insets: { top: number; bottom: number };
  scriptPane: ReactElement;
  controls: ReactElement | null;
  /** Laid out where neither the text nor the controls are, so that a warning never covers the reading line. */
  children: ReactNode;
}
