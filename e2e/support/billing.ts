import { randomUUID } from 'node:crypto';
import type { SimulatorSettings, StoreAccountView, StoreEvent } from '@multistop/core/subscription';
import { expect } from '@playwright/test';
import type { Driver } from './driver';

/** Brings the app to the foreground, which makes it settle, and waits until it has asked the store. */
export async function comeBack({ page }: Driver) {
  const asked = page.waitForResponse(/\/simulated-store\/[^/]+\/purchases$/);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  return asked;
}

/** The simulated store's account on this phone, worked from outside the app. Get it while online. */
export async function storeOf(driver: Driver) {
  const { backend } = driver;
  const base = new URL((await comeBack(driver)).url()).pathname.replace(/\/purchases$/, '');
  const { token } = await backend.signIn(`store-${randomUUID()}@example.com`);
  async function call(path: string, body?: object) {
    const reply = await backend.call<StoreAccountView>(base + path, token, body);
    expect(reply.status).toBe(200);
    return reply.body;
  }
  return {
    play: (event: StoreEvent) => call('/events', { event }),
    set: (settings: Partial<SimulatorSettings>) => call('/settings', settings),
    charges: async () => (await call('')).charges.length,
  };
}

/** Plays an event, such as `expire`, and lets the app find out, on whichever screen it shows. */
export async function playStoreEvent(driver: Driver, event: StoreEvent) {
  await (await storeOf(driver)).play(event);
  await comeBack(driver);
}

/** On the Paywall. */
export async function buy(driver: Driver) {
  await driver.tap(/^(Buy for|Retry for|Switch to) /);
  await driver.tap('Confirm purchase');
}

/** From any tab: opens the Paywall by way of Account. */
export async function openPaywall(driver: Driver) {
  await driver.openTab('Account');
  await driver.tap(/^(Upgrade to Pro|Resubscribe|Change plan)$/);
}

/** From any tab: upgrades or resubscribes, and ends on Routes. */
export async function becomePro(driver: Driver) {
  await openPaywall(driver);
  await buy(driver);
  await driver.tap('Done');
  await driver.openTab('Routes');
}

/** Doubles every font size, as a phone's largest text setting does, now and for text drawn later. */
export const enlargeText = ({ page }: Driver) =>
  page.evaluate(() => {
    const doubled = new WeakSet<Element>();
    const enlarge = () => {
      for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
        const { fontSize, fontFamily } = getComputedStyle(text);
        if (doubled.has(text) || /ionicons/i.test(fontFamily)) continue;
        if (text.closest('[aria-hidden=true],[role=tablist]')) continue;
        doubled.add(text);
        text.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      }
    };
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
    enlarge();
  });
