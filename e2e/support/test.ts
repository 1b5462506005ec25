import { test as baseTest, expect } from '@playwright/test';

import type { Phone } from '@/e2e/support/Phone';
import { Preview } from '@/e2e/support/Preview';

export { expect };

/** Each test gets two fresh installs, and fails on a console warning, an error or a request to another host. */
export const test = baseTest.extend<{ preview: Preview; camera: Phone; monitor: Phone }>({
  preview: async ({ page, baseURL }, provide) => {
    const preview = new Preview(page);
    try {
      await preview.open(baseURL!);
      await provide(preview);
    } finally {
      expect.soft(preview.getProblems()).toEqual([]);
    }
  },
  camera: ({ preview }, provide) => provide(preview.camera),
  monitor: ({ preview }, provide) => provide(preview.monitor),
});
