import { test as baseTest, expect, type APIRequestContext } from '@playwright/test';

import type { Phone } from '@/e2e/support/Phone';
import { Preview } from '@/e2e/support/Preview';
import { startCachingProxy } from '@/e2e/support/startCachingProxy';

export { expect };

/** Metro's first build takes minutes on two cores. */
const BUILD_TIMEOUT_MS = 300_000;

async function buildBundle(request: APIRequestContext) {
  const page = await request.get('/');
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath === undefined) throw new Error('the page at baseURL is not the preview');
  const response = await request.get(bundlePath);
  if (!response.ok()) throw new Error(`Metro could not build the preview: ${(await response.json()).message}`);
}

/** Each test gets two fresh installs, and fails on a console warning, an error or a request to another host. */
export const test = baseTest.extend<{ preview: Preview; camera: Phone; monitor: Phone }, { previewUrl: string }>({
  // One download serves every frame of every test, so all of them run the same code.
  previewUrl: [
    async ({ playwright }, provide, { project }) => {
      const proxy = await startCachingProxy(project.use.baseURL!);
      const request = await playwright.request.newContext({ baseURL: proxy.url, timeout: BUILD_TIMEOUT_MS });
      await buildBundle(request);
      await request.dispose();
      await provide(proxy.url);
      proxy.close();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  preview: async ({ page, previewUrl }, provide) => {
    const preview = new Preview(page);
    try {
      await preview.open(previewUrl);
      await provide(preview);
    } finally {
      expect.soft(preview.getProblems()).toEqual([]);
    }
  },
  camera: ({ preview }, provide) => provide(preview.camera),
  monitor: ({ preview }, provide) => provide(preview.monitor),
});
