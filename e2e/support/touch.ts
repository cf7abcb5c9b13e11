import type { Locator } from '@playwright/test';

/** Puts a finger on the middle of `target`, moves it, and lifts it. */
export async function dragByTouch(target: Locator, by: { x?: number; y?: number }) {
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error('Nothing to touch.');
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) => {
    const x = box.x + box.width / 2 + (by.x ?? 0) * share;
    const y = box.y + box.height / 2 + (by.y ?? 0) * share;
    return browser.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  };
  await touch('touchStart', 0);
  await page.waitForTimeout(200);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', step / 12);
    await page.waitForTimeout(30);
  }
  await page.waitForTimeout(200);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
