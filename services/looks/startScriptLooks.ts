import { canUseLooks, getSelectedLook, type LookContext } from '@/services/looks/LookContext';
import { listDifferingSettings } from '@/services/looks/lookDifferences';
import type { LookLibrary } from '@/services/looks/LookLibrary';
import { findScriptLook } from '@/services/looks/looksStore';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { isRecordingRunning, isTakeUnderway } from '@/services/session/cameraStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import { watchSelection } from '@/services/state/watchSelection';

function getOpenScriptId({ isOpen, script }: PrompterState): string | null {
  return isOpen && script !== null ? script.id : null;
}

/** Remembers the look that a script is filmed with, and offers it once each time that the script is opened. */
export function startScriptLooks(context: LookContext, library: LookLibrary, notices: NoticeQueue): void {
  const { camera, connection, looks, prompter, tier } = context.stores;
  let previousScriptId: string | null = null;

  function offerLook(scriptId: string): void {
    const look = findScriptLook(looks.getState(), scriptId);
    if (look === null) return;
    // Another look can have the same values, and Match would then show its picture.
    const isInUse =
      look === getSelectedLook(context) &&
      listDifferingSettings(look.settings, camera.getState().settings).length === 0;
    if (!isInUse) notices.addNotice({ kind: 'lookOffered', lookId: look.id, name: look.name });
  }

  function rememberLook(scriptId: string): void {
    const look = getSelectedLook(context);
    if (look !== null) library.setScriptLook(scriptId, look.id);
  }

  function followScript(): void {
    const scriptId = canUseLooks(context) ? getOpenScriptId(prompter.getState()) : null;
    const hasScriptChanged = scriptId !== previousScriptId;
    const isUnderway = isTakeUnderway(camera.getState());
    previousScriptId = scriptId;

    if (hasScriptChanged || isUnderway) notices.dismissNotice('lookOffered');
    if (scriptId === null) return;
    if (isRecordingRunning(camera.getState())) rememberLook(scriptId);
    if (hasScriptChanged && !isUnderway) offerLook(scriptId);
  }

  context.cleanup.add(
    watchSelection(prompter, getOpenScriptId, followScript),
    watchSelection(camera, (state) => [isTakeUnderway(state), isRecordingRunning(state)], followScript),
    // The offered look may have been renamed or deleted.
    watchSelection(
      looks,
      (state) => state.looks,
      () => notices.dismissNotice('lookOffered'),
    ),
    watchSelection(connection, isSessionInProgress, followScript),
    watchSelection(tier, (state) => state.proActive, followScript),
  );
}
