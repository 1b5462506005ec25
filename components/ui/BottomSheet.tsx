import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { SheetSurface } from '@/components/ui/SheetSurface';
import { spacing } from '@/styles/designTokens';

export interface BottomSheetProps {
  isOpen: boolean;
  title?: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet whose content scrolls. A live screen uses `SheetSurface` instead, so that Stop stays reachable. */
export function BottomSheet({ isOpen, title, onClose, children }: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <AppModal label={title} placement="bottom" onClose={onClose}>
      <SheetSurface title={title} onClose={onClose}>
        <SheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}>
          {children}
        </SheetScrollView>
      </SheetSurface>
    </AppModal>
  );
}
