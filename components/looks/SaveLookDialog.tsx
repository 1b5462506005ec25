import type { ReactElement } from 'react';

import { LookNameDialog } from '@/components/looks/LookNameDialog';
import { useRuntime } from '@/hooks/useRuntime';
import { useLookFlowStore } from '@/hooks/useStores';

/** It is outside the settings sheet, which a lost link closes, so that the draft and its typed name stay. */
export function SaveLookDialog(): ReactElement | null {
  const { monitorController } = useRuntime();
  const hasDraft = useLookFlowStore((flow) => flow.draft !== null);
  if (!hasDraft) return null;

  return (
    <LookNameDialog
      look={null}
      onSubmit={(name) => monitorController.saveLookDraft(name)}
      onClose={() => monitorController.discardLookDraft()}
    />
  );
}
