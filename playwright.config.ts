import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

const PORT = 8099;
// Set PREVIEW_URL to test a preview that is already running, such as `npm run dev`.
const running = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: running ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: running
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PORT}`,
        url: `http://localhost:${PORT}`,
        timeout: 600_000,
      },
});
