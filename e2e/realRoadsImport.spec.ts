import { snap } from './support/audit';
import { becomePro } from './support/billing';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importing';
import { hasQueens, NO_QUEENS, queensAddresses } from './support/town';
import { sharedFile } from '../backend/testing/sharedFile';

test.skip(!hasQueens, NO_QUEENS);
test.use({ town: 'queens' });

test('a day of 200 parcels goes from file to an optimized route', async ({ driver, page }) => {
  await becomePro(driver);
  await driver.newRoute('Queens Village', queensAddresses()[0]);
  await driver.tap('Import');
  await chooseFile(driver, sharedFile('import-samples/courier-day-200.csv'));
  await expect(driver.byId('import-row')).toHaveCount(10);
  await driver.tap('Continue');
  await expect(driver.text('200 of 200 rows ready')).toBeVisible();
  await driver.tap('Add 200 stops');
  await expect(driver.byId('route-summary')).toContainText('200 stops');
  await expect(driver.text('Optimized')).toBeVisible({ timeout: 40_000 });
  await driver.untilPlanned();
  await snap(page, 'queens-imported');
});
