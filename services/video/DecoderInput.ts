import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import { readFrameSize } from '@/services/video/readFrameSize';
import { rewriteSps } from '@/services/video/rewriteSps';

/** The camera stream's size, which stands until an SPS has been read. */
const DEFAULT_FRAME_SIZE: FrameSize = { width: 1280, height: 720 };

/** Passes one stream's packets to the decoder, with the frame size and the low-delay SPS that it needs. */
export class DecoderInput {
  private frameSize = DEFAULT_FRAME_SIZE;

  constructor(private readonly platform: ServicePlatform) {}

  decodePacket(sequenceNumber: number, isKeyframe: boolean, accessUnit: Uint8Array): void {
    const preparedUnit = isKeyframe ? this.prepareKeyframe(accessUnit) : accessUnit;
    this.platform.videoDecoder.decodePacket(sequenceNumber, isKeyframe, preparedUnit, this.frameSize);
  }

  private prepareKeyframe(accessUnit: Uint8Array): Uint8Array {
    try {
      this.frameSize = readFrameSize(accessUnit);
      return rewriteSps(accessUnit);
    } catch (error) {
      // The decoder may accept an SPS that the parser does not, and a delayed picture is better than none.
      this.platform.logError('video.rewriteSps', error);
      return accessUnit;
    }
  }
}
