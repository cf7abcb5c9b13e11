import { expectAccessible, snap } from './support/audit';
import { becomePro, openPaywall, storeOf } from './support/billing';
import type { Driver } from './support/driver';
import { expect, test } from './support/fixtures';

async function saveRoute(driver: Driver, name: string) {
  await driver.newRoute(name);
  await driver.tap('Back');
}

test('check 12: a deleted account comes back empty, and Restore reclaims its Pro', async ({
  driver,
}) => {
  const synced = driver.page.waitForResponse(
    (reply) => reply.url().endsWith('/sync') && reply.request().method() === 'POST',
  );
  await saveRoute(driver, 'Harbour round');
  await synced;
  await becomePro(driver);
  const store = await storeOf(driver);

  await driver.openTab('Account');
  await snap(driver.page, 'account-pro');
  await driver.tap('Delete account');
  await expect(driver.text('Billing continues')).toBeVisible();
  await expect(driver.button('Delete everything')).toBeDisabled();
  await driver.field('Type DELETE to confirm').fill('DELETE');
  await driver.page.context().setOffline(true);
  await expect(driver.text('Connect to delete your account.')).toBeVisible();
  await expect(driver.button('Delete everything')).toBeDisabled();
  await driver.page.context().setOffline(false);
  await expect(driver.button('Delete everything')).toBeEnabled();
  await snap(driver.page, 'account-delete');
  await expectAccessible(driver.page);
  await driver.tap('Delete everything');
  await expect(driver.field('E-mail')).toBeVisible();

  await store.play('end_period');
  await driver.signIn();
  await expect(driver.text('Create your first route')).toBeVisible();
  await driver.openTab('Account');
  await expect(driver.text('Free plan')).toBeVisible();
  await driver.tap('Restore');
  await expect(driver.text('Pro is restored.')).toBeVisible();
  await expect(driver.text('You have Pro')).toBeVisible();
});

test('Sign out warns of unsynced work', async ({ driver }) => {
  await driver.page.context().setOffline(true);
  await saveRoute(driver, 'Not synced');
  await driver.openTab('Account');
  await driver.tap('Sign out');
  await expect(driver.text(/not synced yet will be lost/)).toBeVisible();
  await driver.tap('Sign out and lose changes');
  await expect(driver.field('E-mail')).toBeVisible();
});

test('the next account on a phone inherits no Pro, and is not told whose it is', async ({
  driver,
}) => {
  const owner = driver.email;
  await becomePro(driver);
  await driver.openTab('Account');
  await driver.tap('Sign out');
  await driver.tap('Yes, sign out');
  await driver.signIn(`next-${owner}`.replace('driver', 'courier'));
  await openPaywall(driver);
  await driver.tap(/^Buy for/);
  await expect(driver.text('belongs to another Multistop account')).toBeVisible();
  await expect(driver.page.getByText(owner)).toHaveCount(0);
});
