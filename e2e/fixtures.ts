import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../src/locales/i18n';
import { resolveLanguage } from '../src/locales/language';
import { connectToDevServer, type DevServer } from './support/devServer';
import { PhoneApp } from './support/PhoneApp';
import { startServer } from './support/serverProcess';

interface TestFixtures {
  app: PhoneApp;
  /** Creates another phone, with its own storage and device ID. */
  createPhone(): Promise<PhoneApp>;
  /** Looks up text in the language of the Playwright project. */
  t: TFunction;
}

interface WorkerFixtures {
  /** Shared by the tests of one worker, so its clock may be ahead of real time. */
  devServer: DevServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  devServer: [
    async ({}, provide, { parallelIndex }) => {
      const server = await startServer(parallelIndex);
      await provide(connectToDevServer(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  async app({ page, devServer, locale }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new PhoneApp(page, devServer, locale!));
    expect(uncaughtErrors).toEqual([]);
  },

  async createPhone({ browser, devServer, locale }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new PhoneApp(await context.newPage(), devServer, locale!);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async t({ locale }, provide) {
    await provide(i18n.getFixedT(resolveLanguage(locale!)));
  },
});

export { expect };
export type { DevServer, Member } from './support/devServer';
export type { PhoneApp };
