import { expectAccessible, snap } from './support/audit';
import { expect, test } from './support/fixtures';

test('signing in says what is wrong beside the field, and keeps what was typed', async ({
  anotherPhone,
}) => {
  const driver = await anotherPhone();
  const { page, backend, email } = driver;
  await page.goto(backend.url);
  await driver.field('E-mail').fill('driver@');
  await driver.tap('Send code');
  await expect(driver.text('Enter an e-mail address')).toBeVisible();
  await expect(driver.field('E-mail')).toHaveValue('driver@');
  await snap(page, 'sign-in');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(driver.text('Connect to sign in')).toBeVisible();
  await page.context().setOffline(false);

  await driver.field('E-mail').fill(` ${email.toUpperCase()} `);
  await driver.tap('Send code');
  await expect.poll(() => backend.codesFor(email)).toHaveLength(1);
  const [code] = backend.codesFor(email);
  await driver.field('Code').fill(code === '000000' ? '111111' : '000000');
  await driver.tap('Verify');
  await expect(driver.field('Code')).toHaveAttribute('aria-invalid', 'true');
  await snap(page, 'sign-in-code');

  await driver.field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await driver.tap('Verify');
  await expect(driver.text('Create your first route')).toBeVisible();
});

test('a failing backend never signs the driver out, and a refusal keeps unsynced work', async ({
  driver,
  page,
}) => {
  const answerWith = (status, code) =>
    page.route(/\/(sync|places|matrix|auth\/refresh)/, (route) =>
      route.fulfill({ status, json: { status, code, message: 'No.' } }),
    );
  await answerWith(503, 'unavailable');
  await driver.newRoute('Unsynced');
  await driver.tap('Back');
  await page.reload();
  await expect(driver.byId('route-card')).toContainText('Unsynced');

  await answerWith(401, 'session_ended');
  await page.reload();
  await expect(driver.button('Send code')).toBeVisible();
  await page.unrouteAll();
  await driver.signIn();
  await expect(driver.byId('route-card')).toContainText('Unsynced');
});

test('a second tab takes over without losing what the first saved', async ({ driver, context }) => {
  await driver.newRoute('First tab');
  const second = await context.newPage();
  await second.goto(driver.backend.url);
  await expect(second.getByTestId('route-card')).toContainText('First tab');
  await driver.tap('Use it here');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expect(driver.button('Optimize')).toBeVisible();
});

test('a second tab waits for a save that full storage has refused', async ({
  driver,
  page,
  context,
}) => {
  await context.route('**/sync*', (route) => route.abort());
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await driver.newRoute('First tab');
  const second = await context.newPage();
  await second.goto(driver.backend.url);
  await expect(driver.text(/Free some storage/)).toBeVisible();
  await page.evaluate(() => window.freeStorage());
  await expect(second.getByTestId('route-card')).toContainText('First tab');
  await expect(driver.button('Use it here')).toBeVisible();
});
