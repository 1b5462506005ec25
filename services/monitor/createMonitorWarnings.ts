import { getPictureStatus } from '@/services/overlays/pictureStatus';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionWarning } from '@/services/session/noticesStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { WarningWatcher } from '@/services/session/WarningWatcher';
import type { VideoState } from '@/services/video/videoStore';

/** The warnings of both roles, and those about the monitor's own picture and teleprompter. */
export function createMonitorWarnings(
  context: RoleContext<{ prompter: PrompterState; video: VideoState }>,
  notices: NoticeQueue,
): WarningWatcher {
  const { camera, connection, prompter, video } = context.stores;
  const watcher = new WarningWatcher(context, notices, isLinkLive);

  function updateWarnings(): void {
    const { frameLayout, isStale } = video.getState();
    const pictureStatus = getPictureStatus({
      connectionPhase: connection.getState().phase,
      captureState: camera.getState().captureState,
      hasFrame: frameLayout !== null,
      isStale,
    });
    const warnings: SessionWarning[] = [];
    if (pictureStatus === 'stale') warnings.push('stalePicture');
    if (prompter.getState().voiceFallbackReason !== null) warnings.push('voiceFallback');
    watcher.setRoleWarnings(warnings);
  }

  context.cleanup.add(...[camera, connection, prompter, video].map((store) => store.subscribe(updateWarnings)));
  return watcher;
}
