import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTakeText } from '@/hooks/takes/useTakeText';
import { useRuntime } from '@/hooks/useRuntime';
import { createRoughCutDocument, createTakeListDocument } from '@/services/roughCut/exportDocuments';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';

/** Writing the files blocks JavaScript, so the busy state is drawn first. This also outlasts a double tap. */
const EXPORT_DELAY_MS = 300;

type ExportKind = 'roughCut' | 'takeList';

interface RoughCutExport {
  pendingKind: ExportKind | null;
  hasFailed: boolean;
  startExport(kind: ExportKind): void;
}

export function useRoughCutExport(index: ScriptIndex, takes: Take[]): RoughCutExport {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  const { describeProblems } = useTakeText();
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareExport(kind: ExportKind): Promise<void> {
    const source = { index, takes, text: { t, describeProblems: (take: Take) => describeProblems(take, Infinity) } };
    try {
      await platform.documents.shareDocument(
        kind === 'roughCut' ? createRoughCutDocument(source, platform) : createTakeListDocument(source),
      );
    } catch (error) {
      platform.logError(`shareExport ${kind}`, error);
      setHasFailed(true);
    }
    setPendingKind(null);
  }

  function startExport(kind: ExportKind): void {
    if (pendingKind !== null) return;
    setPendingKind(kind);
    setHasFailed(false);
    platform.clock.startTimeout(EXPORT_DELAY_MS, () => void shareExport(kind));
  }

  return { pendingKind, hasFailed, startExport };
}
