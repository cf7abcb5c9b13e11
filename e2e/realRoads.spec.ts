import { snap } from './support/audit';
import { expect, test } from './support/fixtures';
import { hasQueens, NO_QUEENS, queensAddresses } from './support/town';

test.skip(!hasQueens, NO_QUEENS);
test.use({ town: 'queens' });

test('25 real addresses are searched, optimized and driven, across a restart', async ({
  driver,
  page,
}) => {
  const [start, ...addresses] = queensAddresses().slice(0, 26);
  await driver.newRoute('Queens Village', start);
  for (const address of addresses) {
    await driver.field('Add a stop').fill(address);
    await driver.field('Add a stop').press('Enter');
    await expect(driver.field('Add a stop')).toHaveValue('');
  }
  await driver.tap('Optimize');
  await driver.untilPlanned();
  await expect(driver.byId('route-summary')).toContainText('25 stops');
  await expect(driver.text('Optimized')).toBeVisible();
  await snap(page, 'queens-editor');

  await driver.startDriving();
  const title = driver.byId('current-stop').getByTestId('stop-title');
  const visited = [];
  for (let done = 0; done < 25; done++) {
    await expect(driver.text(`${done} of 25 done`)).toBeVisible();
    await expect(driver.button('Done')).toBeEnabled();
    visited.push(await title.textContent());
    if (done === 12) {
      await snap(page, 'queens-drive');
      await page.reload();
      await expect(title).toHaveText(visited[12]);
      // As a killed app does, it starts from the top and not from the page's address.
      await page.goto(driver.backend.url);
      await expect(title).toHaveText(visited[12]);
    }
    await driver.tap('Done');
  }
  expect(visited.toSorted()).toEqual(addresses.toSorted());
  await driver.tap('Back to routes');
  await expect(driver.byId('route-card')).toContainText('Completed');
});
