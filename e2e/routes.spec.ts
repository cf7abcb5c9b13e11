import { expectAccessible, snap } from './support/audit';
import { expect, test } from './support/fixtures';
import { dragByTouch } from './support/touch';

test('check 1: a new account is empty, and a saved name appears in the list', async ({
  driver,
  page,
}) => {
  await expect(driver.text('Create your first route')).toBeVisible();
  await snap(page, 'routes-empty');
  await driver.tap('New');
  await driver.field('Route name').fill('  ');
  await driver.tap('Save');
  await expect(driver.text('Give the route a name.')).toBeVisible();
  await snap(page, 'routes-new');
  await driver.field('Route name').fill('Flowers <b>north</b>');
  await driver.tap('Save');
  await expect(driver.text('This is the demo town')).toBeVisible();
  await snap(page, 'editor-empty');
  await driver.tap('Back');
  await expect(driver.byId('route-card')).toContainText('Flowers <b>north</b>');
  await expectAccessible(page);
});

test('a swipe right duplicates, and a swipe left deletes after a question', async ({
  driver,
  page,
}) => {
  const cards = driver.byId('route-card');
  await driver.newRoute('Papers');
  await driver.addStop('40.7, -73.7');
  await driver.tap('Back');

  await dragByTouch(cards.first(), { x: 130 });
  await driver.byId('swipe-duplicate').first().getByText('Duplicate').click();
  await expect(cards).toHaveText([/Papers.*1 stop/, /Papers.*1 stop/]);

  await dragByTouch(cards.last(), { x: -130 });
  await snap(page, 'routes-swiped');
  await driver.byId('swipe-delete').last().getByText('Delete').click();
  await expect(cards).toHaveCount(2);
  await driver.tap('Delete route');
  await expect(cards).toHaveCount(1);
});

test('the start is the current location when allowed, and typed when denied', async ({
  driver,
  context,
  page,
}) => {
  await context.grantPermissions([]);
  await driver.newRoute('From here');
  await driver.tap(/Set a start/);
  await driver.tap('Use my current location');
  await expect(driver.text(/type the address/i)).toBeVisible();
  await snap(page, 'start-picker');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.7, longitude: -73.75 });
  await driver.tap('Use my current location');
  await expect(driver.button(/40.70000, -73.75000/)).toBeVisible();

  await driver.tap('Back');
  await driver.newRoute('The next day');
  await expect(driver.button(/40.70000, -73.75000/)).toBeVisible();
});
