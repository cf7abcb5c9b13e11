import { expectAccessible, snap } from './support/audit';
import {
  becomePro,
  buy,
  comeBack,
  enlargeText,
  openPaywall,
  playStoreEvent,
  storeOf,
} from './support/billing';
import type { Driver } from './support/driver';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const buyButton = (driver: Driver) => driver.button(/^Buy/);
const sees = (driver: Driver, text: string | RegExp) => expect(driver.text(text)).toBeVisible();

/** The page still loads, as an installed app does, but the backend is out of reach. */
const cutOffBackend = ({ page }: Driver) =>
  page.route(/\/(billing|simulated-store|sync|auth|map)\b/, (route) => route.abort());

test('a driver who buys has Pro after a reload, offline and in a second browser', async ({
  driver,
  anotherPhone,
}) => {
  const store = await storeOf(driver);
  await openPaywall(driver);
  await expect(buyButton(driver)).toHaveText('Buy for $9.99 a month');
  await sees(driver, 'Save 33%');
  await expectAccessible(driver.page);
  await buyButton(driver).dblclick();
  await sees(driver, 'No money moves.');
  await driver.tap('Confirm purchase');
  await sees(driver, 'Import and Territory are unlocked');
  await driver.tap('Done');
  await expectAccessible(driver.page);
  expect(await store.charges()).toBe(1);

  await cutOffBackend(driver);
  await driver.page.reload();
  await sees(driver, /^Renews on/);

  const second = await anotherPhone();
  await second.signIn(driver.email);
  await openPaywall(second);
  await sees(second, 'You have Pro');
  await expect(buyButton(second)).toHaveCount(0);
});

test('a cancelled sheet shows no error, and a decline shows its reason and Retry', async ({
  driver,
}) => {
  await openPaywall(driver);
  await buyButton(driver).click();
  await driver.tap('Cancel');
  await expect(buyButton(driver)).toBeEnabled();
  await expect(driver.page.getByRole('alert')).toHaveCount(0);

  await driver.tap('Store simulator');
  await driver.page.getByRole('radio', { name: 'Declined' }).click();
  await expect(driver.page.getByRole('radio', { name: 'Declined' })).toBeChecked();
  await driver.tap('Back to Multistop');
  await buy(driver);
  await expect(driver.page.getByRole('alert')).toContainText('Your card was declined.');
  await expect(driver.button(/^Retry for/)).toBeEnabled();
  await buy(driver);
  await sees(driver, 'You have Pro');
});

test('offline or with no plans, Buy is disabled and no price is shown', async ({ driver }) => {
  const store = await storeOf(driver);
  await store.set({ availability: 'no_plans' });
  await openPaywall(driver);
  await sees(driver, 'no plans on offer');
  await expect(buyButton(driver)).toBeDisabled();
  await store.set({ availability: 'up' });
  await driver.tap('Try again');
  await expect(buyButton(driver)).toBeEnabled();

  await driver.page.context().setOffline(true);
  await sees(driver, 'Prices appear as soon as you reconnect');
  await expect(buyButton(driver)).toBeDisabled();
  await expect(driver.page.getByText('$')).toHaveCount(0);
  await driver.page.context().setOffline(false);
  await expect(buyButton(driver)).toBeEnabled();
});

test('a pending purchase survives a restart, and approval unlocks it unprompted', async ({
  driver,
}) => {
  const store = await storeOf(driver);
  await store.set({ nextOutcome: 'pending' });
  await openPaywall(driver);
  await buy(driver);
  await sees(driver, 'Waiting for payment or approval');
  await driver.page.reload();
  await sees(driver, 'Waiting for payment or approval');
  await expect(buyButton(driver)).toBeEnabled();
  await store.play('approve');
  await sees(driver, 'You have Pro');
});

test('Restore tells nothing found from a failure, and the legal links open', async ({ driver }) => {
  const store = await storeOf(driver);
  await openPaywall(driver);
  await driver.tap('Restore');
  await sees(driver, 'Nothing to restore');
  await store.set({ availability: 'down' });
  await driver.tap('Restore');
  await sees(driver, "Couldn't reach the store");

  for (const [name, title] of Object.entries({
    Terms: 'Terms of Use',
    Privacy: 'Privacy Policy',
  })) {
    const opened = driver.page.context().waitForEvent('page');
    await driver.page.getByRole('link', { name }).click();
    await expect((await opened).getByRole('heading', { name: title })).toBeVisible();
  }
});

