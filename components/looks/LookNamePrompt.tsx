import type { ReactElement } from 'react';

import { LookNameDialog } from '@/components/looks/LookNameDialog';
import { useRuntime } from '@/hooks/useRuntime';
import { useLookFlowStore, useLooksStore } from '@/hooks/useStores';
import { findLook } from '@/services/looks/looksStore';

/** It is outside the settings sheet, which a lost link closes, so that a typed name stays. */
export function LookNamePrompt(): ReactElement | null {
  const { lookLibrary, monitorController } = useRuntime();
  const hasDraft = useLookFlowStore((flow) => flow.draft !== null);
  const renamedLookId = useLookFlowStore((flow) => flow.renamedLookId);
  const renamedLook = useLooksStore((state) => findLook(state, renamedLookId));
  if (renamedLook !== null) {
    return (
      <LookNameDialog
        look={renamedLook}
        onSubmit={(name) => lookLibrary.changeLook(renamedLook.id, { name })}
        onClose={() => monitorController.setRenamedLook(null)}
      />
    );
  }
  if (!hasDraft) return null;

  return (
    <LookNameDialog
      look={null}
      onSubmit={(name) => monitorController.saveLookDraft(name)}
      onClose={() => monitorController.discardLookDraft()}
    />
  );
}
