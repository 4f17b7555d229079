import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { basename, resolve } from 'node:path';
import { test as base, expect } from '../fixtures';
import { PROJECT_DIRECTORY } from '../support/environment';

interface ScreenshotFixtures {
  /** Checks the screen with axe and saves screenshots/<language>/<file>-<name>.png. */
  capture(name: string, page?: Page): Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The preview has no frames, so axe can skip its slower multi-page mode.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)
    );
}

export const test = base.extend<ScreenshotFixtures>({
  async capture({ page: defaultPage }, provide, { file, project }) {
    const prefix = basename(file, '.screens.ts');
    await provide(async (name, page = defaultPage) => {
      await page.evaluate(() => document.fonts.ready);
      const violations = await findSeriousViolations(page);
      const directory = resolve(PROJECT_DIRECTORY, 'screenshots', project.name);
      await page.screenshot({ path: `${directory}/${prefix}-${name}.png` });
      expect.soft(violations, `axe findings on ${name}`).toEqual([]);
    });
  },
});

export { expect };
export type { DevServer, Member, PhoneApp } from '../fixtures';
