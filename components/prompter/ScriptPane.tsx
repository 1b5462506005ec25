import type { ReactElement } from 'react';

import { NoScriptState } from '@/components/prompter/NoScriptState';
import { ScriptViewport } from '@/components/prompter/ScriptViewport';
import { useFlipStyle } from '@/hooks/prompter/useFlipStyle';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';

/** A taller previous line would leave no room for the next one. */
const MAX_PREVIOUS_LINE_HEIGHT_DP = { shortScreen: 52, regularScreen: 88 };

interface ScriptPaneProps {
  /** False in a band, whose few lines all go to the words to come. */
  hasPreviousLine: boolean;
  onChooseScript(): void;
}

/** The text over the picture, with at most one line above the reading line. */
export function ScriptPane({ hasPreviousLine, onChooseScript }: ScriptPaneProps): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const lineHeightDp = usePrompterStore((state) => state.layout.lineHeightDp);
  const maxLineHeightDp = MAX_PREVIOUS_LINE_HEIGHT_DP[useIsShortScreen() ? 'shortScreen' : 'regularScreen'];
  const flipStyle = useFlipStyle();

  if (!hasText) return <NoScriptState onChooseScript={onChooseScript} />;
  return (
    <ScriptViewport
      maxReadingLineTopDp={hasPreviousLine ? Math.min(lineHeightDp, maxLineHeightDp) : 0}
      style={flipStyle}
    />
  );
}
