import { getPictureStatus } from '@/services/overlays/pictureStatus';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { isReplaying, type ReplayState } from '@/services/replay/replayStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionWarning } from '@/services/session/noticesStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { WarningWatcher } from '@/services/session/WarningWatcher';
import { watchSelection } from '@/services/state/watchSelection';
import type { VideoState } from '@/services/video/videoStore';

/** The warnings of both roles, and those about the monitor's own picture and teleprompter. */
export function createMonitorWarnings(
  context: RoleContext<{ prompter: PrompterState; replay: ReplayState; video: VideoState }>,
  notices: NoticeQueue,
): WarningWatcher {
  const { camera, connection, prompter, replay, video } = context.stores;
  // Over a replay, a warning about the live camera would read as one about the take.
  const isShowingLive = (): boolean => !isReplaying(replay.getState());
  const watcher = new WarningWatcher(context, notices, (state) => isLinkLive(state) && isShowingLive());

  function updateWarnings(): void {
    const { frameLayout, isStale } = video.getState();
    const pictureStatus = getPictureStatus({
      connectionPhase: connection.getState().phase,
      captureState: camera.getState().captureState,
      hasFrame: frameLayout !== null,
      isStale,
    });
    const warnings: SessionWarning[] = [];
    if (pictureStatus === 'stale' && isShowingLive()) warnings.push('stalePicture');
    if (prompter.getState().voiceFallbackReason !== null) warnings.push('voiceFallback');
    watcher.setRoleWarnings(warnings);
  }

  context.cleanup.add(
    ...[camera, connection, prompter, video].map((store) => store.subscribe(updateWarnings)),
    watchSelection(replay, isReplaying, (isReplay) => {
      if (isReplay) notices.dismissNotice('recordingEnded');
      updateWarnings();
    }),
  );
  return watcher;
}
