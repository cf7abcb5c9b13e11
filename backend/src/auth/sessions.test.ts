import { sql } from 'drizzle-orm';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const backend = await startTestApp({
  extend: (app) => app.get('/whoami', async (request) => request.userId),
});
afterAll(backend.close);
afterEach(() => vi.useRealTimers());

const whoami = (token) =>
  backend.app.inject({ url: '/whoami', headers: { authorization: `Bearer ${token}` } });
const refresh = ({ refreshToken }) => backend.visitor.post('/auth/refresh', { refreshToken });

test('a token names its driver until it expires, and a refresh replaces it', async () => {
  const driver = await backend.signIn();
  expect((await whoami(driver.token)).body).toBe(driver.user.id);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61 * 60_000 });
  expect((await whoami(driver.token)).json()).toMatchObject({ status: 401, code: 'unauthorized' });
  const renewed = (await refresh(driver)).json();
  expect(renewed.user).toEqual(driver.user);
  expect((await whoami(renewed.token)).body).toBe(driver.user.id);
});

test('a refresh whose reply was lost can be repeated, also in parallel', async () => {
  const driver = await backend.signIn();
  await refresh(driver);
  const replies = await Promise.all([refresh(driver), refresh(driver), refresh(driver)]);
  expect(replies.map((reply) => reply.statusCode)).toEqual([200, 200, 200]);
});

test('a session lapses after 180 days without use, and each refresh starts them anew', async () => {
  const driver = await backend.signIn();
  const passDays = (days) =>
    backend.db.execute(sql`
      UPDATE sessions SET expires_at = expires_at - make_interval(days => ${days})
      WHERE user_id = ${driver.user.id}`);
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    await passDays(days);
    expect((await refresh(driver)).statusCode).toBe(status);
  }
});

test('signing out ends both tokens of that phone, and leaves the other phone signed in', async () => {
  const phone = await backend.signIn('two-phones@example.com');
  const tablet = await backend.signIn('two-phones@example.com');
  const signOut = () =>
    backend.visitor.post('/auth/sign-out', { refreshToken: phone.refreshToken });

  expect((await signOut()).statusCode).toBe(200);
  expect((await signOut()).statusCode).toBe(200);
  expect((await whoami(phone.token)).statusCode).toBe(401);
  expect((await refresh(phone)).json()).toMatchObject({ status: 401, code: 'session_ended' });
  expect((await whoami(tablet.token)).body).toBe(phone.user.id);
});

test('a token that this backend did not sign is refused', async () => {
  const driver = await backend.signIn();
  const claims = decodeJwt(driver.token);
  const foreign = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from('the secret of some other backend'));
  for (const token of [foreign, new UnsecuredJWT(claims).encode(), driver.refreshToken, '']) {
    expect((await whoami(token)).statusCode).toBe(401);
  }
});
