import { expect } from '@playwright/test';
import { DEPOT, HOUSES } from './demoTown';
import type { Driver } from './driver';

/** A route from 08:00 with `count` stops, open in the editor, and more addresses to add. */
export async function planDay(driver: Driver, count: number) {
  await driver.newRoute('Morning round', DEPOT);
  for (const address of HOUSES.slice(0, count)) await driver.addStop(address);
  await expect(driver.byId('route-summary')).toContainText(`${count} stop`);
  await driver.untilPlanned();
  return { spare: HOUSES.slice(count) };
}
