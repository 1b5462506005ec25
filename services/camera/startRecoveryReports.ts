import type { RecoveryState } from '@/services/camera/recoveryStore';
import type { RecoveryReport } from '@/services/protocol/sessionTypes';
import type { CameraState } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';

function createRecoveryReport({
  unsavedCount,
  damagedFiles,
  lastRecoveredVideo: video,
}: RecoveryState): RecoveryReport {
  const lastRecovered = video && { galleryUri: video.galleryUri, durationSec: Math.round(video.durationMs / 1000) };
  return { unsavedCount, damagedCount: damagedFiles.length, lastRecovered };
}

/** Makes the state of recovery, which outlasts the role, a part of what the camera reports. */
export function startRecoveryReports(
  { stores, cleanup }: RoleContext<{ recovery: RecoveryState }>,
  cameraWriter: StoreWriter<CameraState, 'recovery'>,
  notices: NoticeQueue,
): void {
  cameraWriter.setState({ recovery: createRecoveryReport(stores.recovery.getState()) });
  cleanup.add(
    stores.recovery.subscribe((state) => {
      const recovery = createRecoveryReport(state);
      cameraWriter.setState({ recovery });
      notices.reportRecovery(recovery);
    }),
  );
}
