import { expectAccessible, snap } from './support/audit';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';
import { dragByTouch } from './support/touch';

for (const [width, height] of [
  [320, 568],
  [430, 932],
]) {
  test(`every screen of the core job fits ${width} points, and is accessible`, async ({
    driver,
    page,
  }) => {
    const check = async (name) => {
      await snap(page, `${width}-${name}`);
      await expectAccessible(page);
    };
    await page.setViewportSize({ width, height });
    await planDay(driver, 5);
    await driver.editStop((await driver.titles())[0], {
      Label: 'Wedding flowers for the Riverside Assembly Rooms',
      Notes: 'Use the loading door at the back and ask for the duty manager.',
      'Customer phone': '555 0100',
      'Window start': '7:00',
      'Window end': '7:30',
    });
    await expect(driver.byId('spotlit-row')).toBeHidden();
    await check('editor');
    await driver.byId('sheet-handle').click();
    await expect(driver.byId('sheet-handle')).toHaveAttribute('aria-expanded', 'true');
    await dragByTouch(driver.button(/Start · /), { y: -220 });
    await expect(driver.rows().nth(2)).toBeInViewport();
    await check('editor-tall');
    await driver.field('Add a stop').fill('12 m');
    await expect(driver.byId('search-results')).toContainText('Maple');
    await check('search');
    await driver.field('Add a stop').fill('wedding');
    await expect(driver.byId('label-match').getByTestId('stop-number')).toHaveText('1');
    await check('label');
    await driver.byId('label-match').click();
    await check('stop');
    await driver.tap('Back');
    await driver.tap('Settings');
    await check('settings');
    await driver.tap(/^End location/);
    await check('place');
    await driver.tap('Close');
    await driver.tap('Back');
    await driver.startDriving();
    await check('drive');
    await driver.tap('Arrive');
    await check('drive-undo');
    const [undo, card] = [driver.button('Undo'), driver.byId('current-stop')];
    const [bar, box] = [await undo.boundingBox(), await card.boundingBox()];
    expect(bar.y + bar.height <= box.y || bar.y >= box.y + box.height).toBe(true);
    await driver.tap('Back');
    await driver.tap('Back');
    await check('routes');
    await driver.tap('New');
    await check('new-route');
  });
}
