import { EventChannel } from '@/services/events/EventChannel';
import { PlatformError } from '@/services/platform/PlatformError';
import type { ScreenCapture } from '@/services/platform/ScreenCapture';
import { FakeVideoSource } from '@/test/video/FakeVideoSource';

export class FakeScreenCapture extends FakeVideoSource implements ScreenCapture {
  isSupported = true;
  grantsConsent = true;
  isOpen = false;
  consentPromptCount = 0;

  private readonly stops = new EventChannel();
  private readonly lockChanges = new EventChannel<boolean>();
  readonly onStop = this.stops.subscribe;
  readonly onLockChange = this.lockChanges.subscribe;

  async open() {
    this.consentPromptCount += 1;
    if (!this.grantsConsent) throw new PlatformError('ERR_CAPTURE_REFUSED', 'grantsConsent is false');
    this.isOpen = true;
  }

  async close() {
    this.isOpen = false;
    await this.stopStream();
  }

  stopFromSystem() {
    void this.close();
    this.stops.emit();
  }

  setLocked(isLocked: boolean) {
    this.isPaused = isLocked;
    this.lockChanges.emit(isLocked);
  }
}