test('with no store, purchases are unavailable and the simulator is absent', async ({ driver }) => {
  await driver.page.route('**/billing/entitlement', async (route) => {
    const entitlement = await (await route.fetch()).json();
    await route.fulfill({ json: { ...entitlement, store: null } });
  });
  await driver.openTab('Account');
  await expect(driver.button('Upgrade to Pro')).toBeVisible();
  await expect(driver.button('Store simulator')).toHaveCount(0);
  await driver.tap('Upgrade to Pro');
  await sees(driver, "Purchases aren't available");
  await expect(buyButton(driver)).toBeDisabled();
  await snap(driver.page, 'paywall-no-store');
  await driver.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('Account changes the plan, fixes a payment, cancels and resubscribes', async ({ driver }) => {
  await becomePro(driver);
  await openPaywall(driver);
  await driver.page.getByRole('radio', { name: /^Yearly/ }).click();
  await buy(driver);
  await driver.tap('Done');
  await sees(driver, /^Renews on .* as Yearly/);

  await playStoreEvent(driver, 'fail_renewal');
  await sees(driver, 'Payment failed');
  await driver.tap('Fix payment');
  await driver.tap('Update card and pay');
  await driver.tap('Cancel subscription');
  await expect(driver.button('Turn auto-renew on')).toBeVisible();
  await driver.tap('Back to Multistop');
  await sees(driver, 'Pro · Yearly');
  await sees(driver, /^Pro ends on/);

  await playStoreEvent(driver, 'end_period');
  await sees(driver, /^Pro ended on/);
  await driver.tap('Resubscribe');
  await buy(driver);
  await sees(driver, 'You have Pro');
});

test('with no signal Pro outlasts a due renewal by 72 hours, whatever the clock does next', async ({
  driver,
}) => {
  const { page } = driver;
  await becomePro(driver);
  await driver.openTab('Account');
  const { subscription } = await (await storeOf(driver)).set({});
  const reopenAt = async (time: number) => {
    await page.clock.setSystemTime(time);
    await page.reload();
  };
  await cutOffBackend(driver);
  await reopenAt(subscription!.expiresAt + 71 * HOUR_MS);
  await sees(driver, 'Your renewal is due');
  await reopenAt(subscription!.expiresAt + 73 * HOUR_MS);
  await sees(driver, 'Connect to confirm Pro');
  await snap(page, 'account-unconfirmed');
  await expectAccessible(page);
  await reopenAt(Date.now());
  await sees(driver, 'Connect to confirm Pro');
  await page.unrouteAll();
  await comeBack(driver);
  await sees(driver, 'You have Pro');
});

const SIZES = [
  { name: '320-large', width: 320, height: 568, largeText: true },
  { name: '320', width: 320, height: 568, largeText: false },
  { name: '430', width: 430, height: 932, largeText: false },
  { name: '430-large', width: 430, height: 932, largeText: true },
];

// The tightest size always runs; the rest when pictures are wanted.
for (const { name, largeText, ...viewport } of SIZES.slice(0, process.env.SCREENSHOTS ? 4 : 1)) {
  test(`the Paywall is accessible in every state at ${name}`, async ({ driver }) => {
    test.slow();
    const { page } = driver;
    const store = await storeOf(driver);
    async function look(state: string, text: string | RegExp) {
      await sees(driver, text);
      await snap(page, `paywall-${name}-${state}`);
      if (largeText) {
        await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();
        await snap(page, `paywall-${name}-${state}-end`);
      }
      await expectAccessible(page);
    }
    async function after(event: Parameters<typeof store.play>[0], state: string, text: RegExp) {
      await store.play(event);
      await comeBack(driver);
      await look(state, text);
    }
    await page.setViewportSize(viewport);
    if (largeText) await enlargeText(driver);
    await driver.openTab('Account');
    await look('00-account', 'Free plan');

    await store.set({ availability: 'down' });
    await openPaywall(driver);
    await look('01-failed', "Couldn't get prices");
    await store.set({ availability: 'up', nextOutcome: 'decline' });
    await driver.tap('Try again');
    await look('02-free', 'Save 33%');
    await page.context().setOffline(true);
    await look('02-offline', "You're offline. Prices");
    await page.context().setOffline(false);
    await buy(driver);
    await look('03-declined', 'declined');
    await store.set({ nextOutcome: 'pending' });
    await buy(driver);
    await look('04-pending', 'Waiting for payment');
    await store.set({ availability: 'no_verification' });
    await after('approve', '05-confirming', /^Confirming your purchase/);
    await store.set({ availability: 'up' });
    await comeBack(driver);
    await look('06-active', 'You have Pro');
    await after('fail_renewal', '07-grace', /^Payment failed/);
    await after('end_period', '08-hold', /^Pro is on hold/);
    await store.play('fix_payment');
    await store.play('pause');
    await after('end_period', '09-paused', /^Pro is paused/);
    await store.play('resume');
    await after('auto_renew_off', '10-ending', /^Pro ends on/);
    await after('revoke', '11-revoked', /^Pro has ended/);
  });
}
