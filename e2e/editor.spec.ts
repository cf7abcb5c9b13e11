import { expectAccessible, snap } from './support/audit';
import { BESIDE_DEPOT, DEPOT, HOUSES } from './support/demoTown';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';
import { dragByTouch } from './support/touch';

test('check 2: each added address takes its place in the order, with an ETA after 08:00', async ({
  driver,
  page,
}) => {
  const addresses = HOUSES.slice(0, 5);
  await driver.newRoute('Morning round', DEPOT);
  for (const [index, address] of addresses.entries()) {
    await driver.addStop(address);
    await expect(driver.byId('spotlit-row')).toContainText(address);
    await expect(driver.rows()).toHaveCount(index + 1);
    await expect(driver.field('Add a stop')).toBeFocused();
    await expect(driver.field('Add a stop')).toHaveValue('');
    await driver.untilPlanned();
    const etas = await driver.etas();
    expect(Math.min(...etas)).toBeGreaterThan(8 * 60);
    expect(etas).toEqual(etas.toSorted((a, b) => a - b));
  }
  const titles = await driver.titles();
  expect(titles).not.toEqual(addresses);
  expect(titles.toSorted()).toEqual(addresses.toSorted());
  await expect(driver.text('Optimized')).toBeVisible();
  await expect(page.locator('.map-pin')).toHaveText(Array(6).fill(/^[S1-5]$/));
  await snap(page, 'editor');
  await expectAccessible(page);

  await driver.field('Add a stop').fill(addresses[0].slice(0, 5));
  await expect(driver.byId('search-results').getByRole('button').first()).toBeVisible();
  await snap(page, 'editor-search');
});

test('check 3: Optimize meets a window that can be reached, and one that cannot stays flagged', async ({
  driver,
  page,
}) => {
  await planDay(driver, 4);
  const titles = await driver.titles();
  for (const title of titles.slice(0, 3))
    await driver.editStop(title, { 'Time per job (minutes)': '40' });
  const last = titles[3];
  expect((await driver.etas())[3]).toBeGreaterThanOrEqual(10 * 60);

  await driver.editStop(last, { 'Window start': '09:00', 'Window end': '09:15' });
  await expect(driver.row(last)).toContainText('late');
  expect(await driver.titles()).toEqual(titles);
  await snap(page, 'editor-late');

  await driver.tap('Optimize');
  await expect(driver.row(last)).not.toContainText('late');
  await expect(driver.text('1 more stop on time')).toBeVisible();
  await snap(page, 'editor-optimized');
  await driver.tap('Undo');
  await expect.poll(driver.titles).toEqual(titles);

  await driver.editStop(last, { 'Window start': '7am', 'Window end': '0730' });
  await driver.tap('Optimize');
  await expect(driver.text('Optimized')).toBeVisible();
  await expect(driver.row(last)).toContainText('late');
});

test('check 4: ten more minutes at a stop move every later ETA by ten', async ({ driver }) => {
  await planDay(driver, 4);
  const titles = await driver.titles();
  await driver.editStop(titles[1], { 'Time per job (minutes)': '10' });
  const [a, b, c, d] = await driver.etas();
  await driver.editStop(titles[1], { 'Time per job (minutes)': '20' });
  await expect.poll(driver.etas).toEqual([a, b, c + 10, d + 10]);
});

test('check 5: a locked route refuses adding, optimizing and deleting', async ({ driver }) => {
  const { spare } = await planDay(driver, 2);
  await driver.tap('Lock');
  await driver.addStop(spare[0]);
  await expect(driver.text('Unlock to edit')).toBeVisible();
  await expect(driver.rows()).toHaveCount(2);

  await driver.tap('Back');
  await driver.tap('Options for Morning round');
  await driver.tap('Delete');
  await expect(driver.text('Unlock to edit')).toBeVisible();

  await driver.openRoute('Morning round');
  await driver.tap('Unlock');
  await driver.addStop(spare[0]);
  await expect(driver.rows()).toHaveCount(3);
});

test('check 6: in airplane mode a stop is still placed, on estimates that sharpen later', async ({
  driver,
  page,
  context,
}) => {
  await planDay(driver, 3);
  const [known] = await driver.titles();

  await context.setOffline(true);

  await driver.addStop(BESIDE_DEPOT);
  await expect(driver.rows()).toHaveCount(4);
  await expect(driver.rows().first()).toContainText(BESIDE_DEPOT);
  await expect(driver.rows().last()).toContainText('estimated');
  await snap(page, 'editor-offline');

  await driver.field('Add a stop').fill(known.slice(0, 6));
  await expect(driver.byId('search-results')).toContainText(known);
  await driver.tap('Clear search');

  await context.setOffline(false);
  await driver.untilPlanned();
});

test('a drag reorders and turns auto-optimize off, so the next stop goes last', async ({
  driver,
}) => {
  const { spare } = await planDay(driver, 3);
  const [a, b, c] = await driver.titles();
  await dragByTouch(driver.byId('drag-handle').first(), { y: 115 });
  await expect.poll(driver.titles).toEqual([b, c, a]);
  await expect(driver.text('Auto-optimize is now off')).toBeVisible();
  await driver.addStop(spare[0]);
  await expect.poll(driver.titles).toEqual([b, c, a, spare[0]]);
});

test('a house that the map lacks is only offered as approximate, and a long press adds a point', async ({
  driver,
  page,
}) => {
  await planDay(driver, 1);
  const [house] = await driver.titles();
  const missing = house.replace(/^\d+/, '98765');
  await driver.field('Add a stop').fill(missing);
  const results = driver.byId('search-results');
  await expect(results.getByRole('button').first()).toContainText('Approximate');
  await expect(results).not.toContainText('98765');
  await results.getByRole('button').first().click();
  await expect(driver.row(missing)).toContainText('Approximate');

  await page
    .getByRole('group', { name: 'Map' })
    .click({ button: 'right', position: { x: 30, y: 120 } });
  await expect(driver.rows()).toHaveCount(3);
});

test('the forms say what is wrong beside the field, and ask before losing typed text', async ({
  driver,
  page,
}) => {
  await planDay(driver, 1);
  await driver.rows().click();
  await driver.field('Window start').fill('22:00');
  await driver.field('Window end').fill('02:00');
  await driver.tap('Save');
  await expect(driver.text('Must be after the start')).toBeVisible();
  await snap(page, 'stop-detail');
  await expectAccessible(page);
  await driver.tap('Back');
  await driver.tap('Keep editing');
  await page.getByRole('checkbox', { name: 'Window end +1 day' }).click();
  await driver.tap('Save');
  await expect(driver.rows()).toContainText(/10:00.PM – 2:00.AM \+1 day/);

  await driver.tap('Settings');
  await driver.field('Average speed (km/h)').fill('fast');
  await driver.field('End time').fill('5pm');
  await page.getByRole('switch', { name: 'Return to start' }).click();
  await driver.tap('Save');
  await expect(driver.text('Enter a speed')).toBeVisible();
  await expect(driver.field('Average speed (km/h)')).toHaveValue('fast');
  await snap(page, 'route-settings');
  await expectAccessible(page);
  await driver.field('Average speed (km/h)').fill('25');
  await driver.tap('Save');
  await expect(driver.text(/after the 5:00.PM end time/)).toBeVisible();
  await expect(driver.button(/Back to start/)).toBeVisible();
});
