import type { CameraRoleState, SourcePreparation } from '@/services/camera/cameraRoleStore';
import { listUsableLenses } from '@/services/camera/lensRules';
import { EventChannel } from '@/services/events/EventChannel';
import type { TaskQueue } from '@/services/events/TaskQueue';
import type { Localization } from '@/services/i18n/Localization';
import type { Lens, NotificationText } from '@/services/platform/CameraDevice';
import type { PermissionName } from '@/services/platform/Permissions';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { CameraState } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Gallery access is settled here, so that no recording ends with nowhere to go. */
const CAMERA_MODE_PERMISSIONS: PermissionName[] = ['camera', 'microphone', 'gallery'];

const OPEN_TIMEOUT_MS = 15_000;

interface OpenSource {
  /** Empty for the screen. */
  lenses: Lens[];
  close(): Promise<void>;
}

/** Obtains permissions and consent, and holds the camera or the screen open for the whole camera role. */
export class SourcePreparer {
  private readonly lensChanges = new EventChannel<Lens[]>();
  private readonly openSources = new Map<CaptureMode, OpenSource>();
  private readonly openTimer: RestartableTimer;
  /** Identifies the newest request. An older one that a system prompt delayed must not change the state. */
  private requestCount = 0;

  readonly onLensesChange = this.lensChanges.subscribe;

  constructor(
    private readonly context: RoleContext<{ cameraRole: CameraRoleState }>,
    private readonly cameraWriter: StoreWriter<CameraState, 'mode'>,
    private readonly roleWriter: StoreWriter<CameraRoleState, 'preparation'>,
    private readonly localization: Localization,
    /**
     * They outlast the role, so that a source opens only after the previous role's has closed. Each mode has its own,
     * so that a hung source does not block the other.
     */
    private readonly queues: Record<CaptureMode, TaskQueue>,
  ) {
    this.openTimer = new RestartableTimer(context.platform.clock);
  }

  /** Resolves with true when the source is open and this is still the newest request. Never rejects. */
  prepareSource(mode: CaptureMode): Promise<boolean> {
    void this.closeSource();
    this.cameraWriter.setState({ mode });
    const requestNumber = this.requestCount;
    const isCurrent = (): boolean => requestNumber === this.requestCount;
    this.startOpenTimer();
    return this.queues[mode].enqueue(async () => {
      if (!isCurrent()) return false;
      this.openTimer.cancel();
      const preparation = await this.tryOpenSource(mode, isCurrent);
      if (!isCurrent()) return false;
      this.openTimer.cancel();
      this.lensChanges.emit(this.openSources.get(mode)?.lenses ?? []);
      this.roleWriter.setState({ preparation });
      return preparation.status === 'ready';
    });
  }

  closeSource(status: 'preparing' | 'mirroringStopped' = 'preparing'): Promise<void> {
    this.requestCount += 1;
    this.openTimer.cancel();
    this.roleWriter.setState({ preparation: { status } });
    const { mode } = this.context.stores.camera.getState();
    return this.queues[mode].enqueue(async () => {
      const source = this.openSources.get(mode);
      this.openSources.delete(mode);
      await source?.close().catch((error: unknown) => this.context.platform.logError('source.close', error));
    });
  }

  /** True when the user has granted, in system settings, the permission that stopped the preparation. */
  async isDeniedPermissionGranted(): Promise<boolean> {
    const { preparation } = this.context.stores.cameraRole.getState();
    if (preparation.status !== 'permissionDenied') return false;
    return (await this.context.platform.permissions.getStatus(preparation.permission)) === 'granted';
  }

  /** Runs while the request waits for hardware, never for the user. A source that opens late still becomes ready. */
  private startOpenTimer(): void {
    this.openTimer.restart(OPEN_TIMEOUT_MS, () => this.roleWriter.setState({ preparation: { status: 'failed' } }));
  }

  private async tryOpenSource(mode: CaptureMode, isCurrent: () => boolean): Promise<SourcePreparation> {
    try {
      return await (mode === 'camera' ? this.openCamera(isCurrent) : this.openScreenCapture());
    } catch (error) {
      if (getPlatformErrorCode(error) === 'ERR_CAPTURE_REFUSED') return { status: 'captureRefused' };
      this.context.platform.logError(`open ${mode} source`, error);
      return { status: 'failed' };
    }
  }

  private async openCamera(isCurrent: () => boolean): Promise<SourcePreparation> {
    const { camera, permissions } = this.context.platform;
    for (const permission of CAMERA_MODE_PERMISSIONS) {
      if ((await permissions.request(permission)) !== 'granted') return { status: 'permissionDenied', permission };
    }
    const notification = await this.prepareNotification('camera');
    if (isCurrent()) this.startOpenTimer();
    const lenses = listUsableLenses(await camera.open(notification));
    this.openSources.set('camera', { lenses, close: () => camera.close() });
    if (lenses.length === 0) throw new Error('The main lens has no usable format');
    return { status: 'ready' };
  }

  private async openScreenCapture(): Promise<SourcePreparation> {
    const { screenCapture } = this.context.platform;
    if (!screenCapture.isSupported) return { status: 'mirroringUnsupported' };
    await screenCapture.open(await this.prepareNotification('mirror'));
    this.openSources.set('mirror', { lenses: [], close: () => screenCapture.close() });
    return { status: 'ready' };
  }

  /** Asks once for the notification permission. The foreground service runs without it. */
  private async prepareNotification(mode: CaptureMode): Promise<NotificationText> {
    const { permissions } = this.context.platform;
    const { i18n } = this.localization;
    if ((await permissions.getStatus('notifications')) === 'undetermined') await permissions.request('notifications');
    return {
      channelName: i18n.t('notification.channelName'),
      title: mode === 'camera' ? i18n.t('notification.cameraTitle') : i18n.t('notification.mirrorTitle'),
      body: i18n.t('notification.body'),
    };
  }
}
