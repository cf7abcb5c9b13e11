import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../testing/testApp';

/** Anything else that opts out of the guard fails this test, until it is added here on purpose. */
const MEANT_TO_BE_PUBLIC = /^\/(health|auth|support|terms|privacy|billing\/notifications)\b/;

// Collected as they are registered, so that a new endpoint is covered without being listed.
const routes = [];
function collectRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url, config }) => {
    for (const each of [method].flat()) routes.push({ method: each, url, open: config?.public });
  });
}

subscribe('fastify.initialization', collectRoutes);
const backend = await startTestApp({ env: { SUPPORT_AGENTS: 'agent@example.com' } });
unsubscribe('fastify.initialization', collectRoutes);
afterAll(backend.close);

const endpoints = routes.filter(({ method }) => !['HEAD', 'OPTIONS'].includes(method));
const send = ({ method, url }, headers, payload) =>
  backend.app.inject({ method, url: url.replace(/:\w+/g, randomUUID()), headers, payload });

test('only sign-in, health and the public pages do without a token', () => {
  const open = endpoints.filter((route) => route.open).map(({ url }) => url);
  expect(open).toContain('/auth/code');
  expect(open.filter((url) => !MEANT_TO_BE_PUBLIC.test(url))).toEqual([]);
});

test.each(endpoints.filter(({ open }) => !open))('$method $url needs a token', async (route) => {
  for (const headers of [{}, { authorization: 'Bearer made-up' }]) {
    expect((await send(route, headers)).json()).toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  }
});

const OVERSIZED = Buffer.from(JSON.stringify({ padding: 'x'.repeat(8 * 1024 * 1024) }));

test.each(endpoints.filter(({ method }) => method !== 'GET'))(
  '$method $url refuses an oversized body',
  async (route) => {
    const driver = await backend.signIn();
    const headers = { ...driver.headers, 'content-type': 'application/json' };
    const reply = await send(route, headers, OVERSIZED);
    expect(reply.json()).toMatchObject({ status: 413, code: 'too_large' });
  },
);

test.each(endpoints.filter(({ method }) => method === 'POST'))(
  '$method $url survives a body that makes no sense',
  async (route) => {
    const driver = await backend.signIn();
    const headers = { ...driver.headers, 'content-type': 'application/json' };
    for (const payload of ['', '{"half": ', 'null', '[]', '"text"', '{"__proto__": {"a": 1}}']) {
      expect((await send(route, headers, payload)).statusCode, payload).toBeLessThan(500);
    }
  },
);
