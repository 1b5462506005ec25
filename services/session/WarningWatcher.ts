import { isRecordingRunning, isTakeUnderway } from '@/services/session/cameraStore';
import { getCameraWarnings } from '@/services/session/cameraWarnings';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionWarning } from '@/services/session/noticesStore';
import type { ConnectionState } from '@/services/session/reduceConnection';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

/** Conditions that only a live link keeps current. */
function listLiveWarnings({ audio, camera, tier }: RoleContext['stores']): SessionWarning[] {
  const { cameraStatus, mode, settings, isCameraTurned, isWatermarked } = camera.getState();
  const { warning: audioWarning } = audio.getState();
  const warnings: SessionWarning[] = cameraStatus === null ? [] : getCameraWarnings(cameraStatus, mode, settings);
  if (audioWarning !== null) warnings.push(audioWarning);
  if (!isRecordingRunning(camera.getState())) return warnings;

  if (isCameraTurned) warnings.push('cameraTurned');
  if (isWatermarked && tier.getState().proActive) warnings.push('watermarkedTake');
  return warnings;
}

/** Keeps the queue's warnings equal to the conditions that hold. A dismissed one returns with the next take. */
export class WarningWatcher {
  private roleWarnings: SessionWarning[] = [];
  private dismissedWarnings: SessionWarning[] = [];

  constructor(
    private readonly context: RoleContext,
    private readonly notices: NoticeQueue,
    private readonly hasCurrentReports: (connection: ConnectionState) => boolean,
  ) {
    const { audio, camera, connection, tier } = context.stores;
    context.cleanup.add(
      watchSelection(camera, isTakeUnderway, (isUnderway) => {
        if (isUnderway) this.dismissedWarnings = [];
      }),
      ...[audio, camera, connection, tier].map((store) => store.subscribe(() => this.updateWarnings())),
    );
  }

  /** The conditions that only one role knows. */
  setRoleWarnings(warnings: SessionWarning[]): void {
    this.roleWarnings = warnings;
    this.updateWarnings();
  }

  dismissWarning(warning: SessionWarning): void {
    this.dismissedWarnings.push(warning);
    this.updateWarnings();
  }

  private updateWarnings(): void {
    const { stores } = this.context;
    const { unsavedCount, damagedCount } = stores.camera.getState().recovery;
    const warnings = this.hasCurrentReports(stores.connection.getState()) ? listLiveWarnings(stores) : [];
    warnings.push(...this.roleWarnings);
    if (unsavedCount > 0) warnings.push('unsavedVideo');
    if (damagedCount > 0) warnings.push('damagedVideo');
    this.dismissedWarnings = this.dismissedWarnings.filter((warning) => warnings.includes(warning));
    this.notices.setWarnings(warnings.filter((warning) => !this.dismissedWarnings.includes(warning)));
  }
}
