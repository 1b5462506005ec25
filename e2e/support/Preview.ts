import { expect, type Page } from '@playwright/test';

import type { LinkConditions } from '@/dev/simulation/conditions';
import { Phone } from '@/e2e/support/Phone';

/** Leaves a two-core machine time for the test itself. */
const TEST_MAX_FPS = 5;
/** The monitor takes a press of Record, Stop or Retake within 800 ms of the previous one for a double tap. */
const MIN_PRESS_INTERVAL_MS = 850;

/** Where these exist, React's development build reports every element and render to the browser's profiler. */
function disableReactProfiling() {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
}

/** The page with both phones. Tests use the left phone as the camera and the right one as the monitor. */
export class Preview {
  readonly camera: Phone;
  readonly monitor: Phone;
  private readonly problems: string[] = [];
  private readonly allowedMessages: RegExp[] = [];
  private nextPressAtMs = 0;

  constructor(readonly page: Page) {
    this.camera = new Phone(page, 'left');
    this.monitor = new Phone(page, 'right');
  }

  async open(url: string) {
    await this.watchForProblems(new URL(url).host);
    await this.page.addInitScript(disableReactProfiling);
    await this.page.goto(url);
    await this.page.waitForFunction(() => window.simulation !== undefined);
    await this.setLinkConditions({ maxFps: TEST_MAX_FPS });
    await Promise.all([this.camera.waitForLaunch(), this.monitor.waitForLaunch()]);
  }

  /** For a test that causes a failure, which the app then logs. */
  allowConsoleMessage(pattern: RegExp) {
    this.allowedMessages.push(pattern);
  }

  /** Console warnings, errors and requests to other hosts. */
  getProblems() {
    return this.problems.filter((problem) => !this.allowedMessages.some((pattern) => pattern.test(problem)));
  }

  async setLinkConditions(changes: Partial<LinkConditions>) {
    await this.page.evaluate((changes) => window.simulation.link.setState(changes), changes);
  }

  /** The `Clock` time of both phones. */
  getTimeMs() {
    return this.page.evaluate(() => window.simulation.clock.getMonotonicMs());
  }

  /** Fast-forwards both phones, with the link up. Frames stop meanwhile: each would turn stale and re-render twice. */
  async advanceTime(durationMs: number) {
    await this.page.evaluate(async (durationMs) => {
      const { clock, link } = window.simulation;
      const { maxFps } = link.getState();
      link.setState({ maxFps: 0 });
      await clock.advanceTime(durationMs);
      link.setState({ maxFps });
    }, durationMs);
  }

  /** Stops the timers, sensors and link of both phones. `advanceTime` still works. */
  async setClockPaused(isPaused: boolean) {
    await this.page.evaluate((isPaused) => window.simulation.clock.setPaused(isPaused), isPaused);
  }

  /** Pauses while the picture is fresh. A fast-forward or a slow computer leaves it stale for a moment. */
  async pauseOnLivePicture() {
    await expect(async () => {
      await this.setClockPaused(false);
      await this.monitor.waitForDrawnFrames(2);
      await this.setClockPaused(true);
      expect(await this.monitor.evaluateRuntime(({ stores }) => stores.video.getState().isStale)).toBe(false);
    }).toPass();
  }

  /** Pairs from both Home screens, and waits for the first frame. With `isPro`, the monitor owns Pro. */
  async pairPhones({ isPro = false } = {}) {
    if (isPro) await this.monitor.setConditions({ ownedProduct: 'lifetime' });
    await this.camera.getButton(/^Use as camera/).click();
    await this.monitor.getButton(/^Use as monitor/).click();
    await this.monitor.waitForDrawnFrames(1);
  }

  /** Fast-forwards as far as needed for the monitor to count the tap as a separate press. */
  async pressRecordingButton(name: 'Record' | 'Stop recording' | 'Retake') {
    const remainingMs = this.nextPressAtMs - (await this.getTimeMs());
    if (remainingMs > 0) await this.advanceTime(remainingMs);
    await this.monitor.getButton(name).click();
    this.nextPressAtMs = (await this.getTimeMs()) + MIN_PRESS_INTERVAL_MS;
  }

  /** Taps Record on the monitor, and waits until the camera has confirmed it. */
  async startRecording() {
    await this.pressRecordingButton('Record');
    await expect(this.monitor.recordingTimer).toBeVisible();
  }

  /** Taps Stop on the monitor, and returns the URL of the video that the camera saved. */
  async stopRecording() {
    const videoCount = (await this.camera.getGalleryFiles()).filter(({ kind }) => kind === 'video').length;
    await this.pressRecordingButton('Stop recording');
    return (await this.camera.waitForSavedVideos(videoCount))[videoCount - 1];
  }

  private async watchForProblems(previewHost: string) {
    const checkUrl = (url: string) => {
      if (/^(http|ws)/.test(url) && new URL(url).host !== previewHost) this.problems.push(`request to ${url}`);
    };
    this.page.on('request', (request) => checkUrl(request.url()));
    this.page.on('pageerror', (error) => this.problems.push(`uncaught ${error.stack || error.message}`));
    this.page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.problems.push(`${message.type()}: ${message.text()}`);
    });
    // No WebSocket reaches Metro, so saving a file does not refresh a page under test.
    await this.page.routeWebSocket(/./, (socket) => checkUrl(socket.url()));
  }
}
