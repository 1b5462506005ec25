import { defineConfig } from '@playwright/test';
import which from 'which';

const isCi = Boolean(process.env.CI);
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const previewUrl = `http://localhost:${previewPort}`;

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // Software video takes both cores of a small machine.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: isCi,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Wide enough for two unscaled phones in landscape.
    viewport: { width: 2200, height: 960 },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${previewPort}`,
    url: previewUrl,
    reuseExistingServer: !isCi,
    timeout: 120_000,
  },
});
