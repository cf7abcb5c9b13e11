import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const PAGE = '<!doctype html><title>Multistop</title>';
const SCRIPT = 'console.log("a bundle");\n'.repeat(500);
const BUNDLE = '/_expo/static/index-0123abcd.js';

const folder = await mkdtemp(join(tmpdir(), 'multistop-web-'));
const WEB_DIR = join(folder, 'dist');
await mkdir(join(WEB_DIR, '_expo/static'), { recursive: true });
await writeFile(join(WEB_DIR, 'index.html'), PAGE);
await writeFile(join(WEB_DIR, BUNDLE), SCRIPT);
await writeFile(join(WEB_DIR, '.built-from'), 'private');
await writeFile(join(folder, 'outside.txt'), 'private');

const local = await startTestApp({ env: { WEB_DIR } });
afterAll(() => local.close().then(() => rm(folder, { recursive: true })));

const get = (url, headers) => local.app.inject({ url, headers });

test('the page needs no token, is checked on every visit and runs only its own scripts', async () => {
  const { body, headers } = await get('/');
  expect(body).toBe(PAGE);
  expect(headers['cache-control']).toContain('max-age=0');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect((await get('/', { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

test('a bundle is compressed and cached for good', async () => {
  const { rawPayload, headers } = await get(BUNDLE, { 'accept-encoding': 'br, gzip' });
  expect(brotliDecompressSync(rawPayload).toString()).toBe(SCRIPT);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test("a screen's address gets the app, while a missing file or call gets an error", async () => {
  const asBrowser = { accept: 'text/html,*/*' };
  const screen = await get('/routes/42/drive?from=a.b', asBrowser);
  expect([screen.statusCode, screen.body]).toEqual([200, PAGE]);
  expect((await get('/_expo/static/gone.js', asBrowser)).statusCode).toBe(404);
  expect((await get('/no-such-call')).json()).toMatchObject({ status: 404, code: 'not_found' });
});

test.each(['/.built-from', '/..%2foutside.txt', '/%2e%2e/outside.txt', '/%00', '/%zz', '/_expo/'])(
  '%s gives nothing away',
  async (url) => {
    const reply = await get(url);
    expect([400, 403, 404]).toContain(reply.json().status);
    expect(reply.body).not.toContain('private');
  },
);

test("Expo's development server may call a local backend; other pages may not", async () => {
  const production = await startTestApp({ mode: 'production', db: local.db });
  const allowed = async ({ app }, origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const reply = await app.inject({ method: 'OPTIONS', url: '/account', headers });
    return reply.headers['access-control-allow-origin'] === origin && reply.statusCode === 204;
  };
  expect(await allowed(local, 'http://localhost:8081')).toBe(true);
  expect(await allowed(local, 'http://localhost.example.com')).toBe(false);
  expect(await allowed(production, 'http://localhost:8081')).toBe(false);
  await production.close();
});
