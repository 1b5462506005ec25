import { expect, test as screenshotTest } from '@/e2e/support/screenshotTest';

export { expect };

export const test = screenshotTest.extend<{ captureLiveState: (name: string) => Promise<void> }>({
  /** Captures the monitor with a fresh picture. A fast-forward or a slow computer leaves it stale for a moment. */
  captureLiveState: async ({ preview, monitor, captureState }, provide) => {
    await provide(async (name) => {
      await expect(async () => {
        await preview.setClockPaused(false);
        await monitor.waitForDrawnFrames(2);
        await preview.setClockPaused(true);
        expect(await monitor.evaluateRuntime(({ stores }) => stores.video.getState().isStale)).toBe(false);
      }).toPass();
      await captureState(monitor, name);
    });
  },
});
