import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import type { PhoneConditions } from '@/dev/simulation/conditions';
import type { PhoneId } from '@/dev/simulation/Simulation';
import type { AppRuntime } from '@/services/createAppRuntime';
import { getSessionSnapshot } from '@/test/getSessionSnapshot';

const LAUNCH_TIMEOUT_MS = 90_000;

/** One phone of the preview. */
export class Phone {
  /** The app's screens. */
  readonly screen: FrameLocator;
  /** The iframe, for screenshots and coordinates. */
  readonly frame: Locator;
  readonly recordingTimer: Locator;

  constructor(
    readonly page: Page,
    readonly id: PhoneId,
  ) {
    this.frame = page.locator(`iframe[name="${id}"]`);
    this.screen = this.frame.contentFrame();
    this.recordingTimer = this.screen.getByRole('timer');
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that navigation keeps mounted behind the current one. */
  getText(text: string | RegExp) {
    return this.screen.getByText(text).filter({ visible: true });
  }

  /** The time that `recordingTimer` shows. */
  async getRecordingTimeSec() {
    const [minutes, seconds] = (await this.recordingTimer.innerText()).split(':').map(Number);
    return minutes * 60 + seconds;
  }

  async waitForRecordingTime(timeSec: number) {
    await expect.poll(() => this.getRecordingTimeSec(), { timeout: 60_000 }).toBeGreaterThanOrEqual(timeSec);
  }

  getConditions() {
    return this.page.evaluate((id) => window.simulation.phones[id].conditions.getState(), this.id);
  }

  async setConditions(changes: Partial<PhoneConditions>) {
    await this.page.evaluate(({ id, changes }) => window.simulation.phones[id].conditions.setState(changes), {
      id: this.id,
      changes,
    });
  }

  /** Runs `callback` in the browser with the app's runtime, to arrange or read what no screen shows. */
  async evaluateRuntime<Result, Argument>(
    callback: (runtime: AppRuntime, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const runtime = await this.page.waitForFunction(
      (id) => window.simulation?.phones[id].appProcess.getState().runtime,
      this.id,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
    return runtime.evaluate(callback as never, argument);
  }

  getSession() {
    return this.evaluateRuntime(getSessionSnapshot);
  }

  /** Includes unfinished recordings, whose `url` is null. */
  getGalleryFiles() {
    return this.page.evaluate((id) => {
      const { files } = window.simulation.phones[id].gallery.store.getState();
      return files.map(({ blob, ...file }) => ({ ...file, sizeBytes: blob.size }));
    }, this.id);
  }

  /** Waits until the gallery holds exactly `videoCount` finished videos, and returns their URLs. */
  async waitForSavedVideos(videoCount: number) {
    const getUrls = async () =>
      (await this.getGalleryFiles()).flatMap(({ kind, url }) => (kind === 'video' && url !== null ? [url] : []));
    await expect.poll(getUrls).toHaveLength(videoCount);
    return getUrls();
  }

  /** Waits until this phone has drawn `frameCount` more frames of the live picture. */
  async waitForDrawnFrames(frameCount: number) {
    const counter = await this.page.evaluateHandle((id) => {
      const { videoDecoder } = window.simulation.phones[id].appProcess.getState().runtime!.platform;
      const counter = { frameCount: 0, unsubscribe: videoDecoder.onFrameDrawn(() => void (counter.frameCount += 1)) };
      return counter;
    }, this.id);
    await expect
      .poll(() => counter.evaluate((counter) => counter.frameCount), { message: 'drawn frames', intervals: [100] })
      .toBeGreaterThanOrEqual(frameCount);
    await counter.evaluate((counter) => counter.unsubscribe());
  }

  async waitForLaunch() {
    await expect(this.screen.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Ends the app's process and launches it at `path`. Stored data and the gallery remain. */
  async restartApp(path = '/') {
    await this.frame.evaluate(async (frame: HTMLIFrameElement, path) => {
      frame.contentWindow!.location.replace(path);
      await new Promise((resolve) => frame.addEventListener('load', resolve, { once: true }));
    }, path);
    await this.waitForLaunch();
  }

  async openTab(name: string) {
    await this.screen.getByRole('tab', { name }).click();
  }

  async pressBack() {
    await this.clickPreviewButton('Back');
  }

  async addSampleScripts() {
    await this.clickPreviewButton('Sample scripts');
  }

  private async clickPreviewButton(name: string) {
    await this.page
      .getByRole('region', { name: `${this.id} phone` })
      .getByRole('button', { name })
      .click();
  }
}
