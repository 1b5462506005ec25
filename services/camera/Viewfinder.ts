import type { CameraRoleState } from '@/services/camera/cameraRoleStore';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { CleanupList } from '@/services/events/CleanupList';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { EncodedPacket, RotationDegrees } from '@/services/platform/VideoSource';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { writeChangedFields } from '@/services/state/writeChangedFields';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import { DecoderInput } from '@/services/video/DecoderInput';

/** Decoding heats a phone that may be recording. */
const OPEN_DURATION_MS = 20_000;
/** The stream pauses while the link is blocked. */
const STALE_AFTER_MS = 1000;
/** The monitor gets these keyframes too, so a failing decoder must not make every frame one. */
const KEYFRAME_REQUEST_INTERVAL_MS = 1000;

/** Shows the camera phone its own stream for a while after each touch. */
export class Viewfinder {
  private readonly decoderInput: DecoderInput;
  private readonly closeTimer: RestartableTimer;
  private readonly staleTimer: RestartableTimer;
  private readonly subscriptions = new CleanupList();
  private sequenceNumber = 0;
  private rotationDegrees: RotationDegrees = 0;
  private needsKeyframe = true;
  private keyframeRequestedAtMs = -Infinity;

  constructor(
    private readonly context: RoleContext<{ cameraRole: CameraRoleState }>,
    private readonly roleWriter: StoreWriter<CameraRoleState, 'isViewfinderOpen' | 'viewfinderLayout'>,
    private readonly capture: CaptureCoordinator,
  ) {
    const { platform, stores, cleanup } = context;
    this.decoderInput = new DecoderInput(platform);
    this.closeTimer = new RestartableTimer(platform.clock);
    this.staleTimer = new RestartableTimer(platform.clock);
    const close = (): void => this.close();
    cleanup.add(
      close,
      watchSelection(stores.cameraRole, (state) => state.isScreenOff, close),
      watchSelection(stores.connection, isSessionInProgress, close),
    );
  }

  /** Opens it, or restarts its time. */
  open(): void {
    const { platform, stores } = this.context;
    if (stores.camera.getState().mode !== 'camera' || !isSessionInProgress(stores.connection.getState())) return;
    this.closeTimer.restart(OPEN_DURATION_MS, () => this.close());
    if (stores.cameraRole.getState().isViewfinderOpen) return;

    const { camera, videoDecoder, logError } = platform;
    this.needsKeyframe = true;
    this.subscriptions.add(
      camera.onPacket((packet) => this.decodePacket(packet)),
      videoDecoder.onFrameDrawn((frame) => this.showFrame(frame)),
      videoDecoder.onSurfaceChange(() => (this.needsKeyframe = true)),
      videoDecoder.onError((error) => {
        logError('videoDecoder.decodePacket', error);
        this.needsKeyframe = true;
      }),
      () => videoDecoder.reset(),
      () => this.capture.setViewfinderOpen(false),
    );
    this.capture.setViewfinderOpen(true);
    this.roleWriter.setState({ isViewfinderOpen: true });
  }

  close(): void {
    this.closeTimer.cancel();
    this.staleTimer.cancel();
    this.subscriptions.runAll();
    this.roleWriter.setState({ isViewfinderOpen: false, viewfinderLayout: null });
  }

  private decodePacket({ accessUnit, isKeyframe, rotationDegrees }: EncodedPacket): void {
    const { camera, clock, videoDecoder } = this.context.platform;
    if (!videoDecoder.hasSurface()) return;
    if (isKeyframe) this.needsKeyframe = false;
    if (!this.needsKeyframe) {
      this.rotationDegrees = rotationDegrees;
      this.decoderInput.decodePacket(++this.sequenceNumber, isKeyframe, accessUnit);
    } else if (clock.getMonotonicMs() - this.keyframeRequestedAtMs >= KEYFRAME_REQUEST_INTERVAL_MS) {
      this.keyframeRequestedAtMs = clock.getMonotonicMs();
      camera.requestKeyframe();
    }
  }

  private showFrame({ width, height }: FrameSize): void {
    const viewfinderLayout = { width, height, rotationDegrees: this.rotationDegrees };
    writeChangedFields(this.roleWriter, this.context.stores.cameraRole.getState(), { viewfinderLayout });
    this.staleTimer.restart(STALE_AFTER_MS, () => this.roleWriter.setState({ viewfinderLayout: null }));
  }
}
