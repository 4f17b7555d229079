import { defineConfig } from '@playwright/test';
import { findChromium, PREVIEW_PORT } from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Phones do not hint glyphs, and hinting changes where text wraps.
      args: ['--font-render-hinting=none'],
    },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Paris',
    viewport: LARGE_PHONE,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'en', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'fr',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2, locale: 'fr-FR', viewport: SMALL_PHONE },
    },
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 300_000,
  },
});
