import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputSelectionChangeEvent } from 'react-native';

import type { ScriptDraft } from '@/hooks/scripts/useScriptDraft';
import { toggleMark, type MarkKind } from '@/services/scriptText/markEdits';
import type { TextRange } from '@/services/scriptText/TextRange';

export const MARK_NAME_KEYS = {
  heading: 'editor.marks.heading',
  cue: 'editor.marks.cue',
  emphasis: 'editor.marks.emphasis',
} as const;

interface BodyEditing {
  /** Set only until the field takes it. A selection that stays controlled makes the caret jump during fast typing. */
  requestedSelection: TextRange | undefined;
  handleSelectionChange(event: TextInputSelectionChangeEvent): void;
  handleTextChange(body: string): boolean;
  toggleSelectedMark(kind: MarkKind): void;
}

/** The selection in the body field, and the marks that the toolbar applies to it. */
export function useBodyEditing({ body, changeBody }: ScriptDraft, initialOffset: number | null): BodyEditing {
  const { t } = useTranslation();
  const initialSelection = initialOffset === null ? undefined : { start: initialOffset, end: initialOffset };
  const selection = useRef(initialSelection);
  const [requestedSelection, setRequestedSelection] = useState(initialSelection);

  function handleSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent): void {
    selection.current = nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  function handleTextChange(text: string): boolean {
    setRequestedSelection(undefined);
    return changeBody(text);
  }

  function toggleSelectedMark(kind: MarkKind): void {
    const current = { body, selection: selection.current ?? { start: body.length, end: body.length } };
    const edited = toggleMark(current, kind, t(MARK_NAME_KEYS[kind]));
    if (!changeBody(edited.body)) return;
    selection.current = edited.selection;
    setRequestedSelection(edited.selection);
  }

  return { requestedSelection, handleSelectionChange, handleTextChange, toggleSelectedMark };
}
