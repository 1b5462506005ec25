import type { ReactElement } from 'react';

import { ActionPill } from '@/components/ui/ActionPill';
import { useRetakeAction } from '@/hooks/monitor/useRetakeAction';
import { useCameraStore } from '@/hooks/useStores';
import { hasOpenFile } from '@/services/session/cameraStore';

/** It renders nothing between recordings. */
export function RetakeButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const retakeAction = useRetakeAction();
  if (!useCameraStore(hasOpenFile)) return null;

  return <ActionPill {...retakeAction} isCompact={isCompact} />;
}
