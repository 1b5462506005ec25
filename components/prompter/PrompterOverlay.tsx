import type { ReactElement } from 'react';

import { BandLayout } from '@/components/prompter/BandLayout';
import { ColumnLayout } from '@/components/prompter/ColumnLayout';
import type { OverlayLayoutProps } from '@/components/prompter/overlayLayout';
import { PrompterControls, type PrompterSheet } from '@/components/prompter/PrompterControls';
import { ScriptPane } from '@/components/prompter/ScriptPane';
import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';

interface PrompterOverlayProps extends Pick<OverlayLayoutProps, 'insets' | 'children'> {
  areControlsHidden: boolean;
  onOpenSheet(sheet: PrompterSheet): void;
}

/** The teleprompter over the monitor's picture, at the edge nearest the lens. It fills its parent. */
export function PrompterOverlay({
  insets,
  areControlsHidden,
  onOpenSheet,
  children,
}: PrompterOverlayProps): ReactElement | null {
  const { lensEdge } = useLensEdge();
  const isLandscape = useIsLandscape();
  const startSide = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const isRehearsing = usePrompterStore((state) => state.isRehearsing);
  const hasText = usePrompterStore(hasScriptText);
  // Rehearse can open above the monitor, and only one `ScriptViewport` may be mounted.
  if (isRehearsing) return null;

  const isSideEdge = lensEdge === 'left' || lensEdge === 'right';
  const sideEdge = lensEdge === startSide ? 'start' : 'end';
  const Layout = isLandscape && isSideEdge ? ColumnLayout : BandLayout;
  return (
    <Layout
      edge={isSideEdge ? sideEdge : lensEdge}
      insets={insets}
      scriptPane={<ScriptPane onChooseScript={() => onOpenSheet('scriptPicker')} />}
      controls={hasText && !areControlsHidden ? <PrompterControls onOpenSheet={onOpenSheet} /> : null}
    >
      {children}
    </Layout>
  );
}
