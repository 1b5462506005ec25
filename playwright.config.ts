import { defineConfig } from '@playwright/test';
import which from 'which';

const isCi = Boolean(process.env.CI);
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const previewUrl = `http://localhost:${previewPort}`;

/** Chromium reads only the last --disable-features, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  // Each window would spend a second of CPU time on an address bar popup.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These use the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // Both phones of a test share one thread, so two tests fill the two cores of a small machine.
  workers: 2,
  fullyParallel: true,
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
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${previewPort}`,
    url: previewUrl,
    reuseExistingServer: !isCi,
    timeout: 120_000,
  },
});
