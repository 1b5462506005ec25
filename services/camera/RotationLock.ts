import type { EncodedPacket, RotationDegrees, VideoSource } from '@/services/platform/VideoSource';
import type { CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';

/** A file keeps the rotation with which it started. The preview keeps it too, so that it shows what the file gets. */
export class RotationLock {
  /** The camera, with the file's rotation on each packet. */
  readonly source: VideoSource;
  private fileRotation: RotationDegrees | null = null;
  private isCameraTurned = false;

  constructor(
    camera: VideoSource,
    private readonly cameraWriter: StoreWriter<CameraState, 'isCameraTurned'>,
  ) {
    this.source = {
      startStream: (format, bitrateBps) => camera.startStream(format, bitrateBps),
      stopStream: () => camera.stopStream(),
      grantFrameCredit: () => camera.grantFrameCredit(),
      setBitrate: (bitrateBps) => camera.setBitrate(bitrateBps),
      requestKeyframe: () => camera.requestKeyframe(),
      onPacket: (listener) => camera.onPacket((packet) => listener(this.applyRotation(packet))),
      onFrameDropped: camera.onFrameDropped,
    };
  }

  /** Null between recordings. */
  setFileRotation(fileRotation: RotationDegrees | null): void {
    this.fileRotation = fileRotation;
    this.setCameraTurned(false);
  }

  private applyRotation(packet: EncodedPacket): EncodedPacket {
    const rotationDegrees = this.fileRotation ?? packet.rotationDegrees;
    this.setCameraTurned(rotationDegrees !== packet.rotationDegrees);
    return this.isCameraTurned ? { ...packet, rotationDegrees } : packet;
  }

  private setCameraTurned(isCameraTurned: boolean): void {
    if (isCameraTurned === this.isCameraTurned) return;
    this.isCameraTurned = isCameraTurned;
    this.cameraWriter.setState({ isCameraTurned });
  }
}
