import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { Look } from '@/services/looks/Look';
import type { LookFlowState } from '@/services/looks/lookFlowStore';
import { findSelectedLook, type LooksState } from '@/services/looks/looksStore';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { ReplayState } from '@/services/replay/replayStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { VideoState } from '@/services/video/videoStore';

export type LookContext = RoleContext<{
  lookFlow: LookFlowState;
  looks: LooksState;
  prompter: PrompterState;
  replay: ReplayState;
  video: VideoState;
}>;

export function getSelectedLook({ stores }: LookContext): Look | null {
  return findSelectedLook(stores.looks.getState(), stores.connection.getState().peer?.deviceId);
}

export function canUseLooks({ stores: { camera, connection, tier } }: LookContext): boolean {
  return (
    isSessionInProgress(connection.getState()) &&
    camera.getState().mode === 'camera' &&
    !isFeatureLocked('looks', tier.getState().proActive)
  );
}
