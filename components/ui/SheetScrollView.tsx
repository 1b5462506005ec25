import { createContext, useContext, useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

const RevealContext = createContext<((topDp: number) => void) | null>(null);

/** Returns an `onLayout` handler for the selected row of a list at the top of a sheet, so that the sheet opens on it. */
export function useRevealRow(): (event: LayoutChangeEvent) => void {
  const revealRow = useContext(RevealContext);
  // Half of the row above stays visible, which shows that the list continues.
  return ({ nativeEvent: { layout } }) => revealRow?.(Math.max(0, layout.y - layout.height / 2));
}

export function SheetScrollView({ children, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const hasRevealedRow = useRef(false);

  function revealRow(topDp: number): void {
    if (!hasRevealedRow.current) scrollView.current?.scrollTo({ y: topDp, animated: false });
    hasRevealedRow.current = true;
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      // A small sheet can end exactly at a row. Then only the scroll indicator shows that there is more.
      persistentScrollbar
      onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
      {...scrollViewProps}
    >
      <RevealContext value={revealRow}>{children}</RevealContext>
    </ScrollView>
  );
}
