import { shallow } from 'zustand/vanilla/shallow';

import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import type { Countdown } from '@/services/camera/Countdown';
import { IdleTimer } from '@/services/camera/IdleTimer';
import type { Recorder } from '@/services/camera/Recorder';
import type { SettingsAuthority } from '@/services/camera/SettingsAuthority';
import { EventChannel } from '@/services/events/EventChannel';
import type { SavedPhoto } from '@/services/platform/CameraDevice';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { FramePoint } from '@/services/protocol/cameraSettings';
import type { Command } from '@/services/protocol/controlMessages';
import type { CountdownAction, RefusalReason } from '@/services/protocol/sessionTypes';
import type { TakeLabel } from '@/services/protocol/takeMessages';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';

/** Carries out commands on the camera, and lets it rest when none arrives. */
export class CommandExecutor {
  private readonly savedPhotos = new EventChannel<SavedPhoto>();
  private readonly restTimer: IdleTimer;
  /** A start that has to wait compares this before and after, so that a later Stop overrides it. */
  private stopCount = 0;

  readonly onPhotoSaved = this.savedPhotos.subscribe;

  constructor(
    private readonly context: RoleContext,
    private readonly capture: CaptureCoordinator,
    private readonly settings: SettingsAuthority,
    private readonly recorder: Recorder,
    private readonly countdown: Countdown,
  ) {
    this.restTimer = new IdleTimer(
      context,
      [context.stores.connection, context.stores.camera],
      () => this.canRest(),
      () => capture.setPaused('resting', true),
    );
  }

  /** Resolves with the reason for a refusal, or with null. Never rejects. */
  async executeCommand(command: Command): Promise<RefusalReason | null> {
    this.restTimer.restart();
    this.capture.setPaused('resting', false);
    if (command.type === 'camera.wake') {
      await this.capture.synchronizeHardware();
      return null;
    }
    if (this.context.stores.camera.getState().mode === 'mirror') return 'unsupported';

    switch (command.type) {
      case 'settings.set':
        return this.settings.changeSettings(command.payload);
      case 'focus.set':
        return this.focusAtPoint(command.payload);
      case 'stream.set':
        this.capture.setDetailRequested(command.payload.isDetailed);
        return null;
      case 'record.start':
        return this.startRecording(command.payload.label);
      case 'record.stop':
        return this.stopRecording();
      case 'record.retake':
        return this.retakeRecording(command.payload.label);
      case 'photo.take':
        return this.takePhoto();
      case 'countdown.cancel':
        this.countdown.cancel();
        return null;
    }
  }

  private canRest(): boolean {
    const camera = this.context.stores.camera.getState();
    const connection = this.context.stores.connection.getState();
    return isSessionInProgress(connection) && camera.mode === 'camera' && !isRecorderBusy(camera);
  }

  private async startRecording(label?: TakeLabel): Promise<RefusalReason | null> {
    const { settings, recordingPhase, countdown } = this.context.stores.camera.getState();
    if (recordingPhase === 'starting' || recordingPhase === 'recording') return null;
    if (countdown?.action === 'photo') return 'countdown';
    if (settings.timerSec === 0) return this.recorder.startRecording(label);

    const stopCount = this.stopCount;
    const refusalReason = await this.recorder.findRefusalReason();
    if (refusalReason !== null || stopCount !== this.stopCount) return refusalReason;
    return (await this.waitForTimer('record')) ? this.recorder.startRecording(label) : null;
  }

  private async stopRecording(): Promise<null> {
    this.stopCount += 1;
    this.countdown.cancel();
    await this.recorder.stopRecording('user');
    return null;
  }

  private async retakeRecording(label?: TakeLabel): Promise<RefusalReason | null> {
    const saving = this.stopRecording();
    const stopCount = this.stopCount;
    await saving;
    return stopCount === this.stopCount ? this.startRecording(label) : null;
  }

  private async takePhoto(): Promise<RefusalReason | null> {
    if (this.context.stores.camera.getState().capabilities?.hasPhoto === false) return 'photoUnavailable';
    if (this.context.stores.camera.getState().countdown?.action === 'record') return 'countdown';
    if (!(await this.waitForTimer('photo'))) return null;
    return this.callCamera('camera.takePhoto', async () => {
      this.savedPhotos.emit(await this.context.platform.camera.takePhoto());
    });
  }

  private async focusAtPoint(point: FramePoint): Promise<RefusalReason | null> {
    const { camera, tier } = this.context.stores;
    if (isFeatureLocked('focus', tier.getState().proActive)) return 'proRequired';
    if (!camera.getState().capabilities?.hasPointFocus) return 'unsupported';
    const { captureState, settings } = camera.getState();
    if (captureState === 'interrupted') return 'unavailable';
    if (!shallow(settings.focusPoint, point)) return this.settings.changeSettings({ focus: null, focusPoint: point });
    // A second tap on the held point changes no setting, but focuses again.
    return this.callCamera('camera.focusAtPoint', () => this.context.platform.camera.focusAtPoint(point));
  }

  /** Resolves with false when the countdown is cancelled, or when the same action is already counting down. */
  private async waitForTimer(action: CountdownAction): Promise<boolean> {
    const { settings, countdown } = this.context.stores.camera.getState();
    if (countdown?.action === action) return false;
    return settings.timerSec === 0 || (await this.countdown.start(action, settings.timerSec * 1000)) === 'elapsed';
  }

  private async callCamera(operation: string, call: () => Promise<void>): Promise<RefusalReason | null> {
    if (this.context.stores.camera.getState().captureState === 'interrupted') return 'unavailable';
    if (!(await this.capture.synchronizeHardware())) return 'failed';
    try {
      await call();
      return null;
    } catch (error) {
      this.context.platform.logError(operation, error);
      return getPlatformErrorCode(error) === 'ERR_GALLERY_FAILED' ? 'gallery' : 'failed';
    }
  }
}
