import { test as base, expect, type BrowserContext } from '@playwright/test';
import { Driver } from './driver';
import { PHONE } from './phone';
import { serveTown, type ServedTown, type Town } from './town';

interface PerTest {
  /** Signed in to a new account, on Routes. */
  driver: Driver;
  /** Opens the app in a browser with storage of its own, signed out. */
  anotherPhone: () => Promise<Driver>;
}

interface PerWorker {
  town: Town;
  backend: ServedTown;
}

export const test = base.extend<PerTest, PerWorker>({
  town: ['demo', { scope: 'worker', option: true }],
  backend: [
    async ({ town }, provide) => {
      const backend = await serveTown(town);
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  driver: async ({ page, backend }, provide) => {
    const driver = new Driver(page, backend);
    await driver.signIn();
    await provide(driver);
  },
  anotherPhone: async ({ browser, backend }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext(PHONE);
      contexts.push(context);
      return new Driver(await context.newPage(), backend);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
