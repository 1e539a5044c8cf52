import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8123);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 393, height: 852 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
  },
  webServer: {
    command: `npx expo serve --port ${PORT}`,
    cwd: 'dev',
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
