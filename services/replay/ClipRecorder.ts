import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { Payload } from '@/services/protocol/controlMessages';
import type { PictureClip } from '@/services/replay/PictureClip';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { VideoBody } from '@/services/video/videoBody';

/** A seek decodes from the keyframe before its target. */
const KEYFRAME_INTERVAL_MS = 3000;
const KEYFRAME_RETRY_MS = 500;

/** Adds the frames that one connection delivers to a take's clip, and asks for the keyframes that replay needs. */
export class ClipRecorder {
  private state: 'needsKeyframe' | 'caching' | 'stopped' = 'needsKeyframe';
  private nextRequestAtMs = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: PeerConnection,
    private readonly clip: PictureClip,
    readonly timing: Payload<'take.timing'>,
  ) {
    this.requestKeyframe();
  }

  addBody({ captureLinkTimeMs, isKeyframe, isCongested, rotationDegrees, accessUnit }: VideoBody): void {
    if (this.state === 'stopped') return;
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (isKeyframe) {
      this.state = 'caching';
      this.nextRequestAtMs = nowMs + KEYFRAME_INTERVAL_MS;
    } else if (nowMs >= this.nextRequestAtMs && (!isCongested || this.state === 'needsKeyframe')) {
      this.requestKeyframe();
    }
    const timeMs = captureLinkTimeMs - this.timing.originLinkTimeMs;
    if (this.state === 'caching')
      this.writeClip(() => this.clip.addFrame({ timeMs, isKeyframe, rotationDegrees, accessUnit }));
  }

  stop(): void {
    this.state = 'stopped';
    this.writeClip(() => this.clip.flushFrames());
  }

  /** After a failure, the rest of the take is a gap. */
  private writeClip(write: () => void): void {
    try {
      write();
    } catch (error) {
      this.state = 'stopped';
      this.context.platform.logError('replay.cachePicture', error);
    }
  }

  private requestKeyframe(): void {
    this.nextRequestAtMs = this.context.platform.clock.getMonotonicMs() + KEYFRAME_RETRY_MS;
    this.connection.sendMessage({ type: 'keyframe.request', payload: {} });
  }
}
