import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { useScriptsStore } from '@/hooks/useStores';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type Script, type ScriptContent } from '@/services/scripts/Script';
import { deriveTitle } from '@/services/scripts/scriptExcerpts';

export interface ScriptDraft extends ScriptContent {
  /** Undefined until the first edit of a new script, and for an unknown id. */
  script: Script | undefined;
  /** The field whose latest edit was refused for its length. */
  refusedField: keyof ScriptContent | null;
  changeTitle(title: string): void;
  /** Returns false when `body` is refused. */
  changeBody(body: string): boolean;
}

/**
 * The editor's fields. Each edit goes straight to the library, so closing the editor can lose nothing. A new
 * script that is left blank is deleted.
 */
export function useScriptDraft(initialScriptId: string | null): ScriptDraft {
  const { t } = useTranslation();
  const { scriptLibrary } = useRuntime();
  // A ref, because two keystrokes can arrive before one render and must not create two scripts.
  const scriptId = useRef(initialScriptId);
  const isBlank = useRef(false);
  const [renderedScriptId, setRenderedScriptId] = useState(initialScriptId);
  const script = useScriptsStore((state) => state.scripts.find(({ id }) => id === renderedScriptId));
  // While the title field is empty, the stored title follows the opening words of the body.
  const [isTitleEmpty, setIsTitleEmpty] = useState(initialScriptId === null);
  const [refusedField, setRefusedField] = useState<ScriptDraft['refusedField']>(null);
  const title = isTitleEmpty ? '' : (script?.title ?? '');
  const body = script?.body ?? '';

  useEffect(() => {
    return () => {
      const isNewAndBlank = initialScriptId === null && isBlank.current;
      if (isNewAndBlank && scriptId.current !== null) scriptLibrary.deleteScript(scriptId.current);
      else void scriptLibrary.saveChanges();
    };
  }, [initialScriptId, scriptLibrary]);

  function storeFields(fields: ScriptContent): void {
    const content = { ...fields, title: fields.title || deriveTitle(fields.body) || t('editor.untitled') };
    if (scriptId.current === null) scriptId.current = scriptLibrary.createScript(content);
    else scriptLibrary.updateScript(scriptId.current, content);
    isBlank.current = fields.title === '' && fields.body.trim() === '';
    setRenderedScriptId(scriptId.current);
    setIsTitleEmpty(fields.title === '');
  }

  function changeTitle(text: string): void {
    const isAccepted = text.length <= MAX_TITLE_LENGTH;
    setRefusedField(isAccepted ? null : 'title');
    if (isAccepted) storeFields({ title: text.replace(/[\r\n]+/g, ' ').trimStart(), body });
  }

  function changeBody(text: string): boolean {
    const isAccepted = text.length <= MAX_BODY_LENGTH;
    setRefusedField(isAccepted ? null : 'body');
    if (isAccepted) storeFields({ title, body: text });
    return isAccepted;
  }

  return { script, title, body, refusedField, changeTitle, changeBody };
}
