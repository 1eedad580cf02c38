import { test as base, expect } from '@playwright/test';
import type { BrowserContext } from '@playwright/test';

import { monitorConsole } from './consoleMonitor';
import { Device } from './device';

interface Fixtures {
  /** Console errors and warnings so far. The test fails unless it is empty at the end. */
  consoleProblems: string[];
  /** The phone that `page` shows. */
  device: Device;
  /** Creates another phone, with its own storage. */
  createDevice(): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      monitorConsole(page, problems);
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  device: ({ page }, provide) => provide(new Device(page)),

  async createDevice({ browser, consoleProblems }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      monitorConsole(page, consoleProblems);
      return new Device(page);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
export { createEmail, createUser, readSignInCode } from './users';
export type { TestUser } from './users';
