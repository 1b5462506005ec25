import { expect, test as screenshotTest } from '@/e2e/support/screenshotTest';

export { expect };

export const test = screenshotTest.extend<{ captureLiveState: (name: string) => Promise<void> }>({
  /** Captures the monitor with a fresh picture. */
  captureLiveState: async ({ preview, monitor, captureState }, provide) => {
    await provide(async (name) => {
      await preview.pauseOnLivePicture();
      await captureState(monitor, name);
    });
  },
});
