import { expect } from '@playwright/test';
import { someHouses, streetOf } from './demoTown';
import type { Driver } from './driver';

/** A route from 08:00 with `count` stops, open in the editor, and more addresses to add. */
export async function planDay(driver: Driver, count: number) {
  const [start, ...addresses] = (await someHouses(driver.backend, count + 3)).map(streetOf);
  await driver.newRoute('Morning round', start);
  for (const address of addresses.slice(0, count)) await driver.addStop(address);
  await expect(driver.byId('route-summary')).toContainText(`${count} stop`);
  await driver.untilPlanned();
  return { spare: addresses.slice(count) };
}
