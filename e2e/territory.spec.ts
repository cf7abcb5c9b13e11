import { expectAccessible, snap } from './support/audit';
import { becomePro, buy, playStoreEvent } from './support/billing';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';

/** The one stop of a three-stop day that lies at the top of the map. */
const NORTHERN_STOP = '90 Orchard Street';

async function tapCorners(page, corners) {
  const map = page.getByRole('group', { name: 'Map' }).filter({ visible: true });
  await expect(map.locator('.leaflet-overlay-pane canvas')).toBeVisible();
  const { width, height } = await map.boundingBox();
  for (const [x, y] of corners) await map.click({ position: { x: x * width, y: y * height } });
}

const SOUTH = [
  [0.02, 0.55],
  [0.98, 0.55],
  [0.98, 0.98],
  [0.02, 0.92],
];

async function saveSouth(driver) {
  await tapCorners(driver.page, SOUTH);
  await driver.field('Territory name').fill('South side');
  await expect(driver.text('1 stop outside')).toBeVisible();
}

const exclude = (page) => page.getByRole('switch', { name: 'Exclude outside stops' }).click();

test('check 9 and scenario 1: buying opens Territory, which flags a stop and sets it aside', async ({
  driver,
  page,
}) => {
  await planDay(driver, 3);
  await driver.tap('Territory, Pro');
  await buy(driver);

  await tapCorners(page, [SOUTH[0], SOUTH[2], SOUTH[1], SOUTH[3]]);
  await driver.tap('Save');
  await expect(driver.text('The edges cross')).toBeVisible();
  await expect(driver.text('Give the territory a name')).toBeVisible();
  await driver.tap('Undo last corner');
  await expect(driver.text('3 of 200 corners')).toBeVisible();
  await driver.tap('Clear corners');
  await driver.tap('Undo clearing');
  await expect(driver.text('3 of 200 corners')).toBeVisible();
  await driver.tap('Clear corners');
  await driver.tap('Close');

  await driver.tap('Territory');
  await saveSouth(driver);
  await snap(page, 'territory');
  await expectAccessible(page);
  await driver.tap('Save');
  await expect(driver.rows().filter({ hasText: 'Outside territory' })).toContainText([
    NORTHERN_STOP,
  ]);

  await driver.tap('Territory');
  await exclude(page);
  await driver.tap('Save');
  await expect(driver.rows().getByTestId('stop-number')).toHaveText(['1', '2']);
  await expect(driver.byId('set-aside-row')).toContainText(NORTHERN_STOP);
  await snap(page, 'editor-set-aside');

  await driver.tap('Territory');
  await driver.tap('Delete territory');
  await driver.tap('Delete');
  await driver.tap('Close');
  await expect(driver.rows()).toHaveCount(3);
});

test('scenarios 27 and 16: expiry mid-drive changes nothing but the tools, and resubscribing brings them back', async ({
  driver,
  page,
}) => {
  await becomePro(driver);
  await planDay(driver, 3);
  await driver.tap('Territory');
  await saveSouth(driver);
  await exclude(page);
  await driver.tap('Save');
  await expect(driver.rows()).toHaveCount(2);
  const order = await driver.titles();
  await driver.startDriving();

  await playStoreEvent(driver, 'expire');
  await expect(driver.byId('current-stop')).toContainText(order[0]);
  await driver.tap('Edit route');
  await expect(driver.button(/^(Import|Territory)/)).toHaveCount(0);
  expect(await driver.titles()).toEqual(order);
  await driver.tap('Bring back');
  await expect(driver.row(NORTHERN_STOP)).toContainText('Outside territory');

  await driver.tap('Back');
  await driver.openTab('Account');
  await expect(driver.button('Resubscribe')).toBeVisible();
  await becomePro(driver);
  await driver.openRoute('Morning round');
  await driver.tap('Territory');
  await expect(driver.field('Territory name')).toHaveValue('South side');
});
