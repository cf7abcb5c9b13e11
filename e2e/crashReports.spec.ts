import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { Driver } from './support/driver';
import { expect, test } from './support/fixtures';
import { planDay } from './support/plannedDay';

/** Keeps all that a Sentry server would learn from each request. */
async function startSentryStandIn() {
  const received: string[] = [];
  const server = createServer(async (request, response) => {
    received.push([request.url, request.headers.referer, await text(request)].join('\n'));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dsn = `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`;
  return { dsn, received, close: () => server.close() };
}

/** The DSN is fixed when the app is built. Filling it in on the way saves a second build. */
async function serveWithDsn(page: Page, dsn: string) {
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/dsn:[^,]+(?=,beforeSend:)/, `dsn:'${dsn}'`);
    expect(body.includes(dsn), 'the DSN is in the bundle').toBe(true);
    await route.fulfill({ response, body });
  });
}

/** Makes drawing `words` throw an error that quotes them. */
const breakDrawing = (page: Page, words: string) =>
  page.evaluate((words) => {
    for (const property of ['textContent', 'nodeValue']) {
      const { get, set } = Object.getOwnPropertyDescriptor(Node.prototype, property)!;
      Object.defineProperty(Node.prototype, property, {
        get,
        set(value) {
          if (value === words) throw new RangeError(`Cannot draw\n at ${words}:1:2`);
          set!.call(this, value);
        },
      });
    }
  }, words);

test('reports of a failing search and a crash while driving hold nothing of the route', async ({
  page,
  backend,
}) => {
  const sentry = await startSentryStandIn();
  await serveWithDsn(page, sentry.dsn);
  const driver = new Driver(page, backend);
  await driver.signIn();
  const { spare } = await planDay(driver, 2);
  const titles = await driver.titles();
  const notes = 'Gate code 4711#, ask for Quillon';
  await driver.editStop(titles[1]!, { Notes: notes });

  await page.route('**/places*', (route) => route.fulfill({ status: 500 }));
  const searched = page.waitForResponse('**/places*');
  await driver.field('Add a stop').fill(spare[0]!);
  const searchUrl = (await searched).url();
  // The app handles a failed search, so this stands for a bug that lets one escape.
  await page.evaluate((url) => void Promise.reject(new URIError(`GET ${url} failed`)), searchUrl);
  await expect.poll(() => sentry.received.join()).toContain('URIError');

  await driver.field('Add a stop').fill('');
  await page.reload();
  await driver.startDriving();
  await breakDrawing(page, notes);
  await driver.tap('Done');
  await driver.tap('Back to routes');
  await expect(driver.text('Morning round')).toBeVisible();
  await expect.poll(() => sentry.received.join()).toContain('RangeError');
  sentry.close();

  const everything = sentry.received.join('\n');
  const streets = [...titles, spare[0]!].map((address) => address.split(' ')[1]!);
  for (const secret of [
    ...streets,
    'Quillon',
    '4711#',
    'Morning',
    driver.email,
    '/routes',
    '/places',
  ]) {
    expect(everything).not.toContain(secret);
  }
  expect(everything).not.toMatch(/"(lat|lon|breadcrumbs|request|user|extra|value)"/);
  expect(everything.match(/^{"type":"\w+"/gm)).toEqual(
    sentry.received.map(() => '{"type":"event"'),
  );
  expect(everything).toMatch(/"filename":"[^"]+\.js".*"lineno":\d+/);
});
