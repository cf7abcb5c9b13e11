import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { addSwitches, switchesSchema } from './switches';

const standIn = await startTestApp({
  mode: 'stand-in',
  extend: (app) => addSwitches(app, switchesSchema.parse({})),
});
afterAll(standIn.close);

const driver = await standIn.signIn();
const set = (switches) => standIn.visitor.post('/stand-in', switches);
const search = () => driver.get('/places?q=1+Main');
const refresh = () => standIn.visitor.post('/auth/refresh', { refreshToken: driver.refreshToken });
const statuses = async (...calls) => (await Promise.all(calls)).map((each) => each.statusCode);

test('fail answers 503 until it is switched off, and health stays up', async () => {
  await set({ fail: true });
  expect(await statuses(search(), refresh(), driver.get('/health'))).toEqual([503, 503, 200]);
  await set({});
  expect(await statuses(search(), refresh())).toEqual([200, 200]);
});

test('unauthorized refuses both tokens but still lets a driver sign in', async () => {
  await set({ unauthorized: true });
  expect(await statuses(search(), refresh())).toEqual([401, 401]);
  expect((await standIn.signIn()).token).toBeTruthy();
});

test('only limits a switch to some calls', async () => {
  await set({ unauthorized: true, only: '/places' });
  expect(await statuses(search(), refresh())).toEqual([401, 200]);
});

test('delay holds a call back', async () => {
  await set({ delayMs: 300 });
  const started = performance.now();
  expect((await search()).statusCode).toBe(200);
  expect(performance.now() - started).toBeGreaterThan(290);
});

test('a misspelt switch is refused', async () => {
  expect((await set({ fial: true })).statusCode).toBe(400);
});
