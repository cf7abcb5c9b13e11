import { expectAccessible, snap } from './support/audit';
import { minutesOf } from './support/driver';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';

const card = (driver) => driver.byId('current-stop');

test('check 10: Done on every stop completes the route, on buttons that never move', async ({
  driver,
  page,
}) => {
  await planDay(driver, 4);
  const titles = await driver.titles();
  await driver.editStop(titles[0], {
    Label: 'Order 1042',
    Notes: 'Side gate, code 4471',
    'Customer phone': '(718) 555-0100',
  });
  await driver.startDriving();
  await expect(card(driver)).toContainText('Side gate, code 4471');
  await snap(page, 'drive');
  await expectAccessible(page);

  const places = new Set();
  for (const title of titles) {
    await expect(card(driver)).toContainText(title);
    places.add(
      await driver
        .button('Done')
        .evaluate((done) => JSON.stringify(done.parentElement.getBoundingClientRect())),
    );
    await driver.tap('Done');
  }
  expect(places.size).toBe(1);
  await expect(driver.byId('count-done')).toContainText('4');
  await snap(page, 'drive-completed');

  await driver.tap('Undo');
  await expect(card(driver)).toContainText(titles[3]);
  await driver.tap('Done');
  await driver.tap('Back to routes');
  await expect(driver.byId('route-card')).toContainText('Completed');
  await driver.openRoute('Morning round');
  await expect(driver.byId('route-summary')).toHaveText('4 done');
  await snap(page, 'editor-completed');
});

test('Arrive stays, a double tap counts once, and Failed and Skip advance', async ({
  driver,
  page,
}) => {
  await planDay(driver, 4);
  const titles = await driver.titles();
  await driver.startDriving();
  await driver.tap('Arrive');
  await expect(card(driver)).toContainText('Arrived');
  await expect(card(driver)).toContainText(titles[0]);

  await driver.button('Done').dblclick({ delay: 20 });
  await expect(driver.text('1 of 4 done')).toBeVisible();
  expect(await page.evaluate(() => getSelection().toString())).toBe('');
  await snap(page, 'drive-undo');
  await driver.tap('Failed');
  await driver.tap('Skip');
  await expect(card(driver)).toContainText(titles[3]);
  await driver.tap('Show 3 finished stops');
  await expect(driver.byId('finished-row')).toHaveText([/Skipped/, /Failed/, /Done/]);
});

for (const [name, progress] of [
  ['Done', '1 of 3 done'],
  ['Skip', '1 of 3 finished'],
]) {
  test(`${name} keeps the focus, and a doubled key counts once`, async ({ driver, page }) => {
    await planDay(driver, 3);
    await driver.startDriving();
    const button = driver.button(name);
    await expect(button).toHaveCSS('pointer-events', 'auto');
    await button.focus();
    await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);
    await expect(button).toHaveCSS('pointer-events', 'auto');
    await expect(driver.text(progress)).toBeVisible();
    await expect(button).toBeFocused();
  });
}

test('a Done outlasts a reload in the same instant, with no server to restore it', async ({
  driver,
  page,
}) => {
  await planDay(driver, 4);
  await driver.startDriving();
  await page.route('**/sync*', (route) => route.abort());
  for (const done of [1, 2, 3]) {
    await page.evaluate(() => addEventListener('click', () => location.reload(), true));
    await Promise.all([page.waitForEvent('load'), driver.tap('Done')]);
    await expect(driver.text(`${done} of 4 done`)).toBeVisible();
  }
});

test('a Done outlasts a reload while the save before it is still running', async ({
  driver,
  page,
}) => {
  await planDay(driver, 2);
  await driver.startDriving();
  await page.route('**/sync*', (route) => route.abort());
  // As on a slow disk, the page doesn't hear that a write has ended.
  await page.evaluate(() =>
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }),
  );
  await driver.tap('Arrive');
  await driver.tap('Done');
  await expect(driver.text('1 of 2 done')).toBeVisible();
  await page.reload();
  await expect(driver.text('1 of 2 done')).toBeVisible();
});

test('numbers stay on their parcels through Make next and a late addition', async ({ driver }) => {
  const { spare } = await planDay(driver, 3);
  const titles = await driver.titles();
  await driver.startDriving();
  await driver.row(titles[2]).click();
  await driver.tap('Make this next');
  await expect(card(driver).getByTestId('stop-number')).toHaveText('3');

  await driver.tap('Edit route');
  await driver.addStop(spare[0]);
  await driver.untilPlanned();
  for (const [index, title] of [...titles, spare[0]].entries()) {
    await expect(driver.row(title).getByTestId('stop-number')).toHaveText(String(index + 1));
  }
  await driver.tap('Resume');
  await expect(card(driver)).toContainText(titles[2]);
});

test('Navigate and Text ETA hand off, and ETAs follow the clock on return', async ({
  driver,
  page,
}) => {
  await planDay(driver, 1);
  await driver.editStop((await driver.titles())[0], { 'Customer phone': '718 555 0100' });
  await driver.startDriving();
  await page.evaluate(() => (window.open = (url) => ((window.opened = url), null)));
  const opened = () => page.evaluate(() => decodeURIComponent(window.opened));
  const eta = () => card(driver).getByTestId('stop-time').textContent();

  await driver.tap('Navigate');
  expect(await opened()).toMatch(/destination=-?\d+\.\d{6},-?\d+\.\d{6}$/);
  await driver.tap('Text ETA');
  expect(await opened()).toBe(
    `sms:7185550100?body=Your delivery should arrive at about ${await eta()}.`,
  );

  const before = minutesOf(await eta());
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 2 * 3_600_000;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect
    .poll(async () => (minutesOf(await eta()) - before + 1440) % 1440)
    .toBeGreaterThan(90);
});

test('starting a route planned for another day offers to move it', async ({ driver }) => {
  await planDay(driver, 1);
  await driver.tap('Settings');
  await driver.field('Date').fill('2020-02-03');
  await driver.tap('Save');
  await driver.tap('Start');
  await driver.tap('Move to today');
  await driver.tap('Edit route');
  await expect(driver.text(/^Start · /)).not.toContainText('Mon, Feb 3');
});
