import { expectAccessible, snap } from './support/audit';
import type { Driver } from './support/driver';
import { expect, test } from './support/fixtures';
import { SUPPORT_AGENT } from './support/town';

async function send(driver: Driver, text: string) {
  await driver.field('Message').fill(text);
  await driver.tap('Send');
  return driver.byId('message').filter({ hasText: text });
}

test('check 11: a message written offline is queued, and sent when the connection returns', async ({
  driver,
  page,
}) => {
  await driver.openTab('Support');
  await snap(page, 'support-empty');
  await page.context().setOffline(true);
  const message = await send(driver, 'Can I plan tomorrow tonight?');
  await expect(message).toContainText('Queued');
  await expect(driver.text(/No connection/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'support-queued');

  await page.context().setOffline(false);
  await expect(message).toContainText('Sent');
});

test('a message whose reply was lost shows as failed, and a tap sends it once', async ({
  driver,
  page,
}) => {
  await driver.openTab('Support');
  let failing = false;
  await page.route('**/sync*', async (route) => {
    if (route.request().method() === 'POST') failing = (await route.fetch()).ok();
    await (failing ? route.fulfill({ status: 502 }) : route.continue());
  });
  const message = await send(driver, 'Only once, please');
  await expect(message).toContainText('Failed. Tap to retry');
  await expectAccessible(page);
  await snap(page, 'support-failed');

  const retried = page.waitForRequest('**/sync*');
  await message.click();
  await retried;
  await page.unrouteAll({ behavior: 'wait' });
  await expect(message).toContainText('Sent');
  await page.reload();
  await expect(driver.byId('message')).toHaveCount(1);
});

test("an agent's reply reaches the open chat", async ({ driver, page, backend, anotherPhone }) => {
  const question =
    'Is <b>this</b> bold? And how do I stop the order from changing once I have loaded the van?';
  await driver.openTab('Support');
  await expect(await send(driver, question)).toContainText('Sent');

  const agent = await anotherPhone();
  await agent.page.goto(`${backend.url}/support`);
  await agent.field('E-mail').fill(SUPPORT_AGENT);
  const earlier = backend.codesFor(SUPPORT_AGENT).length;
  await agent.tap('Send code');
  await expect.poll(() => backend.codesFor(SUPPORT_AGENT).length).toBeGreaterThan(earlier);
  await agent.field('Code').fill(backend.codesFor(SUPPORT_AGENT).at(-1) ?? '');
  await agent.tap('Sign in');
  await snap(agent.page, 'console-threads');
  await agent.page.getByRole('link', { name: driver.email }).click();
  await expect(agent.text(question)).toBeVisible();
  await agent.field('Reply').fill('Tap Lock in the toolbar.\nNotes and <i>Done</i> still work.');
  await agent.tap('Send reply');
  await expect(agent.text(/Support · /)).toBeVisible();
  await expectAccessible(agent.page);
  await snap(agent.page, 'console-thread');

  await expect(driver.text('Notes and <i>Done</i> still work.')).toBeVisible();
  await snap(page, 'support-answered');

  await agent.tap('Sign out');
  await expect(agent.button('Send code')).toBeVisible();
});
