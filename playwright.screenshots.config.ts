import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  workers: 1,
  timeout: 600_000,
  // Large enough for an unscaled tablet in either orientation.
  use: { ...baseConfig.use, viewport: { width: 2540, height: 1300 } },
});
