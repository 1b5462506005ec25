import type { PrompterController } from '@/services/prompter/PrompterController';
import { isRecordingRunning } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import { findRunningTake, type TakesState } from '@/services/takes/takesStore';

/** Opens the teleprompter again when the camera is still recording the scripted take during which this app ended. */
export function startScriptRecovery(
  { stores: { camera, takes }, cleanup }: RoleContext<{ takes: TakesState }>,
  prompter: PrompterController,
): void {
  const unfinishedTake = findRunningTake(takes.getState());
  if (!unfinishedTake?.position) return;
  cleanup.add(
    watchSelection(camera, isRecordingRunning, (isRunning) => {
      if (isRunning && findRunningTake(takes.getState())?.id === unfinishedTake.id) prompter.openPrompter();
    }),
  );
}
