import { test as baseTest, expect, type APIRequestContext } from '@playwright/test';

import type { Phone } from '@/e2e/support/Phone';
import { Preview } from '@/e2e/support/Preview';

export { expect };

/** Metro's first build takes minutes on two cores. */
const BUILD_TIMEOUT_MS = 300_000;

async function fetchBundle(request: APIRequestContext) {
  const page = await request.get('/');
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath === undefined) throw new Error(`the page at ${page.url()} is not the preview`);
  const response = await request.get(bundlePath, { timeout: BUILD_TIMEOUT_MS });
  if (!response.ok()) throw new Error(`Metro could not build the preview: ${(await response.json()).message}`);
  return response.body();
}

/** Each test gets two fresh installs, and fails on a console warning, an error or a request to another host. */
export const test = baseTest.extend<{ preview: Preview; camera: Phone; monitor: Phone }, { bundle: Buffer }>({
  // One download serves every frame of every test, so all of them run the same code.
  bundle: [
    async ({ playwright }, provide, { project }) => {
      const request = await playwright.request.newContext({ baseURL: project.use.baseURL });
      await provide(await fetchBundle(request));
      await request.dispose();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  preview: async ({ page, baseURL, bundle }, provide) => {
    const preview = new Preview(page);
    try {
      await preview.open(baseURL!, bundle);
      await provide(preview);
    } finally {
      expect.soft(preview.getProblems()).toEqual([]);
    }
  },
  camera: ({ preview }, provide) => provide(preview.camera),
  monitor: ({ preview }, provide) => provide(preview.monitor),
});
