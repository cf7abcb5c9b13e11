import { expectAccessible, snap } from './support/audit';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';

test('a second phone sees the same route, and then a Done made offline', async ({
  driver,
  anotherPhone,
}) => {
  const { page } = driver;
  let syncedOrder = { stopIds: [], optimized: false };
  page.on('response', (reply) => {
    const records: { kind: string; data: never }[] = reply.request().postDataJSON()?.records ?? [];
    syncedOrder = records.find(({ kind }) => kind === 'order')?.data ?? syncedOrder;
  });
  await planDay(driver, 3);
  await expect.poll(() => [syncedOrder.stopIds.length, syncedOrder.optimized]).toEqual([3, true]);
  const [titles, etas] = [await driver.titles(), await driver.etas()];

  const second = await anotherPhone();
  await second.signIn(driver.email);
  await second.openRoute('Morning round');
  await second.untilPlanned();
  expect([await second.titles(), await second.etas()]).toEqual([titles, etas]);

  await driver.startDriving();
  await page.context().setOffline(true);
  await driver.tap('Done');
  await driver.tap('Back');
  await driver.tap('Back');
  await expect(driver.text(/saved on this phone, not synced yet/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'routes-unsynced');

  const pushed = page.waitForResponse((reply) => !!reply.request().postData()?.includes('"done"'));
  await page.context().setOffline(false);
  await pushed;
  await expect(driver.text(/not synced yet/)).toBeHidden();
  await second.page.goto(second.backend.url);
  await second.tap('Resume');
  await expect(second.text('1 of 3 done')).toBeVisible();
});

test('unsynced work outlasts a failing server and a restart', async ({ driver, anotherPhone }) => {
  const { page } = driver;
  await page.route('**/sync*', (route) => route.fulfill({ status: 503 }));
  await driver.newRoute('Made in an outage');
  await driver.tap('Back');
  await expect(driver.text(/Can't sync right now. 2 changes/)).toBeVisible();
  await page.reload();
  await expect(driver.text(/Can't sync right now. 2 changes/)).toBeVisible();

  const pushed = page.waitForResponse((reply) => reply.ok() && !!reply.request().postData());
  await page.unrouteAll();
  await pushed;
  await expect(driver.text(/Can't sync/)).toBeHidden();
  const second = await anotherPhone();
  await second.signIn(driver.email);
  await expect(second.text('Made in an outage')).toBeVisible();
});

test('a change that the server refuses stays on the phone, and Retry sends it again', async ({
  driver,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const refusal = { refused: [{ index: 0, reason: 'It is too new.' }], cursor: null };
  await page.route('**/sync', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ json: { ...refusal, serverTime: Date.now() } })
      : route.continue(),
  );
  await driver.newRoute('Morning round');
  await driver.tap('Back');
  await expect(driver.text(/refused 1 change to “Morning round”.*It is too new/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'routes-refused');

  await page.unrouteAll();
  const pushed = page.waitForResponse((reply) => reply.ok() && !!reply.request().postData());
  await driver.tap('Retry');
  expect((await (await pushed).json()).refused).toEqual([]);
  await expect(driver.text(/refused/)).toBeHidden();
});
