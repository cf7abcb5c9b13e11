import { workbookOf } from '../core/testing/sampleFiles';
import { expectAccessible, snap } from './support/audit';
import { becomePro, buy, playStoreEvent } from './support/billing';
import { DEPOT, HOUSES } from './support/demoTown';
import { expect, test } from './support/fixtures';
import { chooseFile, csvFile } from './support/importing';

const FOUR_ROWS = [
  ['Address', 'Label', 'Window end'],
  [HOUSES[0], 'Order 1', '11:30'],
  [`${HOUSES[1]}, Apt 2`, 'Order 2', null],
  [null, 'Order 3', null],
  [HOUSES[2], 'Order 4', null],
];

async function openImport(driver) {
  await becomePro(driver);
  await driver.newRoute('Friday', DEPOT);
  await driver.tap('Import');
}

async function importFourRows(driver, file) {
  await chooseFile(driver, file);
  await expect(driver.byId('import-row')).toHaveCount(4);
  await expect(driver.byId('import-row').first()).toContainText(/By 11:30\sAM/);
  await driver.tap('Continue');
  await expect(driver.byId('failed-row')).toHaveCount(1);
  await expect(driver.byId('failed-row')).toContainText(/Row 4.*empty address/);
  await expect(driver.byId('ready-rows')).toContainText(/Friday.*Order 1.*Order 2.*Order 4/);
  await driver.tap('Add 3 stops');
  await expect(driver.rows()).toHaveCount(3);
  await expect(driver.row('Order 2')).toContainText('Apt 2');
  await expect(driver.text('Optimized')).toBeVisible();
}

test('checks 7 and 8, scenario 1: buying opens Import, which adds a CSV to the same route', async ({
  driver,
}) => {
  await driver.newRoute('Friday', DEPOT);
  await driver.tap('Import, Pro');
  await buy(driver);
  await importFourRows(driver, csvFile(FOUR_ROWS));
  await expect(driver.page.getByRole('heading', { name: 'Friday' })).toBeVisible();
});

test('check 8 with a workbook, after an old one is refused', async ({ driver }) => {
  await openImport(driver);
  await chooseFile(driver, { name: 'stops.xls', buffer: Buffer.from([0xd0, 0xcf, 0x11, 0xe0]) });
  await expect(driver.text(/An old \.xls workbook/)).toBeVisible();
  const rows = FOUR_ROWS.with(1, [HOUSES[0], 'Order 1', [11.5 / 24, 'h:mm']]);
  await importFourRows(driver, { name: 'stops.xlsx', buffer: Buffer.from(await workbookOf(rows)) });
});

test('a file that names no encoding shows its accented words for checking', async ({ driver }) => {
  await openImport(driver);
  const buffer = Buffer.from(`Address;Label\r\n${HOUSES[0]};Café Müller`, 'latin1');
  await chooseFile(driver, { name: 'stops.csv', buffer });
  await expect(driver.text(/check these letters: Café, Müller\./)).toBeVisible();
  await snap(driver.page, 'import-encoding');
});

test('failed rows are retried, fixed or skipped, on small and large phones', async ({
  driver,
  page,
}) => {
  async function audit(name) {
    for (const [width, height] of [
      [430, 932],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      await snap(page, `import-${name}-${width}`);
    }
    await expectAccessible(page);
  }
  await openImport(driver);
  await audit('file');
  await chooseFile(
    driver,
    csvFile([
      ['Customer', 'Address', 'Flat', 'Window start', 'Bin'],
      ['Abbot', HOUSES[0], null, 'after lunch', 'Blue crate'],
      ['Bell', '14 Nowhere Gardens', 'Flat 3', null, null],
      ['Cole', '9999 Elm Street', null, null, null],
      ['Dunn', HOUSES[3], null, '9am', null],
    ]),
  );
  await driver.tap('Bin: Not imported');
  await audit('roles');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await expect(driver.byId('import-row').first()).toContainText('Blue crate');
  await audit('columns');

  await page.route('**/geocode', (route) => route.abort(), { times: 1 });
  await driver.tap('Continue');
  await expect(driver.byId('failed-row').filter({ hasText: "couldn't check" })).toHaveCount(3);
  await driver.tap('Retry');
  await expect(driver.byId('failed-row')).toHaveText([/\(D2\)/, /not found/, /only the street/]);
  await audit('review');

  await driver.tap('Fix row 2');
  await audit('correct');
  await driver.field('Window start').fill('1pm');
  await driver.tap('Save');
  await driver.tap('Fix row 3');
  await driver.pickAddress('Address', HOUSES[1]);
  await driver.tap('Skip row 4');
  await driver.tap('Add 3 stops');
  await page.setViewportSize({ width: 430, height: 932 });
  await expect(driver.row('Abbot')).toContainText(/From 1:00\sPM/);
  await expect(driver.row('Bell')).toContainText(/14 Cedar Street.*Flat 3/);
});

test('a cancelled import leaves the route as it was', async ({ driver }) => {
  await openImport(driver);
  await chooseFile(driver, csvFile(FOUR_ROWS));
  await driver.tap('Continue');
  await expect(driver.button('Add 3 stops')).toBeEnabled();
  await driver.tap('Close');
  await driver.tap('Discard');
  await expect(driver.button('Optimize')).toBeVisible();
  await expect(driver.rows()).toHaveCount(0);
});

test('scenario 28: an import that Pro began finishes after it expires', async ({
  driver,
  page,
}) => {
  await openImport(driver);
  let calls = 0;
  await page.route('**/geocode', (route) => (++calls === 2 ? route.abort() : route.continue()));
  await chooseFile(driver, csvFile(Array.from({ length: 104 }, (_, n) => [HOUSES[n % 8]])));
  await driver.tap('Continue');
  await expect(driver.text("Couldn't check 4 rows")).toBeVisible();
  await playStoreEvent(driver, 'expire');
  await driver.tap('Retry');
  await expect(driver.byId('ready-rows')).toContainText('And 94 more stops');
  await snap(page, 'import-all-found');
  await driver.tap('Add 104 stops');

  await expect(driver.button('Optimize')).toBeVisible();
  await expect(driver.button(/^Import/)).toHaveCount(0);
  await driver.addStop('16 Cedar Street');
  await driver.untilPlanned();
  await expect(driver.byId('route-summary')).toContainText('105 stops');
});
